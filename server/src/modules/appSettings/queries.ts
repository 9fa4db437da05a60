import {
  type AppSettings,
  appSettingsInputSchema,
  appSettingsSchema,
} from '@domivo/domain';
import type { Database } from '../../database/connection';
import { createProcessCache, type ProcessCache } from '../../processCache';
import { readSetting, type Setting } from './settings';

export const APP_SETTINGS_TTL_MS = 2_000;

export const APP_SETTINGS: Setting<AppSettings> = {
  name: 'app-settings',
  schema: appSettingsSchema,
  inputSchema: appSettingsInputSchema,
  defaultValue: {
    minimumVersion: null,
    androidStoreUrl: null,
    iosStoreUrl: null,
    hiddenMenuIds: [],
  },
  auditedFields: appSettingsSchema.keyof().options,
};

export function createAppSettingsCache(
  database: Database,
): ProcessCache<AppSettings, void> {
  return createProcessCache(APP_SETTINGS_TTL_MS, () =>
    readSetting(database, APP_SETTINGS),
  );
}
