import {
  APP_VERSION_HEADER,
  isVersionBelow,
  parseVersion,
} from '@domivo/domain';
import type { HttpApp } from '../../http/app';
import { ProblemError } from '../../http/problems';
import type { ServerContext } from '../../ServerContext';
import { createAppSettingsCache } from './queries';

/**
 * Refuses every request of an app below the minimum version, so that the app
 * needs to understand only this refusal. /auth is exempt, which keeps the
 * session valid across the update.
 */
export function enforceMinimumVersion(
  app: HttpApp,
  { database }: ServerContext,
): void {
  const settingsCache = createAppSettingsCache(database);

  app.addHook('onRequest', async ({ headers, url }) => {
    const headerValue = headers[APP_VERSION_HEADER];
    if (typeof headerValue !== 'string' || url.startsWith('/auth/')) {
      return;
    }
    const { minimumVersion, androidStoreUrl, iosStoreUrl } =
      await settingsCache.get();
    if (!minimumVersion || !androidStoreUrl || !iosStoreUrl) {
      return;
    }
    const version = parseVersion(headerValue);
    if (version.ok && isVersionBelow(version.value, minimumVersion)) {
      throw new ProblemError(
        'app_update_required',
        `version=${version.value} is below minimumVersion=${minimumVersion}`,
        { storeUrls: { android: androidStoreUrl, ios: iosStoreUrl } },
      );
    }
  });
}
