import { type Help, helpSchema } from '@domivo/domain';
import { createProcessCache } from '../../processCache';
import type { ServerModule } from '../../ServerModule';
import { readSetting } from '../appSettings/settings';
import { PRIVACY_POLICY, registerStaffHelpRoutes } from './staffRoutes';
import { faqEntries, supportContacts } from './tables';

const HELP_TTL_MS = 2_000;

export const helpModule: ServerModule = {
  registerRoutes(app, context) {
    const { database } = context;
    const helpCache = createProcessCache<Help>(HELP_TTL_MS, async () => ({
      contacts: await database
        .select()
        .from(supportContacts)
        .orderBy(supportContacts.position, supportContacts.id),
      faqEntries: await database
        .select()
        .from(faqEntries)
        .orderBy(faqEntries.position, faqEntries.id),
      privacyPolicy: await readSetting(database, PRIVACY_POLICY),
    }));

    app.get(
      '/help',
      {
        config: { access: 'public' },
        schema: {
          summary: "Read the operator's contacts, FAQ and privacy policy",
          response: { 200: helpSchema },
        },
      },
      () => helpCache.get(),
    );
    registerStaffHelpRoutes(app, context);
  },
};
