import { MAX_HOUSEHOLD_SIZE } from '@domivo/domain';
import { expect, test, vi } from 'vitest';
import { waitForJobs } from '../../../../dev/jobQueue';
import { ringFlat } from '../../../../dev/testing/calls';
import { addAssignedCamera } from '../../../../dev/testing/cameras';
import { createTestPass, getIntercom } from '../../../../dev/testing/doors';
import { openEventSocket } from '../../../../dev/testing/eventSocket';
import { invitePhone } from '../../../../dev/testing/household';
import { signIn } from '../../../../dev/testing/signIn';
import { startTestBackend } from '../../../../dev/testing/testBackend';
import { sendInvitationSmsJob } from './invitationSms';
import { deleteEndedAccess } from './revocation';

const backend = await startTestBackend();

const createInvitee = () => backend.createSubscriber({ isLinked: false });
const listItems = async ({ api }, path) => (await api.get(path)).body.items;
const sendInvitation = ({ api }, fields) =>
  api.post('/household/invitations', { role: 'member', ...fields });
const removeMember = (owner, { userId }) =>
  owner.api.delete(`/household/members/${userId}`);

async function addMember(owner, fields = {}, invitee = undefined) {
  const user = invitee ?? (await createInvitee());
  const { id } = await invitePhone(owner, user.phone, fields);
  const { body } = await user.api.post(`/invitations/${id}/accept`);
  expect(body).toEqual({ contractId: owner.contractId });
  return { ...user, ...body };
}

const endAccess = ({ userId }) =>
  backend.runSql(
    `update contract_links set ends_at = now() - interval '1 second' where user_id = $1`,
    [userId],
  );

test('a new phone gets an SMS, signs in and accepts', async () => {
  const owner = await backend.createSubscriber({
    timeZone: 'Asia/Yekaterinburg',
  });
  const phone = '+79005559101';
  const terms = { role: 'access_only', endDate: '2099-03-04' };
  await invitePhone(owner, '8 (900) 555-91-01', { ...terms, name: ' Olga\0 ' });
  await waitForJobs(backend.context.database, sendInvitationSmsJob);
  expect(backend.fakes.sms.listMessages(phone)).toMatchObject([
    { text: expect.stringContaining(`${owner.phone} invites you`) },
  ]);

  await backend.api.post('/auth/code', { phone });
  const api = await signIn(backend, {
    phone,
    code: await backend.readSmsCode(phone),
  });
  const [invitation] = await listItems({ api }, '/invitations');
  expect(invitation).toMatchObject({ ...terms, inviterPhone: owner.phone });
  expect(await listItems({ api }, '/contracts')).toEqual([]);
  await api.post(`/invitations/${invitation.id}/accept`);

  expect((await api.get('/home')).body).toMatchObject({
    contract: {
      role: 'access_only',
      accessEndDate: '2099-03-04',
      balance: null,
    },
    billing: null,
  });
  const { body: household } = await owner.api.get('/household');
  expect(household).toMatchObject({
    members: [{ ...terms, phone, name: 'Olga' }],
    invitations: [],
  });
  expect(
    await backend.runSql(
      'select ends_at from contract_links where user_id = $1',
      [household.members[0].id],
    ),
  ).toEqual([{ ends_at: new Date('2099-03-04T19:00Z') }]);
});

test.each([
  [
    'declined',
    ({ invitee, id }) => invitee.api.post(`/invitations/${id}/decline`),
  ],
  [
    'withdrawn',
    ({ owner, id }) => owner.api.delete(`/household/invitations/${id}`),
  ],
  [
    'expired',
    ({ id }) =>
      backend.runSql(
        `update household_invitations set expires_at = now() - interval '1 second' where id = $1`,
        [id],
      ),
  ],
])(
  'an invitation that is %s cannot be accepted',
  async (_status, endInvitation) => {
    const owner = await backend.createSubscriber();
    const invitee = await backend.createSubscriber();
    const { id } = await invitePhone(owner, invitee.phone);
    expect((await invitee.api.get('/home')).body.hasInvitations).toBe(true);

    await endInvitation({ owner, invitee, id });

    expect((await invitee.api.post(`/invitations/${id}/accept`)).status).toBe(
      404,
    );
    expect((await owner.api.get('/household')).body.invitations).toEqual([]);
    await deleteEndedAccess(backend.context);
    expect(
      (await invitee.api.get('/home')).body.hasInvitations,
    ).toBeUndefined();
  },
);

