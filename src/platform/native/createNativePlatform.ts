import type { PlatformServices } from '../PlatformServices';
import { createBrowser } from './browser';
import { createConnectivity } from './connectivity';
import { createDeviceInfo } from './deviceInfo';
import { createKeyValueStorage } from './keyValueStorage';
import { createSecureStorage } from './secureStorage';

export function createNativePlatform(): PlatformServices {
  return {
    browser: createBrowser(),
    secureStorage: createSecureStorage(),
    keyValueStorage: createKeyValueStorage(),
    connectivity: createConnectivity(),
    deviceInfo: createDeviceInfo(),
  };
}
