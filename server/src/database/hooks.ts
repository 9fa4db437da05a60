import type { Transaction } from './connection';

/**
 * A point in a transaction at which other modules apply their own changes, so
 * that the module that owns the transaction does not import them.
 */
export interface Hook<Payload> {
  readonly name: string;
  /** Never set; it carries the payload type. */
  readonly payloadType?: Payload;
}

export interface HookHandler {
  hookName: string;
  handle(transaction: Transaction, payload: unknown): Promise<void>;
}

export type HookRunner = <Payload>(
  transaction: Transaction,
  hook: Hook<Payload>,
  payload: Payload,
) => Promise<void>;

export function defineHook<Payload>(name: string): Hook<Payload> {
  return { name };
}

export function handleHook<Payload>(
  hook: Hook<Payload>,
  handle: (transaction: Transaction, payload: Payload) => Promise<void>,
): HookHandler {
  return { hookName: hook.name, handle };
}

export function createHookRunner(handlers: HookHandler[]): HookRunner {
  return async (transaction, hook, payload) => {
    for (const handler of handlers) {
      if (handler.hookName === hook.name) {
        await handler.handle(transaction, payload);
      }
    }
  };
}