test('Home reports an invitation that preceded the first sign-in', async () => {
  const phone = '+79005559042';
  await invitePhone(await backend.createSubscriber(), phone);
  const { api } = await backend.createSubscriber({ phone });
  expect((await api.get('/home')).body.hasInvitations).toBe(true);
});

test("a contract's password does not accept an invitation to billing's phone", async () => {
  const { phone, contractNumber, password } = await backend.createSubscriber();
  const { id } = await invitePhone(await backend.createSubscriber(), phone);
  const api = await signIn(backend, { contractNumber, password });

  expect(await listItems({ api }, '/invitations')).toEqual([]);
  expect((await api.post(`/invitations/${id}/accept`)).status).toBe(404);
});

test('a refused invitation names its field and keeps the earlier one', async () => {
  const owner = await backend.createSubscriber();
  const invitation = await invitePhone(owner, '+79005559102');
  for (const [field, value, code] of [
    ['phone', '12345', 'phone_format'],
    ['phone', '\0\ud800', 'phone_format'],
    ['phone', '+4915123456789', 'phone_country_not_allowed'],
    ['phone', owner.phone, 'phone_has_access'],
    ['role', 'owner', 'invalid_value'],
    ['name', 'x'.repeat(51), 'too_long'],
    ['endDate', '2020-01-01', 'date_before_today'],
    ['endDate', '0000-01-01', 'date_before_today'],
    ['endDate', '2099-02-30', 'invalid_value'],
    ['endDate', '9999-12-31', 'invalid_value'],
  ]) {
    const { body } = await sendInvitation(owner, {
      phone: invitation.phone,
      [field]: value,
    });
    expect(body.errors, value).toEqual([{ field, code }]);
  }
  expect((await owner.api.get('/household')).body.invitations).toEqual([
    invitation,
  ]);
});

test('a repeat replaces the invitation, up to three SMS a day', async () => {
  const owner = await backend.createSubscriber();
  const phone = '+79005559103';
  for (const name of ['First', 'Second', 'Third']) {
    await invitePhone(owner, phone, { name });
  }
  expect((await sendInvitation(owner, { phone })).status).toBe(429);
  expect((await owner.api.get('/household')).body.invitations).toMatchObject([
    { name: 'Third' },
  ]);
});

test('concurrent invitations do not exceed MAX_HOUSEHOLD_SIZE', async () => {
  const owner = await backend.createSubscriber();
  await addMember(owner);
  const responses = await Promise.all(
    Array.from({ length: MAX_HOUSEHOLD_SIZE + 1 }, (_, index) =>
      sendInvitation(owner, { phone: `+790055592${10 + index}` }),
    ),
  );
  expect(responses.flatMap(({ body }) => body.code ?? [])).toEqual(
    Array(2).fill('household_limit_reached'),
  );
});

test('an owner cannot be removed', async () => {
  const owner = await backend.createSubscriber();
  expect((await removeMember(owner, owner)).status).toBe(404);
});

