import type {
  CodeDelivery,
  PasswordResetRequest,
  VerifyRequest,
} from '@domivo/domain';
import { postJson } from '../forms/postJson';
import {
  buildAppUrl,
  getQueryParameter,
  requireQueryParameter,
} from '../pageUrl';

export interface PasswordCredentials {
  contractNumber: string;
  password: string;
}

export type Credentials = PasswordCredentials | { phone: string; code: string };

export function requestSignInCode(phone: string): Promise<CodeDelivery> {
  return postJson('auth/code', { phone });
}

export function requestPasswordResetCode(
  contractNumber: string,
): Promise<CodeDelivery> {
  return postJson('auth/password/code', { contractNumber });
}

export function resetPassword(request: PasswordResetRequest): Promise<void> {
  return postJson('auth/password/reset', request);
}

/** Returns the URL of the authorization response (RFC 6749, section 4.1.2). */
export async function verifyCredentials(
  credentials: Credentials,
): Promise<string> {
  const request: VerifyRequest = {
    ...credentials,
    codeChallenge: requireQueryParameter('code_challenge'),
    redirectUri: requireQueryParameter('redirect_uri'),
    deviceName: getQueryParameter('device_name') ?? undefined,
  };
  const { code } = await postJson<{ code: string }>('auth/verify', request);
  return buildAppUrl(request.redirectUri, {
    code,
    state: getQueryParameter('state'),
  });
}
