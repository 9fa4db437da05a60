import { hash } from 'node:crypto';
import { OAUTH_REDIRECT_URI } from '@domivo/domain';
import { expect } from 'vitest';
import { type ApiClient, type ApiResponse, createApiClient } from './apiClient';
import type { TestBackend } from './testBackend';

const CODE_VERIFIER = 'test-code-verifier-of-at-least-43-characters';

/** Calls POST /auth/verify as the hosted login page does. */
export function verifyCredentials(
  { api }: TestBackend,
  credentials: object,
): Promise<ApiResponse> {
  return api.post('/auth/verify', {
    codeChallenge: hash('sha256', CODE_VERIFIER, 'base64url'),
    redirectUri: OAUTH_REDIRECT_URI,
    ...credentials,
  });
}

/** `parameters` holds the `code` from verifyCredentials, and any overrides. */
export function exchangeCode(
  { api }: TestBackend,
  parameters: object,
): Promise<ApiResponse> {
  return api.post('/auth/token', {
    grant_type: 'authorization_code',
    code_verifier: CODE_VERIFIER,
    redirect_uri: OAUTH_REDIRECT_URI,
    ...parameters,
  });
}

export async function signIn(
  backend: TestBackend,
  credentials: object,
): Promise<ApiClient> {
  const verification = await verifyCredentials(backend, credentials);
  expect(verification.status).toBe(200);
  const { body } = await exchangeCode(backend, verification.body as object);
  return createApiClient(
    backend.apiUrl,
    (body as { access_token: string }).access_token,
  );
}

export function getWrongCode(code: string): string {
  return code === '000000' ? '000001' : '000000';
}
