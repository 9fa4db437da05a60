import type { RequestStatus } from '@domivo/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusChip } from '../../components/StatusChip';
import type { Tone } from '../../theme/colors';

interface StatusProps {
  status: RequestStatus;
  isCancelled?: boolean;
}

const TONES: Record<RequestStatus | 'cancelled', Tone> = {
  new: 'primary',
  in_progress: 'warning',
  done: 'success',
  rejected: 'error',
  cancelled: 'muted',
  open: 'primary',
  answered: 'success',
  closed: 'muted',
};

export function useStatusDisplay({ status, isCancelled }: StatusProps): {
  label: string;
  tone: Tone;
} {
  const { t } = useTranslation();
  const key = isCancelled && status === 'rejected' ? 'cancelled' : status;
  return { label: t(`requests.statuses.${key}`), tone: TONES[key] };
}

export function RequestStatusChip(props: StatusProps): ReactNode {
  return <StatusChip {...useStatusDisplay(props)} />;
}
