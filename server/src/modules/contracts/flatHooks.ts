import { defineHook } from '../../database/hooks';

export interface FlatAssignments {
  contractIds: string[];
}

/** Runs when staff have moved contracts to other flats, or out of their flats. */
export const flatAssignedHook = defineHook<FlatAssignments>('flat_assigned');
