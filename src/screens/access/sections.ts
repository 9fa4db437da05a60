import type { ContractPermission } from '@domivo/domain';
import type { ParseKeys } from 'i18next';
import type { ComponentType } from 'react';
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

/** The underline tabs of Access. Every role has the first. */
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
