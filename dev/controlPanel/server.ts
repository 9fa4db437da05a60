import { fileURLToPath } from 'node:url';
import fastifyStatic from '@fastify/static';
import { createHttpApp, type HttpApp } from '../../server/src/http/app';
import type { DevContext } from '../DevContext';
import { registerCallControlRoutes } from './callRoutes';
import { registerComplexControlRoutes } from './complexRoutes';
import { registerDoorControlRoutes } from './doorRoutes';
import { registerMessageControlRoutes } from './messageRoutes';
import { registerControlRoutes } from './routes';
import { registerStaffControlRoutes } from './staffRoutes';
import { registerSupportControlRoutes } from './supportRoutes';
import { registerTvControlRoutes } from './tvRoutes';

/** The control panel has no authentication, so it listens only on loopback. */
export async function startControlPanel(
  devContext: DevContext,
  port: number,
): Promise<HttpApp> {
  const app = await createHttpApp(devContext.context);
  await app.register(fastifyStatic, {
    root: fileURLToPath(new URL('page', import.meta.url)),
  });
  registerControlRoutes(app, devContext);
  registerStaffControlRoutes(app, devContext);
  registerSupportControlRoutes(app, devContext);
  registerCallControlRoutes(app, devContext);
  registerDoorControlRoutes(app, devContext);
  registerMessageControlRoutes(app, devContext);
  registerTvControlRoutes(app, devContext);
  registerComplexControlRoutes(app, devContext);
  await app.listen({ host: '127.0.0.1', port });
  return app;
}
