import { handleHook } from '../../database/hooks';
import type { ServerModule } from '../../ServerModule';
import { contractsClosedHook } from '../billing/hooks';
import { userErasureHook } from '../users/hooks';
import {
  archiveRequestsOfClosedContracts,
  eraseUserRequests,
} from './lifecycle';
import { registerRequestQueue } from './queues';
import { registerRequestRoutes } from './routes';

export const requestsModule: ServerModule = {
  hooks: [
    handleHook(contractsClosedHook, archiveRequestsOfClosedContracts),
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
