import { z } from 'zod';
import {
  contractNumberSchema,
  createTextField,
  idSchema,
  newPasswordSchema,
  requiredTextSchema,
  smsCodeSchema,
} from './fields';

/** The server parses `phone`, because it knows the operator's country. */
export const signInCodeRequestSchema = z.object({ phone: requiredTextSchema });

/** Identical whether or not the phone or the contract exists. */
export const codeDeliverySchema = z.object({
  resendAfterSeconds: z.int(),
  expiresInSeconds: z.int(),
});

/** Base64url SHA-256 digest of the PKCE code verifier. */
export const codeChallengeSchema = z.string().regex(/^[\w-]{43}$/);

const authorizationRequestSchema = z.object({
  codeChallenge: codeChallengeSchema,
  redirectUri: requiredTextSchema,
  /** Names the auth session in the list of signed-in devices. */
  deviceName: createTextField({ minLength: 0, maxLength: 100 }).optional(),
});

export const verifyRequestSchema = z.union([
  authorizationRequestSchema.extend({
    phone: requiredTextSchema,
    code: smsCodeSchema,
  }),
  authorizationRequestSchema.extend({
    contractNumber: contractNumberSchema,
    password: requiredTextSchema,
  }),
]);

/** `code` is the single-use OAuth authorization code. */
export const authorizationGrantSchema = z.object({ code: z.string() });

export const refreshRequestSchema = z.object({
  refreshToken: requiredTextSchema,
});

export const tokenPairSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
});

/** Asks for a code to be sent to the phone that billing holds. */
export const contractCodeRequestSchema = z.object({
  contractNumber: contractNumberSchema,
});

export const linkConfirmationSchema = contractCodeRequestSchema.extend({
  code: smsCodeSchema,
});

export const linkResultSchema = z.object({ contractId: idSchema });

export const passwordResetRequestSchema = linkConfirmationSchema.extend({
  password: newPasswordSchema,
});

/** Claims of the access token. Times are Unix seconds on the server's clock. */
export interface AccessTokenClaims {
  /** User id. */
  sub: string;
  /** Auth session id. */
  sid: string;
  iat: number;
  exp: number;
}

export type CodeDelivery = z.output<typeof codeDeliverySchema>;
export type VerifyRequest = z.output<typeof verifyRequestSchema>;
export type TokenPair = z.output<typeof tokenPairSchema>;
export type ContractCodeRequest = z.output<typeof contractCodeRequestSchema>;
export type LinkConfirmation = z.output<typeof linkConfirmationSchema>;
export type LinkResult = z.output<typeof linkResultSchema>;
export type PasswordResetRequest = z.output<typeof passwordResetRequestSchema>;
