import type { ContractPermission } from '@domivo/domain';
import type { RouteOptions } from 'fastify';

/**
 * `public`: no token. `user`: a live auth session. `{ permission }`: also a
 * role with that permission in the contract that `contractId` selects.
 * `staff`: a staff session whose role has the path's resource in STAFF_RESOURCES.
 */
export type AccessRule =
  'public' | 'user' | 'staff' | { permission: ContractPermission };

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Required on every route. */
    access?: AccessRule;
    /** Replays the first result for a repeated Idempotency-Key. */
    isIdempotent?: boolean;
  }
}

type RouteHookName = 'onRequest' | 'preValidation' | 'preHandler' | 'onSend';

/** Adds `hook` after the hooks that `route` already has. */
export function appendRouteHook<Name extends RouteHookName>(
  route: RouteOptions,
  hookName: Name,
  hook: NonNullable<RouteOptions[Name]>,
): void {
  route[hookName] = [route[hookName] ?? [], hook].flat() as RouteOptions[Name];
}
