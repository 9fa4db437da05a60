import {
  faqEntryInputSchema,
  faqEntrySchema,
  type PrivacyPolicy,
  privacyPolicyInputSchema,
  privacyPolicySchema,
  supportContactInputSchema,
  supportContactSchema,
} from '@domivo/domain';
import type { HttpApp } from '../../http/app';
import type { ServerContext } from '../../ServerContext';
import { registerSettingRoutes, type Setting } from '../appSettings/settings';
import { registerStaffCrud } from '../staff/crud';
import { filterByText, filterByValue } from '../staff/filters';
import { registerStaffResource } from '../staff/resources';
import { faqEntries, supportContacts } from './tables';

export const PRIVACY_POLICY: Setting<PrivacyPolicy> = {
  name: 'privacy-policy',
  schema: privacyPolicySchema,
  inputSchema: privacyPolicyInputSchema,
  defaultValue: { text: { en: '', ru: '' } },
  auditedFields: [],
};

export function registerStaffHelpRoutes(
  app: HttpApp,
  context: ServerContext,
): void {
  const faqResource = registerStaffResource(app, context, {
    name: 'faq-entries',
    table: faqEntries,
    itemSchema: faqEntrySchema,
    orderBy: [faqEntries.position],
    filters: {
      q: filterByText(faqEntries.question, faqEntries.answer),
      topic: filterByValue(faqEntries.topic, faqEntrySchema.shape.topic),
    },
  });
  registerStaffCrud(faqResource, {
    creationSchema: faqEntryInputSchema,
    updateSchema: faqEntryInputSchema,
    isDeletable: true,
  });

  const contactResource = registerStaffResource(app, context, {
    name: 'support-contacts',
    table: supportContacts,
    itemSchema: supportContactSchema,
    orderBy: [supportContacts.position],
  });
  registerStaffCrud(contactResource, {
    creationSchema: supportContactInputSchema,
    updateSchema: supportContactInputSchema,
    isDeletable: true,
  });

  registerSettingRoutes(app, context, PRIVACY_POLICY);
}
