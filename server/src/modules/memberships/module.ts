import { handleHook } from '../../database/hooks';
import type { ServerModule } from '../../ServerModule';
import { contractsClosedHook } from '../billing/hooks';
import { flatAssignedHook } from '../contracts/flatHooks';
import {
  endMembershipsOfMovedContracts,
  endMembershipsOfClosedContracts,
} from './lifecycle';
import { registerManagementRequestRoutes } from './requestRoutes';
import { registerMembershipRoutes } from './routes';
import { registerMembershipStaffRoutes } from './staffRoutes';

export const membershipsModule: ServerModule = {
  hooks: [
    handleHook(contractsClosedHook, endMembershipsOfClosedContracts),
    handleHook(flatAssignedHook, endMembershipsOfMovedContracts),
  ],
  registerRoutes(app, context) {
    registerMembershipRoutes(app, context);
    registerManagementRequestRoutes(app, context);
    registerMembershipStaffRoutes(app, context);
  },
};
