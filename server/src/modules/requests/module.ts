import { handleHook } from '../../database/hooks';
import type { ServerModule } from '../../ServerModule';
import { contractsClosedHook } from '../billing/hooks';
import { userErasureHook } from '../users/hooks';
import {
  eraseUserRequests,
  withdrawRequestsOfClosedContracts,
} from './lifecycle';
import { registerRequestQueue } from './queues';
import { registerRequestRoutes } from './routes';

export const requestsModule: ServerModule = {
  hooks: [
    handleHook(contractsClosedHook, withdrawRequestsOfClosedContracts),
    handleHook(userErasureHook, eraseUserRequests),
  ],

  registerRoutes(app, context) {
    registerRequestRoutes(app, context);
    registerRequestQueue(app, context, 'service-requests', [
      'service',
      'building_connection',
    ]);
  },
};
