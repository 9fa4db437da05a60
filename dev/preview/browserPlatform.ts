import { version } from '../../package.json';
import type {
  KeyValueStorage,
  PlatformServices,
} from '../../src/platform/PlatformServices';
import { createSocketPushGateway } from '../../src/platform/socketPushGateway';
import { BrowserBarcodeScanner } from './BrowserBarcodeScanner';
import { callAudio, webRtc } from './browserCalls';
import { browserConnectivity } from './browserConnectivity';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { browserDeviceAuthenticator } from './browserDeviceAuthenticator';
import { browserDownloads } from './browserDownloads';
import { browserImagePicker } from './browserImagePicker';
import { browserPermissions } from './browserPermissions';
import { browserGallery, browserShare } from './browserShare';
import { CALLBACK_URI, openBrowserSheet } from './browserSheet';
import { signIn } from './browserSignIn';
import { BrowserVideoPlayer } from './BrowserVideoPlayer';

const keyValueStorage: KeyValueStorage = {
  getItem: async key => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async key => localStorage.removeItem(key),
};

export const browserPlatform: PlatformServices = {
  browser: {
    paymentReturnUri: CALLBACK_URI,
    signIn,
    async openPaymentPage(url) {
      // AppState reports this event as the app's return to the foreground.
      void openBrowserSheet(url, 'Payment page').then(() =>
        document.dispatchEvent(new Event('visibilitychange')),
      );
    },
  },
  VideoPlayer: BrowserVideoPlayer,
  keyValueStorage,
  webRtc,
  callAudio,
  imagePicker: browserImagePicker,
  secureStorage: {
    getSecret: key => keyValueStorage.getItem(`secret:${key}`),
    setSecret: (key, value) => keyValueStorage.setItem(`secret:${key}`, value),
    removeSecret: key => keyValueStorage.removeItem(`secret:${key}`),
  },
  connectivity: browserConnectivity,
  dateTimePicker: { isModal: false, Picker: BrowserDateTimePicker },
  createPushGateway: createSocketPushGateway,
  deviceAuthenticator: browserDeviceAuthenticator,
  deviceInfo: {
    getDeviceName: () => 'Web browser',
    getAppVersion: () => version,
    getLanguageTags: () => [...navigator.languages],
  },
  permissions: browserPermissions,
  share: browserShare,
  downloads: browserDownloads,
  gallery: browserGallery,
  BarcodeScanner: BrowserBarcodeScanner,
};
