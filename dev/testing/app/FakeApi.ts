import { PROBLEM_STATUSES, type ProblemCode } from '@domivo/domain';
import { AxiosError, type InternalAxiosRequestConfig } from 'axios';
import { createBilling, createContract, USER_ID } from './fixtures';

const TOKEN_LIFETIME_SECONDS = 900;

type Request = InternalAxiosRequestConfig;
type Handler = (request: Request, userId: string) => unknown;
type Claims = { sub: string; sid: string; exp: number };

/** Thrown by a handler to answer with a problem document. */
export class ProblemResponse {
  constructor(
    readonly code: ProblemCode,
    readonly extensions = {},
  ) {}
}

export function failWithNetworkError(): never {
  throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
}

export function failWithTimeout(request: Request) {
  return new Promise((_resolve, reject) => {
    setTimeout(
      () => reject(new AxiosError('timeout', AxiosError.ECONNABORTED)),
      request.timeout,
    );
  });
}

/** An in-memory server, which the app reaches as its axios adapter. */
export class FakeApi {
  requests: Request[] = [];
  contracts = [createContract()];
  billing: object | null = createBilling();
  inbox = { unreadCount: 0, lastSequence: 0 };
  offers: object[] = [];
  /** The server's time minus the device's. */
  clockOffsetMs = 0;

  private tokenCount = 0;
  private accessTokens = new Map<string, Claims>();
  private refreshTokens = new Map<string, Claims>();

  /** By "METHOD /path". Tests add and replace entries. */
  routes: Record<string, Handler> = {
    'GET /home': ({ params }, userId) =>
      this.getHome(params?.contractId, userId),
    'POST /auth/refresh': ({ data }) =>
      this.rotateTokens(JSON.parse(data).refreshToken),
    'POST /auth/sign-out': () => '',
    'GET /help': () => ({
      contacts: [],
      faqEntries: [],
      privacyPolicy: { text: { en: '', ru: '' } },
    }),
  };

  issueTokens(sub = USER_ID, sid = `session-${this.tokenCount}`) {
    this.tokenCount += 1;
    const iat = Math.floor(this.getTime() / 1000);
    const claims = { sub, sid, iat, exp: iat + TOKEN_LIFETIME_SECONDS };
    const accessToken = `header.${btoa(JSON.stringify(claims))}.signature-${this.tokenCount}`;
    const refreshToken = `refresh-${this.tokenCount}`;
    this.accessTokens.set(accessToken, claims);
    this.refreshTokens.set(refreshToken, claims);
    return { accessToken, refreshToken };
  }

  revokeAccessTokens() {
    this.accessTokens.clear();
  }

  revokeSessions() {
    this.accessTokens.clear();
    this.refreshTokens.clear();
  }

  listRequests(route: string) {
    return this.requests.filter(request => getRoute(request) === route);
  }

  handleRequest = async (config: Request) => {
    this.requests.push(config);
    const response = { config, headers: {}, status: 200, statusText: '' };
    try {
      const userId = /^\/(auth\/|help$)/.test(config.url!)
        ? ''
        : this.authenticateRequest(config);
      const handler = this.routes[getRoute(config)];
      if (!handler) {
        throw new ProblemResponse('not_found');
      }
      return { ...response, data: await handler(config, userId) };
    } catch (error) {
      if (!(error instanceof ProblemResponse)) {
        throw error;
      }
      const { code, extensions } = error;
      const status = PROBLEM_STATUSES[code];
      const data = { title: code, detail: code, code, status, ...extensions };
      throw new AxiosError(code, undefined, config, null, {
        ...response,
        status,
        data,
      });
    }
  };

  private getTime() {
    return Date.now() + this.clockOffsetMs;
  }

  private authenticateRequest({ headers }: Request) {
    const claims = this.accessTokens.get(
      String(headers.Authorization).replace('Bearer ', ''),
    );
    if (!claims || claims.exp * 1000 <= this.getTime()) {
      throw new ProblemResponse('unauthorized');
    }
    return claims.sub;
  }

  private rotateTokens(refreshToken: string) {
    const claims = this.refreshTokens.get(refreshToken);
    if (!claims) {
      throw new ProblemResponse('unauthorized');
    }
    this.refreshTokens.delete(refreshToken);
    return this.issueTokens(claims.sub, claims.sid);
  }

  private getHome(contractId: string | undefined, userId: string) {
    const contract =
      this.contracts.find(({ id }) => !contractId || id === contractId) ?? null;
    if (contractId && !contract) {
      throw new ProblemResponse('not_found');
    }
    return {
      user: { id: userId, phone: '+79001234567', signInMethod: 'phone' },
      contract,
      contracts: this.contracts,
      billing: contract && this.billing,
      inbox: this.inbox,
      offers: this.offers,
      serverTime: new Date(this.getTime()).toISOString(),
    };
  }
}

export function getRoute({ method, url }: Request) {
  return `${method!.toUpperCase()} ${url}`;
}
