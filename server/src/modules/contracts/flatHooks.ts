import { defineHook } from '../../database/hooks';

export interface FlatAssignment {
  contractId: string;
  previousFlatId: string | null;
  flatId: string | null;
}

/** Runs when staff have moved a contract to another flat, or out of its flat. */
export const flatAssignedHook = defineHook<FlatAssignment>('flat_assigned');
