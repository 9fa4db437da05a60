import { scheduleJob } from '../../jobs/definitions';
import type { ServerModule } from '../../ServerModule';
import { registerOfferRoutes } from './routes';
import { announceOffers } from './service';
import { registerStaffOfferRoutes } from './staffRoutes';

export const offersModule: ServerModule = {
  jobs: [scheduleJob('announce_offers', '* * * * *', announceOffers)],
  registerRoutes(app, context) {
    registerOfferRoutes(app, context);
    registerStaffOfferRoutes(app, context);
  },
};
