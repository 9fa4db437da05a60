import { handleHook } from '../../database/hooks';
import { handleJob } from '../../jobs/definitions';
import { scheduleExpiredRowDeletion } from '../../jobs/expiry';
import type { ServerModule } from '../../ServerModule';
import { accountsChangedHook } from '../billing/hooks';
import { contractCodeJob, sendContractCode } from './contractCodes';
import { registerLinkRoutes } from './linkRoutes';
import { registerLoginRoutes } from './loginRoutes';
import { registerOAuthRoutes } from './oauthRoutes';
import { deleteUnlinkedPasswords } from './passwords';
import { authorizationCodes } from './tables';

export const authModule: ServerModule = {
  jobs: [
    handleJob(contractCodeJob, sendContractCode),
    scheduleExpiredRowDeletion(authorizationCodes),
  ],
  hooks: [handleHook(accountsChangedHook, deleteUnlinkedPasswords)],

  async registerRoutes(app, context) {
    registerLoginRoutes(app, context);
    registerLinkRoutes(app, context);
    // Only this scope accepts form bodies, which any site can make a browser send.
    await app.register(scope => registerOAuthRoutes(scope, context));
  },
};
