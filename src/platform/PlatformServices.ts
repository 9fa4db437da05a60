import type { Language, TokenPair } from '@domivo/domain';
import type { BarcodeScanner } from './BarcodeScanner';
import type { CallAudio } from './CallAudio';
import type { DateTimePicker } from './DateTimePicker';
import type { DeviceAuthenticator } from './DeviceAuthenticator';
import type { Downloads, Gallery } from './Downloads';
import type { ImagePicker } from './ImagePicker';
import type { Permissions } from './Permissions';
import type { PushConnection, PushGateway } from './PushGateway';
import type { SecureStorage } from './SecureStorage';
import type { Share } from './Share';
import type { VideoPlayer } from './VideoPlayer';
import type { WebRtc } from './WebRtc';

export interface SignInRequest {
  authorizationEndpoint: string;
  tokenEndpoint: string;
  /** Extra query parameters of the authorization request. */
  parameters: {
    ui_locales: Language;
    theme: 'light' | 'dark';
    device_name: string;
  };
}

export interface Browser {
  /** The URI that the payment page opens when it finishes. */
  paymentReturnUri: string;
  /**
   * Runs the OAuth code flow with PKCE on the hosted login page. Resolves to
   * null when the user closes the page, and rejects on any other failure.
   */
  signIn(request: SignInRequest): Promise<TokenPair | null>;
  /** Resolves once the page at `url` has been opened. */
  openPaymentPage(url: string): Promise<void>;
}

/** Storage for the cache, drafts and settings. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface Connectivity {
  /**
   * Reports whether the device has a network link, now and on each change.
   * Reachability of the public internet is irrelevant. Returns the function
   * that unsubscribes `listener`.
   */
  subscribe(listener: (isConnected: boolean) => void): () => void;
}

export interface DeviceInfo {
  getAppVersion(): string;
  /** The brand and the model, as in "Apple iPhone 15". */
  getDeviceName(): string;
  /** BCP 47 tags in the user's order of preference. */
  getLanguageTags(): string[];
}

/** Everything that needs native code. The entry point passes it to App. */
export interface PlatformServices {
  browser: Browser;
  secureStorage: SecureStorage;
  keyValueStorage: KeyValueStorage;
  connectivity: Connectivity;
  dateTimePicker: DateTimePicker;
  deviceInfo: DeviceInfo;
  deviceAuthenticator: DeviceAuthenticator;
  createPushGateway(connection: PushConnection): PushGateway;
  imagePicker: ImagePicker;
  permissions: Permissions;
  share: Share;
  webRtc: WebRtc;
  callAudio: CallAudio;
  downloads: Downloads;
  gallery: Gallery;
  BarcodeScanner: BarcodeScanner;
  VideoPlayer: VideoPlayer;
}
