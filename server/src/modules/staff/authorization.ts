import {
  hasStaffPermission,
  STAFF_CSRF_HEADER,
  type StaffIdentity,
} from '@domivo/domain';
import type { FastifyRequest, RouteOptions } from 'fastify';
import { ProblemError } from '../../http/problems';
import { appendRouteHook } from '../../http/routeConfig';
import { getResourceName } from './resourceName';
import { readSessionToken, type StaffIdentityLookup } from './sessions';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set when the route's access rule is `staff`. */
    staff: StaffIdentity;
  }
}

/** Applies the `staff` rule, and throws for a change that would not be audited. */
export function protectStaffRoute(
  route: RouteOptions,
  findStaffIdentity: StaffIdentityLookup,
): void {
  const { method, url } = route;
  const resourceName = getResourceName(url);
  const operation = method === 'GET' || method === 'HEAD' ? 'read' : 'write';
  if (operation === 'write' && !route.config?.isAudited) {
    throw new Error(
      `staff route method=${method} url=${url} must use registerStaffChange`,
    );
  }
  appendRouteHook(route, 'onRequest', async (request: FastifyRequest) => {
    const staff = await findStaffIdentity(readSessionToken(request));
    if (!staff) {
      throw new ProblemError(
        'unauthorized',
        'the staff session cookie is missing, expired or revoked',
      );
    }
    if (operation === 'write' && !request.headers[STAFF_CSRF_HEADER]) {
      throw new ProblemError(
        'forbidden',
        `header=${STAFF_CSRF_HEADER} is missing`,
      );
    }
    if (!hasStaffPermission(staff.role, resourceName, operation)) {
      throw new ProblemError(
        'forbidden',
        `role=${staff.role} lacks operation=${operation} on resource=${resourceName}`,
      );
    }
    request.staff = staff;
  });
}
