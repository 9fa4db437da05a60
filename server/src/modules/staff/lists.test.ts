import { describe, expect, test } from 'vitest';
import { startTestBackend } from '../../../../dev/testing/testBackend';

const backend = await startTestBackend();
const admin = await backend.createStaff('admin');
const resident = await backend.createSubscriber();
const dispatcher = await backend.createStaff('dispatcher', resident);
const guard = await backend.createStaff('guard', resident);

// Three buildings of 700 flats. "4 Birch Lane" exists in both complexes.
await backend.runSql(`
  insert into complexes (id, name) values (md5('other')::uuid, 'Riverside');
  create table households as
  select index, md5(index::text)::uuid as id, md5('building' || index / 700)::uuid as building_id,
    case when index < 700 then '${dispatcher.complexId}' else md5('other')::uuid end as complex_id,
    case when index < 1400 then '4 Birch Lane' else '9 Alder Lane' end as address
  from generate_series(0, 2099) as index;
  insert into buildings (id, complex_id, address, is_connected)
  select distinct building_id, complex_id, address, true from households;
  insert into entrances (id, building_id, name)
  select distinct building_id, building_id, 'Main' from households;
  insert into flats (id, building_id, entrance_id, number)
  select id, building_id, building_id, index % 700 + 1 from households;
  insert into contracts (id, billing_account_id, number, holder_name, address, balance,
    currency, is_closed, synchronized_at)
  select id, id, 'K' || lpad(index::text, 5, '0'),
    case when index = 5 then 'Vera D''Arcy 50%_\\ Wolfeschlegelsteinhausen'
      when index % 300 = 0 then 'Vera Alderman' else 'Vera Kim' end,
    address, 0, 'RUB', false, now()
  from households;
  insert into memberships (contract_id, flat_id, status, created_at)
  select id, id, (case when index % 600 = 0 then 'pending' else 'confirmed' end)::membership_status,
    timestamptz '2026-01-01Z' + index * interval '1 minute'
  from households;
  insert into meters (flat_id, kind, serial) select id, 'cold_water', 'ZX-' || index from households;
  insert into meter_readings (meter_id, value) select id, 0 from meters where serial like 'ZX-%';
  insert into requests (id, type, status, contract_id, complex_id, topic) overriding system value
  select 99000 + index, 'management', ('{new,in_progress,done}'::request_status[])[index % 3 + 1],
    id, complex_id, case when index % 500 = 1 then 'lift' else 'plumbing' end
  from households;
  insert into passes (contract_id, complex_id, user_id, kind, plate, guest_name, code, valid_from)
  select id, complex_id, '${resident.userId}', 'permanent', 'O' || index || 'KM77',
    'Пётр', 500000 + index, now()
  from households where index in (100, 1100);
  insert into notices (complex_id, title, body, published_at)
  select complex_id, 'N' || index,
    case when index % 300 = 7 then 'The forklift blocks Wolfeschlegelsteinhausen Gate' else 'No water' end,
    timestamptz '2026-01-01Z' - index * interval '1 minute'
  from households;
  analyze`);

async function listFieldValues(staff, path, fieldName, limit = 200) {
  const values = [];
  let cursor = '';
  do {
    const { body } = await staff.api.get(
      `/staff/${path}&limit=${limit}&cursor=${cursor}`,
    );
    values.push(...body.items.map(item => item[fieldName]));
    cursor = body.nextCursor;
  } while (cursor);
  return values;
}

function createRange(start, length) {
  return Array.from({ length }, (_, index) => start + index);
}

function formatContractNumbers(indexes) {
  return indexes.map(index => `K${String(index).padStart(5, '0')}`);
}

describe('a text search', () => {
  test.each([
    ['LDERMA', [1800, 1200, 600, 0, 1500, 900, 300]],
    ['vera, riverside birch alderman', [1200, 900]],
    ["d'arcy", [5]],
    ['%_\\', [5]],
    ['vera _', [5]],
    ['olfeschlegelsteinhausen', [5]],
    ['olfeschlegelsteinhausex', []],
    ['nobody', []],
  ])('for %s finds any part of a word', async (text, expectedIndexes) => {
    const path = `memberships?q=${encodeURIComponent(text)}`;
    expect(await listFieldValues(admin, path, 'contractNumber', 2)).toEqual(
      formatContractNumbers(expectedIndexes),
    );
  });

  test('lists a row once when several of its tables contain the word', async () => {
    const confirmedResidents = createRange(1400, 700)
      .filter(index => index !== 1800)
      .reverse();
    expect(
      await listFieldValues(admin, 'memberships?q=alder', 'contractNumber'),
    ).toEqual(
      formatContractNumbers([
        1800,
        1200,
        600,
        0,
        ...confirmedResidents,
        900,
        300,
      ]),
    );
  });

  test('loses no match of a word that is too common to look up', async () => {
    expect(
      await listFieldValues(admin, 'management-requests?q=vera', 'id'),
    ).toEqual(createRange(99_000, 2100).map(String));
  });

  test.each(['100777', '99777', '9977', '0077', '777', '77', '1234567'])(
    'for %s finds a part of a request number or of a contract number',
    async text => {
      const expectedIds = createRange(0, 2100)
        .filter(index =>
          `${99_000 + index} ${formatContractNumbers([index])}`.includes(text),
        )
        .map(index => String(99_000 + index));
      expect(
        await listFieldValues(admin, `management-requests?q=${text}`, 'id', 7),
      ).toEqual(expectedIds);
    },
  );

  test("finds a part of a meter's serial", async () => {
    expect(await listFieldValues(admin, 'meters?q=x-2099', 'serial')).toEqual([
      'ZX-2099',
    ]);
  });

  test.each(['alderman', 'lder'])(
    "for %s stays within a dispatcher's complex",
    async text => {
      const listContractNumbers = name =>
        listFieldValues(dispatcher, `${name}?q=${text}`, 'contractNumber', 2);
      expect(await listContractNumbers('memberships')).toEqual(
        formatContractNumbers([600, 0, 300]),
      );
      expect(await listContractNumbers('management-requests')).toEqual(
        formatContractNumbers([0, 300, 600]),
      );
    },
  );

  test.each([
    ['1oo km 77', ['500100', '501100']],
    ['петр', ['500100', '501100']],
    ['501100', ['501100']],
  ])(
    "for %s finds a pass, and only within a guard's complex",
    async (text, expectedCodes) => {
      const listCodes = staff =>
        listFieldValues(staff, `passes?q=${text}`, 'code', 1);
      expect((await listCodes(admin)).sort()).toEqual(expectedCodes);
      expect(await listCodes(guard)).toEqual(expectedCodes.slice(0, -1));
    },
  );
});

