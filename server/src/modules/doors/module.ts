import type { ServerModule } from '../../ServerModule';
import { registerDoorRoutes } from './routes';

export const doorsModule: ServerModule = {
  registerRoutes: registerDoorRoutes,
};
