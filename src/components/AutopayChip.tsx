import type { AutopayStatus } from '@domivo/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Tone } from '../theme/colors';
import { StatusChip } from './StatusChip';

const STATUS_TONES: Record<AutopayStatus, Tone> = {
  on: 'success',
  off: 'muted',
  paused: 'warning',
};

export function AutopayChip({ status }: { status: AutopayStatus }): ReactNode {
  const { t } = useTranslation();
  return (
    <StatusChip
      label={t(`autopay.status.${status}`)}
      tone={STATUS_TONES[status]}
    />
  );
}
