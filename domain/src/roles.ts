export const CONTRACT_ROLES = ['owner', 'member', 'access_only'] as const;

export type ContractRole = (typeof CONTRACT_ROLES)[number];

/** `billing` covers reading the balance, services and charges, and paying. */
export type ContractPermission = 'billing' | 'autopay';

export const PERMITTED_ROLES: Record<
  ContractPermission,
  readonly ContractRole[]
> = {
  billing: ['owner', 'member'],
  autopay: ['owner'],
};

export function hasPermission(
  role: ContractRole,
  permission: ContractPermission,
): boolean {
  return PERMITTED_ROLES[permission].includes(role);
}
