import {
  type ContractPermission,
  type ContractRole,
  type ContractScope,
  hasPermission,
} from '@domivo/domain';
import type { FastifyRequest } from 'fastify';
import type { HttpApp } from '../../http/app';
import { createNotFoundProblem, ProblemError } from '../../http/problems';
import { appendRouteHook } from '../../http/routeConfig';
import type { ServerContext } from '../../ServerContext';
import { createAccessTokenVerifier, type Principal } from '../sessions/tokens';
import { prepareAccessQueries } from './queries';

export interface ContractAccess {
  contractId: string;
  role: ContractRole;
}

declare module 'fastify' {
  interface FastifyRequest {
    /** Set unless the route's access rule is `public`. */
    principal: Principal;
    /** Set when the route's access rule names a permission. */
    contractAccess: ContractAccess;
  }
}

const BEARER_PREFIX = /^bearer /i;

function createUnauthorizedProblem(): ProblemError {
  return new ProblemError(
    'unauthorized',
    'the access token is missing, invalid, expired or revoked',
  );
}

export function assertPermission(
  role: ContractRole,
  permission: ContractPermission,
): void {
  if (!hasPermission(role, permission)) {
    throw new ProblemError(
      'forbidden',
      `role=${role} lacks permission=${permission}`,
    );
  }
}

/** Applies each later route's access rule, and throws for a route without one. */
export function enforceAccessRules(
  app: HttpApp,
  { database, config }: ServerContext,
): void {
  const verifyAccessToken = createAccessTokenVerifier(config.SECRET_KEY);
  const queries = prepareAccessQueries(database);

  async function authenticateRequest(request: FastifyRequest): Promise<void> {
    const { authorization = '' } = request.headers;
    const principal =
      BEARER_PREFIX.test(authorization) &&
      verifyAccessToken(authorization.replace(BEARER_PREFIX, ''));
    if (!principal) {
      throw createUnauthorizedProblem();
    }
    request.principal = principal;
  }

  async function checkSession({ principal }: FastifyRequest): Promise<void> {
    if (!(await queries.isSessionLive(principal.sessionId))) {
      throw createUnauthorizedProblem();
    }
  }

  async function authorizeContractAccess(
    request: FastifyRequest,
    { contractId }: ContractScope,
    permission: ContractPermission,
  ): Promise<void> {
    const session = await queries.findSessionLink(
      request.principal.sessionId,
      contractId,
    );
    if (!session) {
      throw createUnauthorizedProblem();
    }
    if (!session.contractId || !session.role) {
      throw createNotFoundProblem('contract', contractId ?? 'default');
    }
    assertPermission(session.role, permission);
    request.contractAccess = {
      contractId: session.contractId,
      role: session.role,
    };
  }

  app.decorateRequest('principal');
  app.decorateRequest('contractAccess');
  app.addHook('onRoute', route => {
    const access = route.config?.access;
    if (!access) {
      throw new Error(
        `route method=${route.method} url=${route.url} has no config.access`,
      );
    }
    if (access === 'public') {
      return;
    }
    appendRouteHook(route, 'onRequest', authenticateRequest);
    if (access === 'user') {
      appendRouteHook(route, 'onRequest', checkSession);
      return;
    }
    const scopeSource = route.schema?.body ? 'body' : 'query';
    appendRouteHook(route, 'preHandler', async request =>
      authorizeContractAccess(
        request,
        request[scopeSource] as ContractScope,
        access.permission,
      ),
    );
  });
}
