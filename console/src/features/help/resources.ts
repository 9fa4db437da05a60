import { type FaqEntry, selectLanguage } from '@domivo/domain';
import FaqIcon from '@mui/icons-material/LiveHelpOutlined';
import PhoneIcon from '@mui/icons-material/PhoneOutlined';
import PolicyIcon from '@mui/icons-material/PolicyOutlined';
import type { ConsoleResource } from '../../ConsoleResource';
import { i18nProvider } from '../../i18n/i18nProvider';
import { CONTACT_PAGES, FAQ_PAGES, PrivacyPolicyPage } from './helpPages';

export const resources: ConsoleResource[] = [
  {
    name: 'faq-entries',
    area: 'content',
    icon: FaqIcon,
    recordRepresentation: ({ question }: FaqEntry) =>
      question[selectLanguage([i18nProvider.getLocale()])],
    ...FAQ_PAGES,
  },
  {
    name: 'support-contacts',
    area: 'content',
    icon: PhoneIcon,
    recordRepresentation: 'phone',
    ...CONTACT_PAGES,
  },
  {
    name: 'privacy-policy',
    area: 'content',
    icon: PolicyIcon,
    list: PrivacyPolicyPage,
  },
];
