import { handleHook } from '../../database/hooks';
import { scheduleJob } from '../../jobs/definitions';
import type { ServerModule } from '../../ServerModule';
import { contractsClosedHook } from '../billing/hooks';
import { registerForwardingRoutes } from './forwardingRoutes';
import { GatewayLeadership } from './GatewayLeadership';
import { deleteClosedContractCalls, deleteOldCalls } from './retention';
import { registerCallRoutes } from './routes';
import { registerSipAccountRoutes } from './sipAccountRoutes';

export const callsModule: ServerModule = {
  jobs: [scheduleJob('delete_old_calls', '20 1 * * *', deleteOldCalls)],
  hooks: [handleHook(contractsClosedHook, deleteClosedContractCalls)],
  registerRoutes(app, context) {
    registerCallRoutes(app, context);
    registerForwardingRoutes(app, context);
    registerSipAccountRoutes(app, context);
    if (context.callGateway) {
      const leadership = new GatewayLeadership(context, context.callGateway);
      app.addHook('onReady', () => leadership.start());
      app.addHook('onClose', () => leadership.stop());
    }
  },
};
