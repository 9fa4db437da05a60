import type { StaffIdentity } from '@domivo/domain';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { runTransaction, type Transaction } from '../../database/connection';
import { runRetriedTransaction } from '../../database/deadlocks';
import { pipelineInsert } from '../../database/rows';
import type { HttpApp } from '../../http/app';
import type { ServerContext } from '../../ServerContext';
import { getResourceName } from './resourceName';
import { auditEntries } from './tables';
import { convertViolation } from './violations';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Set only by registerStaffChange. */
    isAudited?: true;
  }
}

export interface StaffRequest<Params, Body> {
  params: Params;
  body: Body;
  staff: StaffIdentity;
  request: FastifyRequest;
  reply: FastifyReply;
}

export interface ChangeOptions<Params, Body, Prepared> {
  summary: string;
  body?: z.ZodType<Body>;
  /** Only these values are logged. Never list a secret or a message's text. */
  auditedFields?: readonly (keyof NoInfer<Body> & string)[];
  /** Runs before the transaction: hashing, an upload, a vendor lookup. */
  prepare?(input: StaffRequest<Params, Body>): Promise<Prepared>;
}

export interface StaffChange<
  Params,
  Body,
  Prepared,
  Result,
> extends ChangeOptions<Params, Body, Prepared> {
  method: 'POST' | 'PUT' | 'DELETE';
  url: string;
  /** The audit entry's verb. Its record is `params.id`, or else `result.id`. */
  action: string;
  params?: z.ZodType<Params>;
  /** Parses `request.query`, for a route whose body is a file. */
  querystring?: z.ZodType;
  /** Without a schema, the route answers 204. */
  response?: z.ZodType;
  statusCode?: 200 | 201;
  /** Runs in the transaction that writes the audit entry. */
  apply(
    transaction: Transaction,
    input: StaffRequest<Params, Body> & { prepared: Prepared },
  ): Promise<Result>;
  /** Whether `apply` can run again after a deadlock. */
  isRetryable?: boolean;
  /** Returns further values for the audit entry. */
  getAuditDetails?(result: Result): object;
  /** Runs last in the transaction, and replaces the response. */
  readResponse?(
    transaction: Transaction,
    input: StaffRequest<Params, Body>,
  ): Promise<unknown>;
  /** Runs after the commit, as a device command must. Returns the response. */
  complete?(result: Result, input: StaffRequest<Params, Body>): unknown;
}

export function pickFields(
  source: unknown,
  fieldNames: readonly string[] = [],
): Record<string, unknown> {
  return Object.fromEntries(
    Object.entries(source ?? {}).filter(([name]) => fieldNames.includes(name)),
  );
}

function readId(source: unknown): string | undefined {
  return pickFields(source, ['id']).id?.toString();
}

/** The only way to add a staff route that is not a GET. */
export function registerStaffChange<Params, Body, Prepared, Result>(
  app: HttpApp,
  { database }: ServerContext,
  change: StaffChange<Params, Body, Prepared, Result>,
): void {
  const { method, url, action, summary, params, body, response } = change;
  const resourceName = getResourceName(url);
  const statusCode = response ? (change.statusCode ?? 200) : 204;

  const runChange = change.isRetryable ? runRetriedTransaction : runTransaction;

  async function handleChange(
    request: FastifyRequest,
    reply: FastifyReply,
  ): Promise<unknown> {
    const input: StaffRequest<Params, Body> = {
      params: request.params as Params,
      body: request.body as Body,
      staff: request.staff,
      request,
      reply,
    };
    const prepared = (await change.prepare?.(input)) as Prepared;
    const [committedResult, record] = await runChange(
      database,
      async transaction => {
        const result = await change.apply(transaction, { ...input, prepared });
        await pipelineInsert(transaction, auditEntries, {
          accountId: input.staff.id,
          resourceName,
          action,
          recordId: readId(input.params) ?? readId(result),
          details: {
            ...pickFields(input.body, change.auditedFields),
            ...change.getAuditDetails?.(result),
          },
        });
        return [
          result,
          await change.readResponse?.(transaction, input),
        ] as const;
      },
    ).catch((error: unknown) => {
      throw convertViolation(error, input.body);
    });
    const payload = change.complete
      ? await change.complete(committedResult, input)
      : committedResult;
    return reply.code(statusCode).send(response ? (record ?? payload) : null);
  }

  app.route({
    method,
    url,
    config: { access: 'staff', isAudited: true },
    schema: {
      summary,
      ...(params && { params }),
      ...(change.querystring && { querystring: change.querystring }),
      ...(body && { body }),
      response: { [statusCode]: response ?? z.null() },
    },
    handler: handleChange,
  });
}