test.each([
  ['removal', removeMember],
  ['leaving', (_owner, member) => removeMember(member, member)],
  [
    'the end date',
    (_owner, member) =>
      endAccess(member).then(() => deleteEndedAccess(backend.context)),
  ],
])(
  "%s ends a member's call and passes, and tells both sides",
  async (_cause, revokeAccess) => {
    const owner = await backend.createSubscriber();
    const member = await addMember(owner);
    const pass = await createTestPass(member);
    const call = await ringFlat(member, backend);
    await member.api.post(`${call.path}/answer`, call.answer);
    const memberSocket = await openEventSocket(
      backend.apiUrl,
      member.accessToken,
    );
    const ownerSocket = await openEventSocket(
      backend.apiUrl,
      owner.accessToken,
    );
    expect((await owner.api.get(call.path)).body.endedAt).toBeNull();

    await revokeAccess(owner, member);

    expect((await owner.api.get(call.path)).body.state).toBe('ended');
    expect(await listItems(owner, '/passes')).toMatchObject([
      { id: pass.id, status: 'revoked' },
    ]);
    expect((await member.api.post(`/doors/${call.doorId}/open`)).status).toBe(
      404,
    );
    await vi.waitFor(() => {
      expect(memberSocket.events.map(event => event.type)).toEqual(
        expect.arrayContaining(['call.updated', 'contract.updated']),
      );
      expect(ownerSocket.events).toContainEqual({ type: 'household.updated' });
    });
  },
);

test("a removal leaves the owner's running call alone", async () => {
  const owner = await backend.createSubscriber();
  const member = await addMember(owner);
  const call = await ringFlat(owner, backend);
  await owner.api.post(`${call.path}/answer`, call.answer);

  await removeMember(owner, member);

  expect((await owner.api.get(call.path)).body.endedAt).toBeNull();
});

test('an ended link grants nothing before the job has deleted it', async () => {
  const owner = await backend.createSubscriber();
  const member = await addMember(owner, { endDate: '2099-01-01' });
  const { doorId } = await getIntercom(member);
  const camera = await addAssignedCamera(owner);
  const playbackPath = `/cameras/${camera.id}/playback`;
  expect((await member.api.get(playbackPath)).status).toBe(200);

  await endAccess(member);

  const call = await ringFlat(owner, backend);
  for (const path of [
    playbackPath,
    call.path,
    `/charges?contractId=${owner.contractId}`,
  ]) {
    expect((await member.api.get(path)).status, path).toBe(404);
  }
  expect((await member.api.post(`/doors/${doorId}/open`)).status).toBe(404);
  expect(await listItems(member, '/contracts')).toEqual([]);

  await addMember(owner, {}, member);
  expect((await member.api.get(playbackPath)).status).toBe(200);
});

test("a member's stream URL stays closed after a new invitation as access_only", async () => {
  const owner = await backend.createSubscriber();
  const member = await addMember(owner);
  const camera = await addAssignedCamera(owner);
  const { url } = (await member.api.get(`/cameras/${camera.id}/playback`)).body;

  await removeMember(owner, member);
  await addMember(owner, { role: 'access_only' }, member);

  expect((await fetch(url)).status).toBe(403);
});

test.each([{ phone: '+79005559104' }, { isClosed: true }])(
  'the billing change %o ends members and invitations',
  async changes => {
    const owner = await backend.createSubscriber();
    const member = await addMember(owner);
    const invitee = await createInvitee();
    await invitePhone(owner, invitee.phone);

    backend.fakes.billing.store.updateAccount(owner.accountId, changes);
    await owner.api.post('/contracts/synchronize');

    expect(await listItems(member, '/contracts')).toEqual([]);
    expect(await listItems(invitee, '/invitations')).toEqual([]);
  },
);

test('a temporary member who links the contract becomes an owner without an end', async () => {
  const owner = await backend.createSubscriber();
  const { api } = await addMember(owner, { endDate: '2099-01-01' });
  const { contractNumber, phone } = owner;

  await api.post('/contracts/link/code', { contractNumber });
  const code = await vi.waitUntil(() => backend.readSmsCode(phone));
  await api.post('/contracts/link', { contractNumber, code });

  const [contract] = await listItems({ api }, '/contracts');
  expect(contract.role).toBe('owner');
  expect(contract.accessEndDate).toBeUndefined();
});
