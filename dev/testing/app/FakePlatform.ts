import { PAYMENT_RETURN_URI } from '@domivo/domain';
import type { AuthenticationResult } from '../../../src/platform/DeviceAuthenticator';
import type { PermissionStatus } from '../../../src/platform/Permissions';
import type { PlatformServices } from '../../../src/platform/PlatformServices';
import { FakeCallAudio, FakeWebRtc } from './FakeCalls';
import { FakeDateTimePicker } from './FakeDateTimePicker';
import { FakeDownloads } from './FakeDownloads';
import { FakePushGateway } from './FakePushGateway';
import { FakeVideoPlayer } from './FakeVideoPlayer';

/** In-memory adapters. Their storage outlasts a restart of the app. */
export class FakePlatform implements PlatformServices {
  items = new Map<string, string>();
  secrets = new Map<string, string>();
  languageTags = ['en-US'];
  webRtc = new FakeWebRtc();
  callAudio = new FakeCallAudio();

  private isConnected = true;
  private connectivityListeners = new Set<(isConnected: boolean) => void>();

  browser = {
    paymentReturnUri: PAYMENT_RETURN_URI,
    signIn: jest.fn(),
    openPaymentPage: jest.fn(async () => {}),
  };

  keyValueStorage = {
    getItem: async (key: string) => this.items.get(key) ?? null,
    setItem: async (key: string, value: string) => {
      this.items.set(key, value);
    },
    removeItem: async (key: string) => {
      this.items.delete(key);
    },
  };

  secureStorage = {
    getSecret: async (key: string) => this.secrets.get(key) ?? null,
    setSecret: async (key: string, secret: string) => {
      this.secrets.set(key, secret);
    },
    removeSecret: async (key: string) => {
      this.secrets.delete(key);
    },
  };

  connectivity = {
    subscribe: (listener: (isConnected: boolean) => void) => {
      this.connectivityListeners.add(listener);
      listener(this.isConnected);
      return () => this.connectivityListeners.delete(listener);
    },
  };

  imagePicker = { pickPhotos: jest.fn() };

  dateTimePicker = { isModal: true, Picker: FakeDateTimePicker };

  VideoPlayer = FakeVideoPlayer;

  pushGateway = new FakePushGateway();
  createPushGateway = () => this.pushGateway;

  deviceAuthenticator = {
    authenticateUser: jest.fn(
      async (): Promise<AuthenticationResult> => 'authenticated',
    ),
  };

  deviceInfo = {
    getDeviceName: () => 'Google Pixel 8',
    getAppVersion: () => '1.2.3',
    getLanguageTags: () => this.languageTags,
  };

  permissions = {
    requestPermission: jest.fn(
      async (): Promise<PermissionStatus> => 'granted',
    ),
    openSettings: jest.fn(async () => {}),
  };

  share = {
    shareText: jest.fn(async () => {}),
    shareFile: jest.fn(async () => {}),
  };

  downloads = new FakeDownloads();
  gallery = { saveVideo: jest.fn(async () => {}) };
  /** A test scans by calling `onScan` of the last props. */
  BarcodeScanner = jest.fn(() => null);

  setConnected(isConnected: boolean) {
    this.isConnected = isConnected;
    this.connectivityListeners.forEach(listener => listener(isConnected));
  }

  /** Everything in the unencrypted storage. */
  getStoredText() {
    return [...this.items.values()].join('\n');
  }
}
