import type { StaffResourceName } from '@domivo/domain';
import type { ResourceProps } from 'react-admin';

/** The menu's groups, in order. A role starts on its first resource. */
export const MENU_AREAS = [
  'subscribers',
  'support',
  'content',
  'complex',
  'access',
  'addresses',
  'administration',
] as const;

export interface ConsoleResource extends ResourceProps {
  name: StaffResourceName;
  area: (typeof MENU_AREAS)[number];
}
