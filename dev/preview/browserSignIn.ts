import { OAUTH_CLIENT_ID, type TokenPair } from '@domivo/domain';
import type { SignInRequest } from '../../src/platform/PlatformServices';
import { CALLBACK_URI, openBrowserSheet } from './browserSheet';

function encodeBase64Url(bytes: Uint8Array): string {
  return btoa(String.fromCharCode(...bytes))
    .replaceAll('+', '-')
    .replaceAll('/', '_')
    .replaceAll('=', '');
}

function createRandomToken(): string {
  return encodeBase64Url(crypto.getRandomValues(new Uint8Array(32)));
}

async function createCodeChallenge(codeVerifier: string): Promise<string> {
  const digest = await crypto.subtle.digest(
    'SHA-256',
    new TextEncoder().encode(codeVerifier),
  );
  return encodeBase64Url(new Uint8Array(digest));
}

/** Runs the OAuth code flow with PKCE in the browser sheet. */
export async function signIn(
  request: SignInRequest,
): Promise<TokenPair | null> {
  const client = { client_id: OAUTH_CLIENT_ID, redirect_uri: CALLBACK_URI };
  const codeVerifier = createRandomToken();
  const state = createRandomToken();
  const query = new URLSearchParams({
    ...client,
    ...request.parameters,
    response_type: 'code',
    code_challenge: await createCodeChallenge(codeVerifier),
    code_challenge_method: 'S256',
    state,
  });

  const callbackQuery = await openBrowserSheet(
    `${request.authorizationEndpoint}?${query}`,
    'Login page',
  );
  if (!callbackQuery) {
    return null;
  }
  const code = callbackQuery.get('code');
  if (!code || callbackQuery.get('state') !== state) {
    throw new Error('authorization response lacks code or has another state');
  }

  const response = await fetch(request.tokenEndpoint, {
    method: 'POST',
    body: new URLSearchParams({
      ...client,
      grant_type: 'authorization_code',
      code,
      code_verifier: codeVerifier,
    }),
  });
  if (!response.ok) {
    throw new Error(`token endpoint returned status=${response.status}`);
  }
  const tokens = await response.json();
  return {
    accessToken: tokens.access_token,
    refreshToken: tokens.refresh_token,
  };
}
