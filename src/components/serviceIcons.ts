import type { ServiceKind } from '@domivo/domain';
import type { IconName } from './Icon';

export const SERVICE_ICONS: Record<ServiceKind, IconName> = {
  internet: 'wifi',
  tv: 'television',
  cctv: 'cctv',
  intercom: 'doorbell-video',
  barrier: 'boom-gate-outline',
};
