import { createDeviceInfo } from './deviceInfo';

jest.mock('react-native-device-info', () => ({ getVersion: () => '2.4.1' }));
jest.mock('react-native-localize', () => ({
  getLocales: () => [
    { languageCode: 'kk', countryCode: 'KZ', languageTag: 'kk-KZ' },
    { languageCode: 'ru', countryCode: 'KZ', languageTag: 'ru-KZ' },
  ],
}));

it('returns the version of the installed binary', () => {
  expect(createDeviceInfo().getAppVersion()).toBe('2.4.1');
});

it('returns the language tags in order of preference', () => {
  expect(createDeviceInfo().getLanguageTags()).toEqual(['kk-KZ', 'ru-KZ']);
});
