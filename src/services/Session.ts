import {
  type AccessTokenClaims,
  type TokenPair,
  tokenPairSchema,
} from '@domivo/domain';
import type { AxiosInstance } from 'axios';
import { jwtDecode } from 'jwt-decode';
import { z } from 'zod';
import type { SecureStorage } from '../platform/SecureStorage';
import { createApiError, toApiError } from './apiError';

const STORAGE_KEY = 'session';

/** The share of an access token's lifetime after which it is refreshed. */
const REFRESH_LIFETIME_RATIO = 0.95;

const storedTokensSchema = tokenPairSchema.extend({
  /** On the device's clock, in Unix milliseconds. */
  receivedAt: z.number(),
});

type StoredTokens = z.output<typeof storedTokensSchema>;

export type SessionEndReason = 'signedOut' | 'expired';

export interface SessionListener {
  onStart(userId: string): void;
  /** `userId` is null when the app starts without a session. */
  onEnd(userId: string | null, reason: SessionEndReason): void;
}

function decodeClaims(accessToken: string): AccessTokenClaims {
  return jwtDecode<AccessTokenClaims>(accessToken);
}

/** Compares durations, so an offset of the device's clock has no effect. */
function isRefreshDue({ accessToken, receivedAt }: StoredTokens): boolean {
  const { iat, exp } = decodeClaims(accessToken);
  return Date.now() - receivedAt > (exp - iat) * 1000 * REFRESH_LIFETIME_RATIO;
}

/** Owns the tokens, which exist only here and in the secure storage. */
export class Session {
  private tokens: StoredTokens | null = null;
  private pendingRefresh: Promise<string> | null = null;

  constructor(
    private readonly httpClient: AxiosInstance,
    private readonly secureStorage: SecureStorage,
    private readonly listener: SessionListener,
  ) {}

  /**
   * Resumes the stored session, or with `shouldSignOut` revokes it. Missing or
   * unreadable tokens mean none.
   */
  async restore({
    shouldSignOut,
  }: { shouldSignOut?: boolean } = {}): Promise<void> {
    try {
      const secret = await this.secureStorage.getSecret(STORAGE_KEY);
      const tokens = storedTokensSchema.parse(JSON.parse(secret ?? 'null'));
      if (shouldSignOut) {
        this.tokens = tokens;
        await this.signOut();
      } else {
        this.activateTokens(tokens);
      }
    } catch {
      this.listener.onEnd(null, 'signedOut');
    }
  }

  async signIn(tokenPair: TokenPair): Promise<void> {
    const tokens = { ...tokenPair, receivedAt: Date.now() };
    await this.storeTokens(tokens);
    this.activateTokens(tokens);
  }

  /** Signs out on this device whether or not the server can be reached. */
  async signOut(): Promise<void> {
    const { refreshToken } = this.requireTokens();
    void Promise.allSettled([
      this.httpClient.post('/auth/sign-out', { refreshToken }),
    ]);
    await this.endSession('signedOut');
  }

  async getAccessToken(): Promise<string> {
    const tokens = this.requireTokens();
    return isRefreshDue(tokens)
      ? this.replaceAccessToken(tokens.accessToken)
      : tokens.accessToken;
  }

  /** Returns the successor of `staleToken`. Parallel calls share one refresh. */
  async replaceAccessToken(staleToken: string): Promise<string> {
    const tokens = this.requireTokens();
    if (decodeClaims(staleToken).sid !== decodeClaims(tokens.accessToken).sid) {
      // Otherwise a previous user's request would be repeated as this user.
      throw createApiError('unauthorized');
    }
    if (staleToken !== tokens.accessToken) {
      return tokens.accessToken;
    }
    if (!this.pendingRefresh) {
      const refresh = this.refreshTokens(tokens).finally(() => {
        if (this.pendingRefresh === refresh) {
          this.pendingRefresh = null;
        }
      });
      this.pendingRefresh = refresh;
    }
    return this.pendingRefresh;
  }

  private async refreshTokens(staleTokens: StoredTokens): Promise<string> {
    const tokenPair = await this.requestTokenPair(staleTokens.refreshToken);
    if (this.tokens !== staleTokens) {
      // The user signed out during the request.
      throw createApiError('unauthorized');
    }
    if (!tokenPair) {
      await this.endSession('expired');
      throw createApiError('unauthorized');
    }
    this.tokens = { ...tokenPair, receivedAt: Date.now() };
    await this.storeTokens(this.tokens);
    return tokenPair.accessToken;
  }

  /** Resolves to null when the server refuses; rejects on any other failure. */
  private async requestTokenPair(
    refreshToken: string,
  ): Promise<TokenPair | null> {
    try {
      const response = await this.httpClient.post('/auth/refresh', {
        refreshToken,
      });
      return tokenPairSchema.parse(response.data);
    } catch (error) {
      if (toApiError(error).code === 'unauthorized') {
        return null;
      }
      throw error;
    }
  }

  private activateTokens(tokens: StoredTokens): void {
    const userId = decodeClaims(tokens.accessToken).sub;
    this.tokens = tokens;
    this.listener.onStart(userId);
  }

  private storeTokens(tokens: StoredTokens): Promise<void> {
    return this.secureStorage.setSecret(STORAGE_KEY, JSON.stringify(tokens));
  }

  private async endSession(reason: SessionEndReason): Promise<void> {
    const userId = decodeClaims(this.requireTokens().accessToken).sub;
    this.tokens = null;
    this.pendingRefresh = null;
    this.listener.onEnd(userId, reason);
    await this.secureStorage.removeSecret(STORAGE_KEY);
  }

  private requireTokens(): StoredTokens {
    if (!this.tokens) {
      throw createApiError('unauthorized');
    }
    return this.tokens;
  }
}
