import type { StaffIdentity } from '@domivo/domain';
import { eq, type SQL, sql, type SQLWrapper } from 'drizzle-orm';

/** Limits a dispatcher or a guard to rows whose complex is `complexId`. */
export function matchStaffComplex(
  staff: StaffIdentity,
  complexId: SQLWrapper,
): SQL {
  return staff.complexId ? eq(complexId, staff.complexId) : sql`true`;
}
