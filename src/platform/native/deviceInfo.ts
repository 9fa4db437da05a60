import { getVersion } from 'react-native-device-info';
import { getLocales } from 'react-native-localize';
import type { DeviceInfo } from '../PlatformServices';

export function createDeviceInfo(): DeviceInfo {
  return {
    getAppVersion: getVersion,
    getLanguageTags: () => getLocales().map(locale => locale.languageTag),
  };
}
