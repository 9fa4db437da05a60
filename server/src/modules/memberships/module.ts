import { handleHook } from '../../database/hooks';
import type { ServerModule } from '../../ServerModule';
import { accountsChangedHook } from '../billing/hooks';
import { flatAssignedHook } from '../contracts/flatHooks';
import { publishComplexUpdates } from './members';
import { endClosedResidences, endResidence } from './registration';
import { registerMembershipRoutes } from './routes';
import { registerMembershipStaffRoutes } from './staffRoutes';

export const membershipsModule: ServerModule = {
  hooks: [
    handleHook(accountsChangedHook, endClosedResidences),
    handleHook(flatAssignedHook, async (transaction, assignment) => {
      await endResidence(transaction, [assignment.contractId]);
      await publishComplexUpdates(transaction, [assignment]);
    }),
  ],
  registerRoutes(app, context) {
    registerMembershipRoutes(app, context);
    registerMembershipStaffRoutes(app, context);
  },
};
