import { type ContractPermission, hasPermission } from '@domivo/domain';
import type { ParseKeys } from 'i18next';
import type { ComponentType } from 'react';
import { hasFeature, useAccount, useContract } from '../../hooks/useAccount';
import type { AccessSectionId } from '../../navigation/routes';
import type { ApiTag } from '../../services/api';
import { NewPassButton, PassList } from '../passes/PassList';
import { BarrierList, IntercomList } from './DoorList';

interface AccessSection {
  id: AccessSectionId;
  labelKey: ParseKeys;
  permission: ContractPermission;
  /** Pull to refresh invalidates it. */
  tag: ApiTag;
  /** Rendered below the tabs, inside the screen's scroll view. */
  component: ComponentType;
  headerAction?: ComponentType;
}

/** The underline tabs of Access. */
export const ACCESS_SECTIONS: [AccessSection, ...AccessSection[]] = [
  {
    id: 'intercoms',
    labelKey: 'access.intercom.title',
    permission: 'doors',
    tag: 'Door',
    component: IntercomList,
  },
  {
    id: 'barriers',
    labelKey: 'access.barrier.title',
    permission: 'doors',
    tag: 'Door',
    component: BarrierList,
  },
  {
    id: 'passes',
    labelKey: 'passes.title',
    permission: 'passes',
    tag: 'Pass',
    component: PassList,
    headerAction: NewPassButton,
  },
];

/** Returns the sections that the user's role permits and the operator offers. */
export function useAccessSections(): AccessSection[] {
  const account = useAccount();
  const { role } = useContract();
  return ACCESS_SECTIONS.filter(
    ({ id, permission }) =>
      hasPermission(role, permission) && hasFeature(account, id),
  );
}
