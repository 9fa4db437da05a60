import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { startTestBackend } from '../../../../dev/testing/testBackend';
import { createHttpApp } from '../../http/app';
import { enforceAccessRules } from '../access/enforcement';
import { provisionAdmin } from './provisioning';
import { registerStaffResource } from './resources';

const backend = await startTestBackend();
const { context } = backend;

const signIn = ({ username, password }) =>
  backend.api.post('/staff/session', { username, password });

const readSession = response =>
  backend.api.get('/staff/session', undefined, {
    cookie: response.headers.get('set-cookie').split(';')[0],
  });

async function updateAccount(admin, { accountId }, changes) {
  const path = `/staff/accounts/${accountId}`;
  const { body } = await admin.api.get(path);
  return admin.api.put(path, { ...body, ...changes });
}

describe('sign-in', () => {
  test('sets a strict HttpOnly cookie, which is Secure under https', async () => {
    const guard = await backend.createStaff('guard');
    const response = await signIn({
      ...guard,
      username: ` ${guard.username.toUpperCase()}`,
    });
    expect(response.headers.get('set-cookie')).toMatch(
      /Path=\/staff; HttpOnly; SameSite=Strict$/,
    );
    expect((await readSession(response)).body).toMatchObject({
      role: 'guard',
      complexId: guard.complexId,
    });

    context.config.PUBLIC_URL = 'https://domivo.example';
    const secureResponse = await signIn(guard);
    context.config.PUBLIC_URL = backend.apiUrl;
    expect(secureResponse.headers.get('set-cookie')).toContain('; Secure');
  });

  test('answers a wrong password like an unknown username, and stops at 10 attempts', async () => {
    const agent = await backend.createStaff('agent');
    const { body } = await signIn({ username: 'nobody', password: 'wrong' });
    expect(body.code).toBe('invalid_credentials');
    for (let index = 0; index < 10; index++) {
      expect(
        (await signIn({ ...agent, password: 'wrong\u0000\ud800' })).body,
      ).toEqual(body);
    }
    expect((await signIn(agent)).status).toBe(429);
  });

  test('a staff session is no subscriber credential', async () => {
    const { api, sessionToken } = await backend.createStaff('admin');
    const headers = { authorization: `Bearer ${sessionToken}` };
    expect((await api.get('/home', undefined, headers)).status).toBe(401);
  });

  test('sign-out and expiry end a session', async () => {
    const signedOut = await backend.createStaff('agent');
    const expired = await backend.createStaff('agent');
    await signedOut.api.delete('/staff/session');
    await backend.runSql(
      "update staff_sessions set expires_at = now() - interval '1 second' where account_id = $1",
      [expired.accountId],
    );
    for (const { api } of [signedOut, expired]) {
      expect((await api.get('/staff/session')).status).toBe(401);
    }
  });

  test('changing the password needs the current one and replaces every session', async () => {
    const agent = await backend.createStaff('agent');
    const password = 'a new password';
    const changePassword = currentPassword =>
      agent.api.post('/staff/session/password', { currentPassword, password });
    expect((await changePassword('wrong')).body.errors).toEqual([
      { field: 'currentPassword', code: 'password_wrong' },
    ]);

    expect(
      (await readSession(await changePassword(agent.password))).status,
    ).toBe(200);
    expect((await agent.api.get('/staff/session')).status).toBe(401);
    expect((await signIn(agent)).status).toBe(401);
    expect((await signIn({ ...agent, password })).status).toBe(204);
  });
});

describe('accounts', () => {
  test('a role change and a deactivation apply at the next request', async () => {
    const admin = await backend.createStaff('admin');
    const agent = await backend.createStaff('agent');
    const { complexId } = await backend.createStaff('guard');
    expect(
      (await updateAccount(admin, agent, { role: 'guard' })).body.errors,
    ).toEqual([{ field: 'complexId', code: 'required' }]);

    await updateAccount(admin, agent, { role: 'guard', complexId });
    expect((await agent.api.get('/staff/subscribers')).status).toBe(403);

    await updateAccount(admin, agent, { isActive: false });
    expect((await signIn(agent)).status).toBe(401);
    await updateAccount(admin, agent, { isActive: true });
    expect((await agent.api.get('/staff/session')).status).toBe(401);
    expect((await signIn(agent)).status).toBe(204);
  });

  test('admins who resign at the same time leave one admin', async () => {
    await backend.runSql('update staff_accounts set is_active = false');
    const admins = await Promise.all(
      Array.from({ length: 4 }, () => backend.createStaff('admin')),
    );
    const responses = await Promise.all(
      admins.map((admin, index) =>
        updateAccount(
          admin,
          admin,
          index % 2 ? { role: 'agent' } : { isActive: false },
        ),
      ),
    );
    expect(responses.flatMap(({ body }) => body.code ?? [])).toEqual([
      'last_admin',
    ]);
  });

  test('the server command creates an admin, and resets only an admin', async () => {
    const provisionAccount = (username, isReset) =>
      provisionAdmin(context.database, { username, fullName: 'Ada', isReset });
    const username = 'first-admin';
    const firstResponse = await signIn({
      username,
      password: await provisionAccount(username, false),
    });
    expect((await readSession(firstResponse)).body.role).toBe('admin');
    await expect(provisionAccount(username, false)).rejects.toThrow('is taken');

    const password = await provisionAccount(username, true);
    expect((await readSession(firstResponse)).status).toBe(401);
    expect((await signIn({ username, password })).status).toBe(204);
    const guard = await backend.createStaff('guard');
    await expect(provisionAccount(guard.username, true)).rejects.toThrow(
      'no admin',
    );
  });
});

describe('the audit log', () => {
  test('holds each committed change, without its password', async () => {
    const { api, accountId } = await backend.createStaff('admin');
    const password = randomUUID();
    const account = {
      username: 'o.brien',
      fullName: 'O’Brien <b>',
      role: 'agent',
      password,
    };
    const { id } = (await api.post('/staff/accounts', account)).body;
    expect((await api.post('/staff/accounts', account)).body.errors).toEqual([
      { field: 'username', code: 'already_exists' },
    ]);
    await api.post(`/staff/accounts/${id}/reset-password`, { password });

    const { body } = await api.get(`/staff/audit-log?accountId=${accountId}`);
    expect(body.items).toMatchObject([
      { resourceName: 'accounts', action: 'reset-password', recordId: id },
      {
        action: 'create',
        recordId: id,
        details: { fullName: account.fullName, role: 'agent' },
      },
    ]);
    expect(JSON.stringify(body)).not.toMatch(new RegExp(`${password}|argon2`));
  });

  test('a change whose entry cannot be written is rolled back', async () => {
    const { api } = await backend.createStaff('admin');
    await backend.runSql(
      `alter table audit_entries add check (details::text not like '%Unlogged%')`,
    );
    await api.post('/staff/complexes', { name: 'Unlogged' });
    expect((await api.get('/staff/complexes?q=Unlogged')).body.items).toEqual(
      [],
    );
  });
});

test('an unaudited, unlisted or unscoped staff route stops start-up', async () => {
  const app = await createHttpApp(context);
  enforceAccessRules(app, context);
  const options = { config: { access: 'staff' }, handler: () => 'data' };
  expect(() => app.post('/staff/flats', options)).toThrow(
    'must use registerStaffChange',
  );
  expect(() => app.get('/staff/unlisted', options)).toThrow('STAFF_RESOURCES');
  expect(() => registerStaffResource(app, context, { name: 'flats' })).toThrow(
    'has no complexId',
  );
});
