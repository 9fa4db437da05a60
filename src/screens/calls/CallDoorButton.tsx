import type { IntercomCall } from '@domivo/domain';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { AccountContext, useAccount } from '../../hooks/useAccount';
import { useIsServerReachable } from '../../hooks/useIsServerReachable';
import { useDoorCommand } from '../access/useDoorCommand';

function DoorButton({ call }: { call: IntercomCall }): ReactNode {
  const { t } = useTranslation();
  const isServerReachable = useIsServerReachable();
  const command = useDoorCommand({
    kind: 'intercom',
    id: call.doorId,
    name: call.intercomName,
  });
  // The door's latest outcome can belong to an earlier call.
  const [isPressed, setIsPressed] = useState(false);
  const outcome = isPressed ? command.outcome : undefined;

  return (
    <>
      {outcome === 'opened' && (
        <Notice tone="success" message={t('calls.outcomes.doorOpened')} />
      )}
      {outcome && outcome !== 'opened' && (
        <Notice
          tone={outcome === 'unconfirmed' ? 'warning' : 'error'}
          message={t(`access.outcomes.${outcome}`)}
        />
      )}
      <Button
        label={t(isServerReachable ? 'calls.openDoor' : 'common.offline')}
        isLoading={command.isPending}
        isDisabled={command.isCoolingDown || !isServerReachable}
        onPress={() => {
          setIsPressed(true);
          command.openDoor();
        }}
      />
    </>
  );
}

/** Opens the door for the contract that was called, which need not be selected. */
export function CallDoorButton({ call }: { call: IntercomCall }): ReactNode {
  const account = useAccount();
  const contract = account.contracts.find(({ id }) => id === call.contractId);
  return (
    contract && (
      <AccountContext value={{ ...account, contract }}>
        <DoorButton call={call} />
      </AccountContext>
    )
  );
}
