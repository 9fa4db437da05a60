import { Linking } from 'react-native';
import { authorize } from 'react-native-app-auth';
import { createBrowser } from './browser';

jest.mock('react-native-app-auth', () => ({ authorize: jest.fn() }));

const browser = createBrowser();

function createSignInRequest(apiUrl = 'https://api.domivo.example') {
  return {
    authorizationEndpoint: `${apiUrl}/auth/authorize`,
    tokenEndpoint: `${apiUrl}/auth/token`,
    parameters: { ui_locales: 'ru', theme: 'dark' },
  };
}

function createNativeError(code, message) {
  return Object.assign(new Error(message), { code });
}

describe('signIn', () => {
  beforeEach(() => {
    authorize.mockReset().mockResolvedValue({
      accessToken: 'access-token',
      refreshToken: 'refresh-token',
      idToken: '',
      tokenType: 'Bearer',
    });
  });

  it('requests a code with PKCE and returns only the token pair', async () => {
    await expect(browser.signIn(createSignInRequest())).resolves.toEqual({
      accessToken: 'access-token',
      refreshToken: 'refresh-token',
    });
    expect(authorize).toHaveBeenCalledWith({
      serviceConfiguration: {
        authorizationEndpoint: 'https://api.domivo.example/auth/authorize',
        tokenEndpoint: 'https://api.domivo.example/auth/token',
      },
      clientId: 'domivo-app',
      redirectUrl: 'app.domivo.subscriber://auth/callback',
      additionalParameters: { ui_locales: 'ru', theme: 'dark' },
      scopes: [],
      usePKCE: true,
      useNonce: false,
      iosPrefersEphemeralSession: true,
      dangerouslyAllowInsecureHttpRequests: false,
    });
  });

  it('allows cleartext for an http token endpoint', async () => {
    await browser.signIn(createSignInRequest('http://192.0.2.10:4100'));

    expect(authorize).toHaveBeenCalledWith(
      expect.objectContaining({ dangerouslyAllowInsecureHttpRequests: true }),
    );
  });

  it.each([
    ['Android', 'authentication_error', 'User cancelled flow'],
    [
      'iOS in English',
      'authentication_failed',
      'The operation couldn’t be completed. (org.openid.appauth.general error -3.)',
    ],
    [
      'iOS in Russian',
      'authentication_failed',
      'Не удалось завершить операцию. (org.openid.appauth.general, ошибка -3)',
    ],
  ])('returns null for a cancellation on %s', async (_name, code, message) => {
    authorize.mockRejectedValue(createNativeError(code, message));

    await expect(browser.signIn(createSignInRequest())).resolves.toBeNull();
  });

  it.each([
    ['authentication_error', 'Data intent is null'],
    ['token_exchange_failed', 'Network error'],
    ['invalid_grant', 'The authorization code has expired'],
    ['authentication_failed', 'State mismatch, expecting a-3 but got b-3'],
    ['authentication_failed', '(org.openid.appauth.general error -5.)'],
    ['authentication_failed', '(org.openid.appauth.general error -13.)'],
  ])('rejects with the error %s: %s', async (code, message) => {
    const error = createNativeError(code, message);
    authorize.mockRejectedValue(error);

    await expect(browser.signIn(createSignInRequest())).rejects.toBe(error);
  });
});

describe('openPaymentPage', () => {
  const paymentUrl = 'https://pay.domivo.example/link/1';

  it('opens the system browser, which returns by deep link', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);

    await expect(browser.openPaymentPage(paymentUrl)).resolves.toBeUndefined();
    expect(openUrl).toHaveBeenCalledWith(paymentUrl);
    expect(browser.paymentReturnUri).toBe('domivo://payment-result');
  });

  it('rejects when no application can open the URL', async () => {
    const error = new Error('No Activity found to handle Intent');
    jest.spyOn(Linking, 'openURL').mockRejectedValue(error);

    await expect(browser.openPaymentPage(paymentUrl)).rejects.toBe(error);
  });
});
