import { getBrand, getModel } from 'react-native-device-info';
import { createDeviceInfo } from './deviceInfo';

jest.mock('react-native-device-info', () => ({
  getVersion: () => '2.4.1',
  getBrand: jest.fn(),
  getModel: jest.fn(),
}));
jest.mock('react-native-localize', () => ({
  getLocales: () => [
    { languageCode: 'kk', countryCode: 'KZ', languageTag: 'kk-KZ' },
    { languageCode: 'ru', countryCode: 'KZ', languageTag: 'ru-KZ' },
  ],
}));

it('returns the version of the installed binary', () => {
  expect(createDeviceInfo().getAppVersion()).toBe('2.4.1');
});

it.each([
  ['google', 'Pixel 8', 'Google Pixel 8'],
  ['OnePlus', 'ONEPLUS A6003', 'ONEPLUS A6003'],
])('names the brand %s and the model %s', (brand, model, expectedName) => {
  getBrand.mockReturnValue(brand);
  getModel.mockReturnValue(model);

  expect(createDeviceInfo().getDeviceName()).toBe(expectedName);
});

it('returns the language tags in order of preference', () => {
  expect(createDeviceInfo().getLanguageTags()).toEqual(['kk-KZ', 'ru-KZ']);
});
