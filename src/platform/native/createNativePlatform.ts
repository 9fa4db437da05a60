import type { PlatformServices } from '../PlatformServices';
import { createSocketPushGateway } from '../socketPushGateway';
import { createBrowser } from './browser';
import { createCallAudio } from './callAudio';
import { createConnectivity } from './connectivity';
import { createDateTimePicker } from './dateTimePicker';
import { createDeviceAuthenticator } from './deviceAuthenticator';
import { createDeviceInfo } from './deviceInfo';
import { createDownloads } from './downloads';
import { createGallery } from './gallery';
import { createImagePicker } from './imagePicker';
import { createKeyValueStorage } from './keyValueStorage';
import { NativeBarcodeScanner } from './NativeBarcodeScanner';
import { NativeVideoPlayer } from './NativeVideoPlayer';
import { createPermissions } from './permissions';
import { createSecureStorage } from './secureStorage';
import { createShare } from './share';
import { createWebRtc } from './webRtc';

export function createNativePlatform(): PlatformServices {
  return {
    browser: createBrowser(),
    secureStorage: createSecureStorage(),
    keyValueStorage: createKeyValueStorage(),
    connectivity: createConnectivity(),
    dateTimePicker: createDateTimePicker(),
    createPushGateway: createSocketPushGateway,
    deviceInfo: createDeviceInfo(),
    deviceAuthenticator: createDeviceAuthenticator(),
    webRtc: createWebRtc(),
    callAudio: createCallAudio(),
    imagePicker: createImagePicker(),
    permissions: createPermissions(),
    share: createShare(),
    downloads: createDownloads(),
    gallery: createGallery(),
    BarcodeScanner: NativeBarcodeScanner,
    VideoPlayer: NativeVideoPlayer,
  };
}
