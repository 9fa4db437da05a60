import type { Contract } from '@domivo/domain';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { OptionDialog } from '../../components/dialog/OptionDialog';
import { Icon } from '../../components/Icon';
import { IconCircle } from '../../components/IconCircle';
import { Column, Row } from '../../components/Layout';
import { Touchable } from '../../components/Touchable';
import {
  canLinkContracts,
  useAccount,
  useContract,
} from '../../hooks/useAccount';
import { useFormatter } from '../../hooks/useFormatter';
import { useSelectContract } from '../../hooks/useSelectContract';

/** Names the selected contract; a button when there can be another one. */
export function ContractSwitcher(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const account = useAccount();
  const contract = useContract();
  const { formatAmount } = useFormatter();
  const selectContract = useSelectContract();
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const isSwitchable =
    account.contracts.length > 1 || canLinkContracts(account);

  function describeContract({ address, balance, currency }: Contract): string {
    return balance === null
      ? address
      : `${address}\n${t('common.balance')}: ${formatAmount(balance, { currency })}`;
  }

  const summary = (
    <Row>
      <IconCircle
        icon="home-city-outline"
        tone={isSwitchable ? 'primary' : 'muted'}
      />
      <Column isFlexible>
        <Row gap="xs">
          <AppText variant="rowTitle" color={isSwitchable ? 'primary' : 'text'}>
            {t('common.contractNumber', { number: contract.number })}
          </AppText>
          {isSwitchable && (
            <Icon name="chevron-down" size={20} color="primary" />
          )}
        </Row>
        <AppText color="muted">{contract.address}</AppText>
      </Column>
    </Row>
  );

  if (!isSwitchable) {
    return summary;
  }
  return (
    <>
      <Touchable
        accessibilityHint={t('home.switchContract')}
        aria-expanded={isDialogVisible}
        onPress={() => setIsDialogVisible(true)}
      >
        {summary}
      </Touchable>
      <OptionDialog
        isVisible={isDialogVisible}
        title={t('home.contractsTitle')}
        options={account.contracts.map(option => ({
          value: option.id,
          label: t('common.contractNumber', { number: option.number }),
          description: describeContract(option),
        }))}
        selectedValue={contract.id}
        onSelect={selectContract}
        onClose={() => setIsDialogVisible(false)}
      >
        {canLinkContracts(account) && (
          <Button
            label={t('linkContract.title')}
            variant="secondary"
            onPress={() => {
              setIsDialogVisible(false);
              navigation.navigate('LinkContract');
            }}
          />
        )}
      </OptionDialog>
    </>
  );
}
