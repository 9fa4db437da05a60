import type { ServerModule } from '../../ServerModule';
import { APP_SETTINGS } from './queries';
import { registerSettingRoutes } from './settings';

export const appSettingsModule: ServerModule = {
  registerRoutes: (app, context) =>
    registerSettingRoutes(app, context, APP_SETTINGS),
};
