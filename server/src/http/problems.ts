import { STATUS_CODES } from 'node:http';
import {
  type FieldError,
  isInputErrorCode,
  type Problem,
  PROBLEM_STATUSES,
  type ProblemCode,
} from '@domivo/domain';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import type { z } from 'zod';

type ProblemExtensions = Pick<
  Problem,
  'errors' | 'retryAfterSeconds' | 'storeUrls'
>;

/** An expected refusal. `detail` is sent to the client and is not logged. */
export class ProblemError extends Error {
  constructor(
    readonly problemCode: ProblemCode,
    detail: string,
    readonly extensions: ProblemExtensions = {},
  ) {
    super(detail);
  }
}

export function createFieldProblem(errors: FieldError[]): ProblemError {
  const detail = errors.map(({ field, code }) => `${field}: ${code}`);
  return new ProblemError('validation_failed', detail.join('; '), { errors });
}

export function createNotFoundProblem(
  entityName: string,
  id: string,
): ProblemError {
  return new ProblemError('not_found', `${entityName} id=${id} was not found`);
}

/** Another user's object is reported like a missing one. */
export function requireFound<Entity>(
  entity: Entity | undefined,
  entityName: string,
  id: string,
): Entity {
  if (entity === undefined) {
    throw createNotFoundProblem(entityName, id);
  }
  return entity;
}

/** Replaces each union issue with the issues of its closest alternative. */
function flattenIssues(issues: z.core.$ZodIssue[]): z.core.$ZodIssue[] {
  return issues.flatMap(issue => {
    if (issue.code !== 'invalid_union') {
      return issue;
    }
    const countTypeIssues = (alternative: z.core.$ZodIssue[]): number =>
      alternative.filter(({ code }) => code === 'invalid_type').length;
    const [closestIssues] = issue.errors.toSorted(
      (left, right) => countTypeIssues(left) - countTypeIssues(right),
    );
    return closestIssues
      ? flattenIssues(closestIssues).map(nestedIssue => ({
          ...nestedIssue,
          path: [...issue.path, ...nestedIssue.path],
        }))
      : issue;
  });
}

export function createValidationProblem(error: z.ZodError): ProblemError {
  const issues = flattenIssues(error.issues).map(({ path, message }) => ({
    field: path.join('.'),
    message,
  }));
  return new ProblemError(
    'validation_failed',
    issues.map(({ field, message }) => `${field}: ${message}`).join('; '),
    {
      errors: issues.map(({ field, message }) => ({
        field,
        code: isInputErrorCode(message) ? message : 'invalid_value',
      })),
    },
  );
}

const CLIENT_ERROR_CODES: Record<number, ProblemCode | undefined> = {
  403: 'forbidden',
  404: 'not_found',
  413: 'payload_too_large',
  415: 'unsupported_media_type',
};

function convertError(
  error: FastifyError,
  request: FastifyRequest,
): ProblemError {
  if (error.statusCode && error.statusCode < 500) {
    const code = CLIENT_ERROR_CODES[error.statusCode] ?? 'malformed_request';
    return new ProblemError(code, error.message);
  }
  request.log.error({ err: error }, 'request failed');
  return new ProblemError('internal_error', `requestId=${request.id} failed`);
}

export function sendProblem(
  error: FastifyError | ProblemError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { problemCode, message, extensions } =
    error instanceof ProblemError ? error : convertError(error, request);
  const status = PROBLEM_STATUSES[problemCode];
  const problem: Problem = {
    title: STATUS_CODES[status] ?? '',
    status,
    code: problemCode,
    detail: message,
    ...extensions,
  };
  if (extensions.retryAfterSeconds) {
    reply.header('retry-after', extensions.retryAfterSeconds);
  }
  if (status === 401) {
    reply.header('www-authenticate', 'Bearer');
  }
  reply
    .code(status)
    .type('application/problem+json')
    .send(JSON.stringify(problem));
}
