import {
  OAUTH_CLIENT_ID,
  OAUTH_REDIRECT_URI,
  PAYMENT_RETURN_URI,
  type TokenPair,
} from '@domivo/domain';
import { Linking } from 'react-native';
import { authorize } from 'react-native-app-auth';
import type { Browser, SignInRequest } from '../PlatformServices';

/** Message of AppAuth-Android's USER_CANCELED_AUTH_FLOW; never localized. */
const ANDROID_CANCELLATION_MESSAGE = 'User cancelled flow';

/** AppAuth-iOS's OIDGeneralErrorDomain. */
const IOS_ERROR_DOMAIN = 'org.openid.appauth.general';

/**
 * OIDErrorCodeUserCanceledAuthorizationFlow. The number reaches JavaScript
 * only inside a message that iOS writes in the device's language.
 */
const IOS_CANCELLATION_CODE_PATTERN = /-3\b/;

/** `error.code` is the same for a cancellation and for other failures. */
function isCancellation(error: unknown): boolean {
  if (!(error instanceof Error)) {
    return false;
  }
  return (
    error.message === ANDROID_CANCELLATION_MESSAGE ||
    (error.message.includes(IOS_ERROR_DOMAIN) &&
      IOS_CANCELLATION_CODE_PATTERN.test(error.message))
  );
}

async function signIn({
  authorizationEndpoint,
  tokenEndpoint,
  parameters,
}: SignInRequest): Promise<TokenPair | null> {
  try {
    const { accessToken, refreshToken } = await authorize({
      serviceConfiguration: { authorizationEndpoint, tokenEndpoint },
      clientId: OAUTH_CLIENT_ID,
      redirectUrl: OAUTH_REDIRECT_URI,
      additionalParameters: parameters,
      scopes: [],
      usePKCE: true,
      useNonce: false,
      // A session that shares Safari's cookies starts with a consent alert.
      iosPrefersEphemeralSession: true,
      // On Android this option also disables certificate validation, so it
      // must be false for every https tokenEndpoint.
      dangerouslyAllowInsecureHttpRequests: tokenEndpoint.startsWith('http://'),
    });
    return { accessToken, refreshToken };
  } catch (error) {
    if (isCancellation(error)) {
      return null;
    }
    throw error;
  }
}

export function createBrowser(): Browser {
  return {
    paymentReturnUri: PAYMENT_RETURN_URI,
    signIn,
    async openPaymentPage(url) {
      await Linking.openURL(url);
    },
  };
}
