import { OAUTH_CLIENT_ID, OAUTH_REDIRECT_URI } from '@domivo/domain';
import * as oauth from 'openid-client';
import { expect, test } from 'vitest';
import { createApiClient } from '../../../../dev/testing/apiClient';
import {
  exchangeCode,
  verifyCredentials,
} from '../../../../dev/testing/signIn';
import { startTestBackend } from '../../../../dev/testing/testBackend';

const backend = await startTestBackend();

const client = new oauth.Configuration(
  {
    issuer: backend.apiUrl,
    authorization_endpoint: `${backend.apiUrl}/auth/authorize`,
    token_endpoint: `${backend.apiUrl}/auth/token`,
  },
  OAUTH_CLIENT_ID,
);
oauth.allowInsecureRequests(client);

const pkceCodeVerifier = oauth.randomPKCECodeVerifier();
const AUTHORIZATION_PARAMETERS = {
  redirect_uri: OAUTH_REDIRECT_URI,
  code_challenge: await oauth.calculatePKCECodeChallenge(pkceCodeVerifier),
  code_challenge_method: 'S256',
  state: oauth.randomState(),
};

async function createGrant(overrides) {
  const { contractNumber, password } = await backend.createSubscriber({
    balance: -350,
  });
  return (
    await verifyCredentials(backend, { contractNumber, password, ...overrides })
  ).body;
}

test('a standard OAuth client signs in and refreshes', async () => {
  const loginPage = await fetch(
    oauth.buildAuthorizationUrl(client, AUTHORIZATION_PARAMETERS),
  );
  expect(loginPage.status).toBe(200);
  expect(loginPage.headers.get('content-security-policy')).toContain(
    "frame-ancestors 'self'",
  );

  const { state, code_challenge: codeChallenge } = AUTHORIZATION_PARAMETERS;
  const { code } = await createGrant({ codeChallenge });
  const tokens = await oauth.authorizationCodeGrant(
    client,
    new URL(`${OAUTH_REDIRECT_URI}?${new URLSearchParams({ code, state })}`),
    { pkceCodeVerifier, expectedState: state },
  );
  expect(tokens.expires_in).toBe(900);

  const refreshedTokens = await oauth.refreshTokenGrant(
    client,
    tokens.refresh_token,
  );
  const home = await createApiClient(
    backend.apiUrl,
    refreshedTokens.access_token,
  ).get('/home');
  expect(home.body.contract.balance).toBe(-350);
});

test.each([
  { redirect_uri: 'https://other.example/callback' },
  { redirect_uri: `${OAUTH_REDIRECT_URI}/other` },
  { code_challenge_method: 'plain' },
  { code_challenge: '' },
])('the login page is not served for %j', async overrides => {
  const url = oauth.buildAuthorizationUrl(client, {
    ...AUTHORIZATION_PARAMETERS,
    ...overrides,
  });
  const response = await fetch(url, { redirect: 'manual' });
  expect(response.status).toBe(400);
  expect(await response.text()).not.toContain('login.js');
});

test('no code is issued for a redirect URI outside the allow-list', async () => {
  expect(
    await createGrant({ redirectUri: 'https://other.example' }),
  ).toMatchObject({ code: 'invalid_redirect_uri' });
});

test.each([
  [{ code_verifier: 'another-verifier' }, 'invalid_grant'],
  [{ redirect_uri: 'https://other.example' }, 'invalid_grant'],
  [{ code: 'unknown' }, 'invalid_grant'],
  [{ code_verifier: undefined }, 'invalid_request'],
  [{ grant_type: 'password' }, 'invalid_request'],
])('the exchange with %j fails with %s', async (overrides, error) => {
  const response = await exchangeCode(backend, {
    ...(await createGrant()),
    ...overrides,
  });
  expect(response).toMatchObject({ status: 400, body: { error } });
});

test('an expired code is refused', async () => {
  const grant = await createGrant();
  await backend.runSql(
    `update authorization_codes set expires_at = now() - interval '1 second'`,
  );
  expect((await exchangeCode(backend, grant)).status).toBe(400);
});

test('a second exchange fails and revokes the first session', async () => {
  const grant = await createGrant();
  const { body: tokens } = await exchangeCode(backend, grant);
  expect((await exchangeCode(backend, grant)).status).toBe(400);
  expect(
    (await createApiClient(backend.apiUrl, tokens.access_token).get('/home'))
      .status,
  ).toBe(401);
});
