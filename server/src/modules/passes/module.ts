import { handleHook } from '../../database/hooks';
import type { ServerModule } from '../../ServerModule';
import { contractsClosedHook } from '../billing/hooks';
import { flatAssignedHook } from '../contracts/flatHooks';
import { linksDeletedHook } from '../contracts/links';
import {
  deletePassesOfClosedContracts,
  revokePassesOfFormerComplex,
  revokePassesOfFormerMembers,
} from './changes';
import { registerGuardRoutes } from './guardRoutes';
import { registerPlateCameraRoutes } from './plateCameraRoutes';
import { registerPlateEventRoutes } from './plateEventRoutes';
import { registerPassRoutes } from './routes';

export const passesModule: ServerModule = {
  hooks: [
    handleHook(contractsClosedHook, deletePassesOfClosedContracts),
    handleHook(flatAssignedHook, revokePassesOfFormerComplex),
    handleHook(linksDeletedHook, revokePassesOfFormerMembers),
  ],
  async registerRoutes(app, context) {
    registerPassRoutes(app, context);
    registerGuardRoutes(app, context);
    registerPlateCameraRoutes(app, context);
    await app.register(async scope => registerPlateEventRoutes(scope, context));
  },
};
