import type { PaymentStatus } from '@domivo/domain';
import type { Tone } from '../theme/colors';
import type { IconName } from './Icon';

export const PAYMENT_STATUS_STYLES: Record<
  PaymentStatus,
  { icon: IconName; tone: Tone }
> = {
  pending: { icon: 'clock-outline', tone: 'warning' },
  succeeded: { icon: 'check', tone: 'success' },
  failed: { icon: 'close', tone: 'error' },
};