test('pages follow addresses and flat numbers across buildings with one address', async () => {
  const numbers = createRange(1, 700).map(String);
  expect(
    await listFieldValues(admin, 'meters?q=lane+zx-', 'flatNumber'),
  ).toEqual([...numbers.flatMap(number => [number, number]), ...numbers]);
});

test('a queue pages through several statuses oldest first', async () => {
  const path = 'management-requests?status=new,in_progress,new';
  const listUnfinishedIds = length =>
    createRange(99_000, length)
      .filter((_id, index) => index % 3 < 2)
      .map(String);
  expect(await listFieldValues(admin, path, 'id')).toEqual(
    listUnfinishedIds(2100),
  );
  expect(await listFieldValues(dispatcher, path, 'id')).toEqual(
    listUnfinishedIds(700),
  );
});

test('a queue pages through one topic, with and without statuses', async () => {
  const listIds = query =>
    listFieldValues(admin, `management-requests?topic=lift${query}`, 'id', 2);
  expect(await listIds('')).toEqual([
    '99001',
    '99501',
    '100001',
    '100501',
    '101001',
  ]);
  expect(await listIds('&status=new,done')).toEqual([
    '99501',
    '100001',
    '101001',
  ]);
});

// Matches are dense from the start, dense up to a gap, dense after one, and sparse.
test.each([
  ['vera', 200, createRange(0, 2100)],
  ['birch', 170, createRange(0, 1400)],
  ['alder', 200, [0, 300, 600, 900, 1200, ...createRange(1400, 700)]],
  ['alderman', 2, [0, 300, 600, 900, 1200, 1500, 1800]],
])(
  'a subscriber search for %s pages through every match',
  async (text, limit, expectedIndexes) => {
    expect(
      await listFieldValues(
        admin,
        `subscribers?q=${text}`,
        'contractNumber',
        limit,
      ),
    ).toEqual(formatContractNumbers(expectedIndexes));
  },
);

test('a brief subscriber list has the same rows without their details', async () => {
  const path = `/staff/subscribers?q=${resident.contractNumber}`;
  const [item] = (await admin.api.get(path)).body.items;
  const { services, users, buildingAddress, flatNumber, ...briefItem } = item;
  expect([services[0], users[0], buildingAddress, flatNumber]).not.toContain(
    undefined,
  );
  expect((await admin.api.get(`${path}&isBrief=true`)).body.items).toEqual([
    briefItem,
  ]);
});

test.each([
  ['LIFT', [7, 307, 607, 907, 1207, 1507, 1807]],
  ['lift iverside', [907, 1207, 1507, 1807]],
  ['n307 gate', [307]],
  ['water', createRange(0, 2100).filter(index => index % 300 !== 7)],
  ['olfeschlegelsteinhausen', [7, 307, 607, 907, 1207, 1507, 1807]],
  ['olfeschlegelsteinhausex', []],
  ['the forklift blocks gate n9', [907]],
])(
  'a notice search for %s reads the title, the body and the complex',
  async (text, expectedIndexes) => {
    const listIndexes = async staff =>
      (
        await listFieldValues(
          staff,
          `notices?q=${text}`,
          'title',
          expectedIndexes.length > 10 ? 200 : 2,
        )
      ).map(title => Number(title.slice(1)));
    expect(await listIndexes(admin)).toEqual(expectedIndexes);
    expect(await listIndexes(dispatcher)).toEqual(
      expectedIndexes.filter(index => index < 700),
    );
  },
);

test("an account's audit entries page newest first", async () => {
  const { accountId } = admin;
  await backend.runSql(
    `insert into audit_entries (account_id, resource_name, action, record_id, details)
     select case when index % 2 = 0 then $1::uuid end, 'flats', 'update', index, '{}'
     from generate_series(1, 9) as index`,
    [accountId],
  );
  const path = `audit-log?accountId=${accountId}&resourceName=flats`;
  expect(await listFieldValues(admin, path, 'recordId', 3)).toEqual([
    '8',
    '6',
    '4',
    '2',
  ]);
});
