import { CONTRACT_ROLES } from '@domivo/domain';
import { expect, test } from 'vitest';
import { startTestBackend } from '../../dev/testing/testBackend';
import { createHttpApp } from './http/app';
import { enforceAccessRules } from './modules/access/enforcement';

const backend = await startTestBackend();

const accessCases = Object.assign(
  {},
  ...Object.values(
    import.meta.glob('../../dev/testing/accessCases/*.cases.ts', {
      eager: true,
      import: 'accessCases',
    }),
  ),
);

const PUBLIC_OPERATIONS = [
  'GET /auth/authorize',
  'GET /channel-logos/{id}',
  'GET /files/{directory}/{name}',
  'GET /health',
  'GET /help',
  'GET /media/authorize',
  'GET /media/streams/{streamName}/{fileName}',
  'GET /payments/return',
  'POST /auth/code',
  'POST /auth/password/code',
  'POST /auth/password/reset',
  'POST /auth/refresh',
  'POST /auth/sign-out',
  'POST /auth/token',
  'POST /auth/verify',
  'POST /media/authorize',
  'POST /payments/webhook',
  'POST /plate-events/{token}',
  'POST /plate-events/{token}/NotificationInfo/{messageName}',
  'POST /staff/session',
];

async function listOperations(isPublic) {
  const { paths } = (await backend.api.get('/openapi.json')).body;
  return Object.entries(paths)
    .flatMap(([path, operations]) =>
      Object.entries(operations)
        .filter(([, { security }]) => (security.length === 0) === isPublic)
        .filter(([, { security }]) => !security[0]?.staffSession)
        .map(([method]) => `${method.toUpperCase()} ${path}`),
    )
    .sort();
}

test('only the listed operations are public', async () => {
  expect(await listOperations(true)).toEqual(PUBLIC_OPERATIONS);
});

test('every subscriber operation has an access case', async () => {
  expect(Object.keys(accessCases).sort()).toEqual(await listOperations(false));
});

test('a route without an access rule stops start-up', async () => {
  const app = await createHttpApp(backend.context);
  enforceAccessRules(app, backend.context);
  expect(() => app.get('/unguarded', () => 'data')).toThrow(
    'url=/unguarded has no config.access',
  );
});

test.each(Object.entries(accessCases))('%s', async (operation, accessCase) => {
  const { permittedRoles, isUserScoped, refusalStatus } = accessCase;
  const owner = await backend.createSubscriber({ historyMonthCount: 2 });
  const request = {
    method: operation.split(' ')[0],
    ...(await accessCase.prepareRequest(owner, backend)),
  };
  const sendAs = async role =>
    (role === 'owner'
      ? owner
      : await backend.createHouseholdUser(owner, role)
    ).api.send(request);

  expect((await backend.api.send(request)).status).toBe(401);

  const otherSubscriber = await backend.createSubscriber();
  const foreignResponse = await otherSubscriber.api.send(request);
  if (isUserScoped) {
    expect(foreignResponse.status).toBeLessThan(300);
    for (const key of ['contractId', 'contractNumber', 'userId', 'phone']) {
      expect(JSON.stringify(foreignResponse.body)).not.toContain(owner[key]);
    }
  } else {
    expect(foreignResponse.status).toBe(refusalStatus ?? 404);
  }

  for (const role of CONTRACT_ROLES.filter(
    name => !permittedRoles.includes(name),
  )) {
    expect((await sendAs(role)).status, role).toBeOneOf(
      refusalStatus ? [refusalStatus] : [403, 404],
    );
  }
  for (const role of permittedRoles) {
    expect((await sendAs(role)).status, role).toBeLessThan(300);
  }

  await backend.api.post('/auth/sign-out', {
    refreshToken: owner.refreshToken,
  });
  expect((await sendAs('owner')).status).toBe(401);
});

test.each(['/home', '/requests', '/notifications', '/cameras'])(
  'concurrent GET %s requests each get their own rows',
  async path => {
    const owners = [];
    const readBody = async ({ api }) => (await api.get(path)).body;
    for (let index = 0; index < 3; index++) {
      const owner = await backend.createSubscriber();
      await accessCases['GET /notifications'].prepareRequest(owner, backend);
      await owner.api.post('/tickets', {
        topic: 'internet',
        text: 'The router is offline',
        replyChannel: 'chat',
      });
      await owner.api.post('/cameras', {
        serial: owner.cameraSerial,
        name: 'Hall',
      });
      owners.push(owner);
    }
    const listOwnerIndexes = json =>
      owners.flatMap(({ contractId }, index) =>
        json.includes(contractId) ? index : [],
      );
    const readers = Array(10).fill(owners).flat();
    const bodies = await Promise.all(readers.map(readBody));
    expect(bodies.map(body => listOwnerIndexes(JSON.stringify(body)))).toEqual(
      readers.map(reader => [owners.indexOf(reader)]),
    );
  },
);
