import type { AutopayStatus } from '@domivo/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { AutopayChip } from '../../components/AutopayChip';
import { DetailRow } from '../../components/DetailRow';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { Touchable } from '../../components/Touchable';
import { useShortcuts } from '../../navigation/shortcuts';

/** The autopay badge, which opens Autopay for a user who can change it. */
export function AutopayRow({ status }: { status: AutopayStatus }): ReactNode {
  const { t } = useTranslation();
  const shortcut = useShortcuts('menu').find(({ id }) => id === 'autopay');
  const label = t('autopay.title');
  const chip = <AutopayChip status={status} />;

  if (!shortcut) {
    return <DetailRow label={label} value={chip} />;
  }
  return (
    <Touchable
      aria-label={`${label}: ${t(`autopay.status.${status}`)}`}
      onPress={shortcut.open}
    >
      <Row gap="xs">
        <Column isFlexible>
          <AppText color="muted">{label}</AppText>
        </Column>
        {chip}
        <Icon name="chevron-right" size={20} color="muted" />
      </Row>
    </Touchable>
  );
}
