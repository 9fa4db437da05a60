import type { ServerModule } from '../../ServerModule';
import { registerAssignmentRoutes } from './assignmentRoutes';
import {
  registerBuildingRoutes,
  registerComplexRoutes,
} from './buildingRoutes';
import { registerEntranceRoutes, registerFlatRoutes } from './flatRoutes';

export const addressRegisterModule: ServerModule = {
  registerRoutes(app, context) {
    registerComplexRoutes(app, context);
    registerBuildingRoutes(app, context);
    registerEntranceRoutes(app, context);
    registerFlatRoutes(app, context);
    registerAssignmentRoutes(app, context);
  },
};
