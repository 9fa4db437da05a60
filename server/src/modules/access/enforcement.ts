import {
  type ContractPermission,
  type ContractRole,
  type ContractScope,
  hasPermission,
} from '@domivo/domain';
import type { FastifyRequest } from 'fastify';
import type { HttpApp } from '../../http/app';
import {
  createFieldProblem,
  ProblemError,
  requireFound,
} from '../../http/problems';
import { appendRouteHook } from '../../http/routeConfig';
import type { ServerContext } from '../../ServerContext';
import { createAccessTokenVerifier, type Principal } from '../sessions/tokens';
import { protectStaffRoute } from '../staff/authorization';
import { prepareStaffIdentityLookup } from '../staff/sessions';
import { type ContractAccess, prepareAccessQueries } from './queries';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set unless the route's access rule is `public` or `staff`. */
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

/** Reads `contractId` from the query or the body, before their validation. */
function readContractId({ query, body }: FastifyRequest): string | undefined {
  const queryValue: unknown = (query as ContractScope).contractId || undefined;
  const value = (body as ContractScope | null)?.contractId ?? queryValue;
  if (value === undefined) {
    return undefined;
  }
  if (typeof value !== 'string' || value !== (queryValue ?? value) || !value) {
    throw createFieldProblem([{ field: 'contractId', code: 'invalid_value' }]);
  }
  return value.toLowerCase();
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
export function enforceAccessRules(app: HttpApp, context: ServerContext): void {
  const { database, config } = context;
  const verifyAccessToken = createAccessTokenVerifier(config.SECRET_KEY);
  const queries = prepareAccessQueries(database);
  const findStaffIdentity = prepareStaffIdentityLookup(context);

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
    permission: ContractPermission,
  ): Promise<void> {
    const contractId = readContractId(request);
    const links = await queries.listSessionLinks(request.principal.sessionId);
    if (!links) {
      throw createUnauthorizedProblem();
    }
    const link = contractId
      ? links.find(candidate => candidate.contractId === contractId)
      : links[0];
    request.contractAccess = requireFound(
      link,
      'contract',
      contractId ?? 'default',
    );
    assertPermission(request.contractAccess.role, permission);
  }

  app.decorateRequest('principal');
  app.decorateRequest('contractAccess');
  app.decorateRequest('staff');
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
    if (access === 'staff') {
      protectStaffRoute(route, findStaffIdentity);
      return;
    }
    appendRouteHook(route, 'onRequest', authenticateRequest);
    if (access === 'user') {
      appendRouteHook(route, 'onRequest', checkSession);
      return;
    }
    appendRouteHook(route, 'preValidation', async request =>
      authorizeContractAccess(request, access.permission),
    );
  });
}
