import type { ServerModule } from '../../ServerModule';
import { registerMeterRoutes } from './routes';
import { registerMeterStaffRoutes } from './staffRoutes';

export const metersModule: ServerModule = {
  registerRoutes(app, context) {
    registerMeterRoutes(app, context);
    registerMeterStaffRoutes(app, context);
  },
};
