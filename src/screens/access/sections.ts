import {
  type ContractPermission,
  type DoorKind,
  hasPermission,
} from '@domivo/domain';
import type { ParseKeys } from 'i18next';
import { hasFeature, useAccount, useContract } from '../../hooks/useAccount';
import type { AccessSectionId } from '../../navigation/routes';

interface AccessSection {
  id: AccessSectionId;
  labelKey: ParseKeys;
  permission: ContractPermission;
  /** The section lists passes when it has no kind of door. */
  doorKind?: DoorKind;
}

/** The underline tabs of Access. */
export const ACCESS_SECTIONS: [AccessSection, ...AccessSection[]] = [
  {
    id: 'intercoms',
    labelKey: 'access.intercom.title',
    permission: 'doors',
    doorKind: 'intercom',
  },
  {
    id: 'barriers',
    labelKey: 'access.barrier.title',
    permission: 'doors',
    doorKind: 'barrier',
  },
  {
    id: 'passes',
    labelKey: 'passes.title',
    permission: 'passes',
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
