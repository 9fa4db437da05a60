import type { HttpApp } from '../../server/src/http/app';
import type { DevContext } from '../DevContext';
import { seedTv } from '../seed/tv';

export function registerTvControlRoutes(
  app: HttpApp,
  devContext: DevContext,
): void {
  app.post('/channels', async () => {
    await seedTv(devContext);
    return {};
  });
}
