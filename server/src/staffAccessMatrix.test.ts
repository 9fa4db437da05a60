import { isComplexRole, STAFF_COOKIE_NAME, STAFF_ROLES } from '@domivo/domain';
import { expect, test } from 'vitest';
import { startTestBackend } from '../../dev/testing/testBackend';

const backend = await startTestBackend();

const accessCases = Object.assign(
  {},
  ...Object.values(
    import.meta.glob('../../dev/testing/staffAccessCases/*.cases.ts', {
      eager: true,
      import: 'staffAccessCases',
    }),
  ),
);

test('every staff operation has an access case', async () => {
  const { paths } = (await backend.api.get('/openapi.json')).body;
  const staffOperations = Object.entries(paths).flatMap(([path, operations]) =>
    Object.entries(operations)
      .filter(([, { security }]) => security[0]?.staffSession)
      .map(([method]) => `${method.toUpperCase()} ${path}`),
  );
  expect(Object.keys(accessCases).sort()).toEqual(staffOperations.sort());
});

async function expectCredentialChecks(owner, request) {
  const getStatus = async headers =>
    (
      await backend.api.send({
        ...request,
        headers: { ...request.headers, ...headers },
      })
    ).status;
  expect(await getStatus({})).toBe(401);
  expect(
    await getStatus({
      authorization: `Bearer ${owner.accessToken}`,
      cookie: `${STAFF_COOKIE_NAME}=${owner.accessToken}`,
    }),
  ).toBe(401);
  if (request.method !== 'GET') {
    const { cookie } = (await backend.createStaff('admin')).headers;
    expect(await getStatus({ cookie }), 'no CSRF header').toBe(403);
  }
}

async function expectComplexScope(role, request) {
  const foreignStaff = await backend.createStaff(role);
  const { status, body } = await foreignStaff.api.send(request);
  if (status === 200 && request.scopedText) {
    expect(JSON.stringify(body), role).not.toContain(request.scopedText);
  } else if (status === 200 && request.method === 'GET') {
    expect(body.items, role).toEqual([]);
  } else {
    expect(status, `${role} of another complex`).toBe(404);
  }
}

test.each(Object.entries(accessCases))('%s', async (operation, accessCase) => {
  const permittedRoles = new Set(['admin', ...accessCase.permittedRoles]);
  for (const role of permittedRoles) {
    const owner = await backend.createSubscriber();
    const request = {
      method: operation.split(' ')[0],
      ...(await accessCase.prepareRequest(owner, backend)),
    };
    const sendAs = async staffRole =>
      (await backend.createStaff(staffRole, owner)).api.send(request);

    if (role === 'admin') {
      await expectCredentialChecks(owner, request);
      for (const otherRole of STAFF_ROLES) {
        if (!permittedRoles.has(otherRole)) {
          expect((await sendAs(otherRole)).status, otherRole).toBe(403);
        }
      }
    }
    const isScoped = isComplexRole(role) && !accessCase.isUnscoped;
    if (isScoped) {
      await expectComplexScope(role, request);
    }
    const { status, body } = await sendAs(role);
    expect(status, `${role}: ${body.detail}`).toBeLessThan(300);
    if (isScoped) {
      expect(body.items, role).not.toEqual([]);
      expect(JSON.stringify(body), role).toContain(request.scopedText ?? '');
    }
  }
});
