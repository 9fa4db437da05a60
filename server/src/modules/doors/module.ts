import type { ServerModule } from '../../ServerModule';
import { registerDoorRoutes } from './routes';
import {
  registerDeviceRoutes,
  registerGuardBarrierRoutes,
} from './staffRoutes';

export const doorsModule: ServerModule = {
  registerRoutes(app, context) {
    registerDoorRoutes(app, context);
    registerDeviceRoutes(app, context);
    registerGuardBarrierRoutes(app, context);
  },
};
