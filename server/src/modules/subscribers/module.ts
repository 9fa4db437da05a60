import type { ServerModule } from '../../ServerModule';
import { registerStaffPaymentRoutes } from './paymentRoutes';
import { registerSubscriberRoutes } from './subscriberRoutes';

export const subscribersModule: ServerModule = {
  registerRoutes(app, context) {
    registerSubscriberRoutes(app, context);
    registerStaffPaymentRoutes(app, context);
  },
};
