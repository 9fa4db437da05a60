import { setTimeout as sleep } from 'node:timers/promises';
import type { Logger } from 'pino';
import type { Config } from './config';
import { createDatabase, createPool } from './database/connection';
import { createHookRunner } from './database/hooks';
import { migrateDatabase } from './database/migrate';
import { createHttpApp, type HttpApp } from './http/app';
import { enableConnectionDraining } from './http/draining';
import { enableLoadShedding } from './http/loadShedding';
import { registerOpenApi } from './http/openApi';
import type { Adapters } from './integrations/adapters';
import { startJobWorker } from './jobs/worker';
import { enforceAccessRules } from './modules/access/enforcement';
import { addressRegisterModule } from './modules/addressRegister/module';
import { enforceMinimumVersion } from './modules/appSettings/minimumVersion';
import { appSettingsModule } from './modules/appSettings/module';
import { authModule } from './modules/auth/module';
import { autopayModule } from './modules/autopay/module';
import { billingModule } from './modules/billing/module';
import { callsModule } from './modules/calls/module';
import { camerasModule } from './modules/cameras/module';
import { isCommonStreamPermitted } from './modules/cameras/streams';
import { chargeRemindersModule } from './modules/chargeReminders/module';
import { chargesModule } from './modules/charges/module';
import { consoleModule } from './modules/console/module';
import { documentsModule } from './modules/documents/module';
import { doorLogModule } from './modules/doorLog/module';
import { doorsModule } from './modules/doors/module';
import { filesModule } from './modules/files/module';
import { healthModule } from './modules/health/module';
import { helpModule } from './modules/help/module';
import { homeModule } from './modules/home/module';
import { householdModule } from './modules/household/module';
import { idempotencyModule } from './modules/idempotency/module';
import { enableIdempotency } from './modules/idempotency/replay';
import { importantMessagesModule } from './modules/importantMessages/module';
import { importsModule } from './modules/imports/module';
import { createMediaModule } from './modules/media/module';
import { membershipsModule } from './modules/memberships/module';
import { metersModule } from './modules/meters/module';
import { enableMetrics } from './modules/metrics/listener';
import { noticesModule } from './modules/notices/module';
import { notificationsModule } from './modules/notifications/module';
import { offersModule } from './modules/offers/module';
import { outagesModule } from './modules/outages/module';
import { pagesModule } from './modules/pages/module';
import { passesModule } from './modules/passes/module';
import { paymentsModule } from './modules/payments/module';
import { profileModule } from './modules/profile/module';
import { requestsModule } from './modules/requests/module';
import { retentionModule } from './modules/retention/module';
import { servicesModule } from './modules/services/module';
import { sessionsModule } from './modules/sessions/module';
import { socketModule } from './modules/socket/module';
import { staffModule } from './modules/staff/module';
import { subscribersModule } from './modules/subscribers/module';
import { tariffsModule } from './modules/tariffs/module';
import { ticketsModule } from './modules/tickets/module';
import { tvModule } from './modules/tv/module';
import { uploadsModule } from './modules/uploads/module';
import { verificationModule } from './modules/verification/module';
import type { ServerContext } from './ServerContext';
import type { ServerModule } from './ServerModule';

/** Handlers of one hook run in this order. */
const MODULES: ServerModule[] = [
  healthModule,
  pagesModule,
  consoleModule,
  sessionsModule,
  verificationModule,
  staffModule,
  idempotencyModule,
  filesModule,
  socketModule,
  notificationsModule,
  uploadsModule,
  billingModule,
  authModule,
  servicesModule,
  tariffsModule,
  requestsModule,
  ticketsModule,
  chargesModule,
  paymentsModule,
  autopayModule,
  subscribersModule,
  addressRegisterModule,
  doorsModule,
  passesModule,
  createMediaModule(isCommonStreamPermitted),
  tvModule,
  camerasModule,
  callsModule,
  doorLogModule,
  householdModule,
  importantMessagesModule,
  offersModule,
  profileModule,
  membershipsModule,
  noticesModule,
  metersModule,
  importsModule,
  documentsModule,
  chargeRemindersModule,
  outagesModule,
  appSettingsModule,
  helpModule,
  homeModule,
  retentionModule,
];

export interface Server {
  app: HttpApp;
  context: ServerContext;
  /** Finishes the running requests and jobs, then releases every resource. */
  close(): Promise<void>;
}

/** Migrates the database, then starts the job worker and the HTTP listener. */
export async function createServer(
  config: Config,
  logger: Logger,
  adapters: Adapters,
): Promise<Server> {
  const pool = createPool(
    config.DATABASE_URL,
    config.DATABASE_POOL_SIZE,
    logger,
  );
  const database = createDatabase(pool);
  let isReady = false;
  const context: ServerContext = {
    ...adapters,
    config,
    logger,
    database,
    runHook: createHookRunner(MODULES.flatMap(module => module.hooks ?? [])),
    isReady: () => isReady,
  };
  await migrateDatabase(context.database, logger);

  const app = await createHttpApp(context);
  enableConnectionDraining(app);
  enableMetrics(app, context);
  await enableLoadShedding(app, context);
  enforceMinimumVersion(app, context);
  enforceAccessRules(app, context);
  enableIdempotency(app, context);
  await registerOpenApi(app);
  for (const module of MODULES) {
    await app.register(async scope => module.registerRoutes?.(scope, context));
  }
  await app.listen({ host: config.HOST, port: config.PORT });

  const jobHandlers = MODULES.flatMap(module => module.jobs ?? []);
  const worker =
    config.JOB_CONCURRENCY > 0
      ? await startJobWorker(context, jobHandlers)
      : null;
  isReady = true;
  return {
    app,
    context,
    async close() {
      isReady = false;
      await sleep(config.SHUTDOWN_DELAY_MS);
      await Promise.all([app.close(), worker?.stop()]);
      await pool.end();
    },
  };
}
