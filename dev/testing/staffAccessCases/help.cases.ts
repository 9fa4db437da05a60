import type { StaffResourceName } from '@domivo/domain';
import { APP_SETTINGS } from '../../../server/src/modules/appSettings/queries';
import { createCrudCases, type StaffAccessCases } from './StaffAccessCase';

const TEXT = { en: 'Text', ru: 'Текст' };

function createSettingCases(
  name: StaffResourceName,
  body: object,
): StaffAccessCases {
  const path = `/staff/${name}/current`;
  return {
    [`GET ${path}`]: { permittedRoles: [], prepareRequest: () => ({ path }) },
    [`PUT ${path}`]: {
      permittedRoles: [],
      prepareRequest: () => ({ path, body }),
    },
  };
}

export const staffAccessCases: StaffAccessCases = {
  ...createCrudCases('faq-entries', { write: ['agent'] }, () => ({
    topic: 'tv',
    question: TEXT,
    answer: TEXT,
    position: 1,
  })),
  ...createCrudCases('support-contacts', { read: ['agent'] }, () => ({
    name: TEXT,
    phone: '0890',
    hours: TEXT,
    position: 1,
  })),
  ...createSettingCases('privacy-policy', { text: TEXT }),
  ...createSettingCases('app-settings', APP_SETTINGS.defaultValue),
};
