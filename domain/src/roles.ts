export const CONTRACT_ROLES = ['owner', 'member', 'access_only'] as const;

/** The roles that an owner can give by invitation. */
export const INVITED_ROLES = ['member', 'access_only'] as const;

export type InvitedRole = (typeof INVITED_ROLES)[number];
export type ContractRole = (typeof CONTRACT_ROLES)[number];

const OWNER_ROLES: readonly ContractRole[] = ['owner'];
const HOUSEHOLD_ROLES: readonly ContractRole[] = ['owner', 'member'];
const ALL_ROLES: readonly ContractRole[] = CONTRACT_ROLES;

export const PERMITTED_ROLES = {
  /** Reading the balance, services and charges, and paying. */
  billing: HOUSEHOLD_ROLES,
  autopay: OWNER_ROLES,
  /** Filing and cancelling service requests. */
  serviceRequests: OWNER_ROLES,
  /** Tickets, and reading requests. */
  support: HOUSEHOLD_ROLES,
  offers: HOUSEHOLD_ROLES,
  tv: HOUSEHOLD_ROLES,
  cameras: HOUSEHOLD_ROLES,
  /** Calls, doors and barriers. */
  doors: ALL_ROLES,
  passes: HOUSEHOLD_ROLES,
  /** The management company's section. */
  complex: HOUSEHOLD_ROLES,
  /** Inviting and removing members. */
  household: OWNER_ROLES,
};

export type ContractPermission = keyof typeof PERMITTED_ROLES;

export function hasPermission(
  role: ContractRole,
  permission: ContractPermission,
): boolean {
  return PERMITTED_ROLES[permission].includes(role);
}
