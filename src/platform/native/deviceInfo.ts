import { getBrand, getModel, getVersion } from 'react-native-device-info';
import { getLocales } from 'react-native-localize';
import type { DeviceInfo } from '../PlatformServices';

/** Android reports some brands in lower case, and some models with their brand. */
function getDeviceName(): string {
  const brand = getBrand().replace(/^./, letter => letter.toUpperCase());
  const model = getModel();
  return model.toLowerCase().startsWith(brand.toLowerCase())
    ? model
    : `${brand} ${model}`;
}

export function createDeviceInfo(): DeviceInfo {
  return {
    getAppVersion: getVersion,
    getDeviceName,
    getLanguageTags: () => getLocales().map(locale => locale.languageTag),
  };
}
