import { randomUUID } from 'node:crypto';
import { OAUTH_REDIRECT_URI, PAYMENT_RETURN_URI } from '@domivo/domain';
import { expect, test } from 'vitest';
import { STAFF_TEST_PASSWORD } from '../../dev/seed/staff';
import { UNKNOWN_ID } from '../../dev/testing/fuzzing/fieldValues';
import { listRequestVariants } from '../../dev/testing/fuzzing/requestVariants';
import { startTestBackend } from '../../dev/testing/testBackend';

const backend = await startTestBackend();

const accessCases = Object.assign(
  {},
  ...Object.values(
    import.meta.glob('../../dev/testing/*/*.cases.ts', { eager: true }),
  ).map(module => module.accessCases ?? module.staffAccessCases),
);

const PKCE_VALUE = 'a'.repeat(43);

/** Public operations have no access case. One that is absent here starts empty. */
const PUBLIC_FIELDS = {
  'GET /auth/authorize': () => ({
    response_type: 'code',
    redirect_uri: OAUTH_REDIRECT_URI,
    code_challenge: PKCE_VALUE,
    code_challenge_method: 'S256',
  }),
  'GET /payments/return': () => ({
    returnUri: PAYMENT_RETURN_URI,
    paymentId: UNKNOWN_ID,
  }),
  'POST /auth/code': ({ phone }) => ({ phone }),
  'POST /auth/password/code': ({ contractNumber }) => ({ contractNumber }),
  'POST /auth/password/reset': ({ contractNumber, password }) => ({
    contractNumber,
    password,
    code: '123456',
  }),
  'POST /auth/token': () => ({
    grant_type: 'authorization_code',
    code: 'unknown',
    code_verifier: PKCE_VALUE,
    redirect_uri: OAUTH_REDIRECT_URI,
  }),
  'POST /auth/verify': ({ contractNumber, password }) => ({
    contractNumber,
    password,
    codeChallenge: PKCE_VALUE,
    redirectUri: OAUTH_REDIRECT_URI,
  }),
  'POST /staff/session': () => ({
    username: 'unknown',
    password: STAFF_TEST_PASSWORD,
  }),
};

/** After an accepted write, these can mean that it has consumed the fixture. */
const STALE_FIXTURE_STATUSES = [404, 409, 429];

const { paths } = (await backend.api.get('/openapi.json')).body;
const operations = Object.entries(paths).flatMap(([pathTemplate, methods]) =>
  Object.entries(methods).map(([method, operation]) => [
    `${method.toUpperCase()} ${pathTemplate}`,
    operation,
  ]),
);

async function createUsers() {
  return {
    owner: await backend.createSubscriber(),
    admin: await backend.createStaff('admin'),
  };
}

// Users are costly, so they are replaced only when a fixture needs new ones.
let users = await createUsers();

async function createUserHeaders(owner, permittedRoles) {
  const { accessToken } = permittedRoles.includes('owner')
    ? owner
    : await backend.createHouseholdUser(owner, permittedRoles[0]);
  return { authorization: `Bearer ${accessToken}` };
}

async function prepareRequest(name, { security }) {
  const { owner, admin } = users;
  const [method, pathTemplate] = name.split(' ');
  if (security.length === 0) {
    const path = pathTemplate.replaceAll(/{\w+}/g, UNKNOWN_ID);
    const fields = PUBLIC_FIELDS[name]?.(owner) ?? {};
    return method === 'GET'
      ? { method, path: `${path}?${new URLSearchParams(fields)}` }
      : { method, path, body: fields };
  }
  const request = await accessCases[name].prepareRequest(owner, backend);
  const credentials = security[0].staffSession
    ? admin.headers
    : await createUserHeaders(owner, accessCases[name].permittedRoles);
  return {
    method,
    ...request,
    headers: { ...request.headers, ...credentials },
  };
}

async function prepareWithNewUsers(name, operation) {
  users = await createUsers();
  return prepareRequest(name, operation);
}

function prepareWithAnyUsers(name, operation) {
  return prepareRequest(name, operation).catch(() =>
    prepareWithNewUsers(name, operation),
  );
}

/** Injection costs a fraction of a connection, and a refusal cannot reset it. */
async function sendRequest({ method, path, headers, body }) {
  const isRaw = body instanceof Blob || body instanceof FormData;
  const content = isRaw ? new Response(body) : undefined;
  const { statusCode } = await backend.app.inject({
    method,
    url: path,
    headers: {
      'idempotency-key': randomUUID(),
      ...Object.fromEntries(content?.headers ?? []),
      ...headers,
    },
    body: content ? Buffer.from(await content.arrayBuffer()) : body,
  });
  return statusCode;
}

test.each(operations)('%s never answers 5xx', async (name, operation) => {
  const isAuthenticated = operation.security.length > 0;
  const listRequests = request => [
    ...listRequestVariants(
      name.split(' ')[1],
      operation,
      request,
      backend.fakes.door.url,
    ),
    request,
  ];
  let requests = listRequests(await prepareWithAnyUsers(name, operation));
  const failures = [];
  let hasWritten = false;
  let status;
  const isFixtureStale = index =>
    status === 401 ||
    (index === requests.length - 1
      ? status >= 400
      : hasWritten && STALE_FIXTURE_STATUSES.includes(status));
  for (const index of requests.keys()) {
    status = await sendRequest(requests[index]);
    for (const prepare of [prepareWithAnyUsers, prepareWithNewUsers]) {
      if (isAuthenticated && isFixtureStale(index)) {
        requests = listRequests(await prepare(name, operation));
        status = await sendRequest(requests[index]);
      }
    }
    const { method, path, body } = requests[index];
    hasWritten ||= method !== 'GET' && status < 300;
    if (status >= 500) {
      const bodyText =
        body instanceof Blob ? await body.text() : JSON.stringify(body);
      const logLine = backend.logLines.findLast(line => line.includes('"err"'));
      failures.push(
        [status, path, bodyText, logLine]
          .map(part => `${part}`.slice(0, 400))
          .join(' '),
      );
    }
  }
  expect(failures).toEqual([]);
  if (isAuthenticated) {
    expect(status, 'status of the valid request').toBeLessThan(300);
  }
});
