export const STAFF_ROLES = ['admin', 'agent', 'dispatcher', 'guard'] as const;

export type StaffRole = (typeof STAFF_ROLES)[number];
export type StaffOperation = 'read' | 'write';

/** Roles beside `admin`, who may do everything. `write` includes `read`. */
type ResourceRoles = Partial<Record<StaffOperation, StaffRole[]>>;

/** A key is both the path segment after /staff and the console's resource. */
const STAFF_RESOURCES = {
  session: { write: ['agent', 'dispatcher', 'guard'] },
  accounts: {},
  'audit-log': {},
  imports: {},
  'sip-accounts': {},
  subscribers: { write: ['agent'] },
  'flat-assignments': {},
  payments: { write: ['agent'] },
  tickets: { write: ['agent'] },
  'service-requests': { write: ['agent'] },
  tariffs: { read: ['agent'] },
  complexes: { read: ['agent', 'dispatcher'] },
  buildings: { read: ['agent', 'dispatcher'] },
  entrances: { read: ['agent', 'dispatcher'] },
  flats: { read: ['agent', 'dispatcher'] },
  'management-requests': { write: ['dispatcher'] },
  memberships: { write: ['dispatcher'] },
  'flat-codes': { write: ['dispatcher'] },
  'management-contacts': { write: ['dispatcher'] },
  notices: { write: ['dispatcher'] },
  meters: { write: ['dispatcher'] },
  cameras: { read: ['agent'] },
  intercoms: {},
  barriers: {},
  'plate-cameras': {},
  passes: { write: ['guard'] },
  'guard-barriers': { write: ['guard'] },
  offers: { write: ['agent'] },
  'offer-participants': { read: ['agent'] },
  'important-messages': { write: ['agent'] },
  'data-deletions': { write: ['agent'] },
  channels: { read: ['agent'] },
  'epg-imports': {},
  outages: { write: ['agent'] },
  'faq-entries': { write: ['agent'] },
  'support-contacts': { read: ['agent'] },
  'privacy-policy': {},
  'app-settings': {},
} satisfies Record<string, ResourceRoles>;

export type StaffResourceName = keyof typeof STAFF_RESOURCES;

export function isStaffResourceName(name: string): name is StaffResourceName {
  return Object.keys(STAFF_RESOURCES).includes(name);
}

export function hasStaffPermission(
  role: StaffRole,
  resourceName: StaffResourceName,
  operation: StaffOperation,
): boolean {
  const { read = [], write = [] }: ResourceRoles =
    STAFF_RESOURCES[resourceName];
  return (
    role === 'admin' ||
    write.includes(role) ||
    (operation === 'read' && read.includes(role))
  );
}

/** Whether an account with `role` is limited to one complex. */
export function isComplexRole(role: StaffRole): boolean {
  return role === 'dispatcher' || role === 'guard';
}
