import type { StaffIdentity } from '@domivo/domain';
import { eq, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { buildings } from '../addresses/tables';

/** Limits a dispatcher or a guard to rows whose complex is `complexId`. */
export function matchStaffComplex(
  staff: StaffIdentity,
  complexId: SQLWrapper,
): SQL {
  return staff.complexId ? eq(complexId, staff.complexId) : sql`true`;
}

export function selectBuildingComplexId(buildingId: SQLWrapper): SQL<string> {
  return sql`(select ${buildings.complexId} from ${buildings} where ${eq(buildings.id, buildingId)})`;
}
