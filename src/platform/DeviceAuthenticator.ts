/** `unavailable`: the device has no screen lock that the app can use. */
export type AuthenticationResult =
  'authenticated' | 'cancelled' | 'failed' | 'unavailable';

export interface AuthenticationPrompt {
  title: string;
  /** The label of the cancel button. */
  cancel: string;
}

export interface DeviceAuthenticator {
  /** Asks for the device's biometrics or passcode. Never rejects. */
  authenticateUser(prompt: AuthenticationPrompt): Promise<AuthenticationResult>;
}
