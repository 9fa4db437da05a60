import { handleHook } from '../../database/hooks';
import { handleJob, scheduleJob } from '../../jobs/definitions';
import type { ServerModule } from '../../ServerModule';
import { accountsChangedHook } from '../billing/hooks';
import { linksDeletedHook } from '../contracts/links';
import { userErasureHook } from '../users/hooks';
import { disconnectUnlinkedUsers } from './activeCalls';
import { sendInvitationSms, sendInvitationSmsJob } from './invitationSms';
import { publishHouseholdUpdates } from './invitees';
import { prepareHouseholdQueries } from './queries';
import {
  deleteEndedAccess,
  deleteInvalidInvitations,
  eraseInvitations,
} from './revocation';
import { registerInviteeRoutes, registerOwnerRoutes } from './routes';

export const householdModule: ServerModule = {
  jobs: [
    handleJob(sendInvitationSmsJob, sendInvitationSms),
    scheduleJob('delete_ended_access', '* * * * *', deleteEndedAccess),
  ],
  hooks: [
    handleHook(linksDeletedHook, disconnectUnlinkedUsers),
    handleHook(linksDeletedHook, publishHouseholdUpdates),
    handleHook(accountsChangedHook, deleteInvalidInvitations),
    handleHook(userErasureHook, eraseInvitations),
  ],
  registerRoutes(app, context) {
    const queries = prepareHouseholdQueries(context);
    registerOwnerRoutes(app, context, queries);
    registerInviteeRoutes(app, context, queries);
  },
};
