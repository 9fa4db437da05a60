import { z } from 'zod';
import { HIDEABLE_MENU_IDS } from '../features';
import { parseVersion } from '../input/version';
import { createParsedField, createTextField } from './fields';

export const APP_VERSION_HEADER = 'x-app-version';

/** The id of the only record of a settings resource. */
export const SETTINGS_RECORD_ID = 'current';

const storeUrlSchema = createTextField({ minLength: 1, maxLength: 500 })
  .pipe(z.url({ protocol: /^https$/ }))
  .nullable();

export const appSettingsSchema = z.object({
  minimumVersion: z.string().nullable(),
  androidStoreUrl: z.string().nullable(),
  iosStoreUrl: z.string().nullable(),
  hiddenMenuIds: z.array(z.enum(HIDEABLE_MENU_IDS)),
});

export const appSettingsInputSchema = appSettingsSchema
  .extend({
    minimumVersion: createParsedField(parseVersion).nullable(),
    androidStoreUrl: storeUrlSchema,
    iosStoreUrl: storeUrlSchema,
  })
  .superRefine((settings, context) => {
    for (const field of ['androidStoreUrl', 'iosStoreUrl'] as const) {
      if (settings.minimumVersion && !settings[field]) {
        context.addIssue({
          code: 'custom',
          path: [field],
          message: 'required',
        });
      }
    }
  });

export type AppSettings = z.output<typeof appSettingsSchema>;
