import { randomUUID } from 'node:crypto';
import { IMPORT_KINDS, LANGUAGES } from '@domivo/domain';
import { stringify } from 'csv-stringify/sync';
import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { RELAY_CREDENTIALS } from '../../../../dev/fakes/FakeRelayServer';
import { waitForJobs } from '../../../../dev/jobQueue';
import { openEventSocket } from '../../../../dev/testing/eventSocket';
import { startTestBackend } from '../../../../dev/testing/testBackend';
import { cameraStreamJob, getStreamName } from '../cameras/streams';
import { assignFlat } from '../contracts/queries';
import { readHeader, readRowBatches } from './csvFile';

const backend = await startTestBackend();
const { api } = await backend.createStaff('admin');
const ADDRESS_HEADER = 'Complex;Building;Entrance;Flat';

const sendFile = async (path, content) =>
  (await api.post(`/staff/imports/${path}`, new Blob([content]))).body;
const importLines = (kind, ...lines) =>
  sendFile(`${kind}/import`, lines.join('\n'));
const getCounts = report => [
  report.newRowCount,
  report.changedRowCount,
  report.unchangedRowCount,
  ...report.errors,
];
const countRows = async (source, values) =>
  (await backend.runSql(`select from ${source}`, values)).length;

async function createResident() {
  const resident = await backend.createSubscriber({ isCameraAssigned: false });
  const [address] = await backend.runSql(
    `select complexes.name || ';' || buildings.address as building, complexes.name as complex,
      entrances.name as entrance, flats.number as flat
    from contracts join flats on flats.id = flat_id join entrances on entrances.id = flats.entrance_id
      join buildings on buildings.id = flats.building_id join complexes on complexes.id = complex_id
    where contracts.id = $1`,
    [resident.contractId],
  );
  return { ...resident, ...address };
}

test('the register is previewed, applied across batches, and then unchanged', async () => {
  const lines = Array.from(
    { length: 2_500 },
    (_, index) =>
      `Парк;Лесная, ${index % 3};${index % 2};${index + 1};europe/moscow`,
  );
  const content = [`${ADDRESS_HEADER};Time zone`, ...lines].join('\n');
  const buildingSource = `buildings where address like 'Лесная, _' and time_zone = 'Europe/Moscow'`;

  expect(getCounts(await sendFile('addresses/preview', content))).toEqual([
    2_500, 0, 0,
  ]);
  expect(await countRows(buildingSource)).toBe(0);
  expect(await sendFile('addresses/import', content)).toMatchObject({
    isApplied: true,
    newRowCount: 2_500,
  });
  expect(await countRows(buildingSource)).toBe(3);
  expect(getCounts(await sendFile('addresses/import', content))).toEqual([
    0, 0, 2_500,
  ]);
  expect(await countRows(`audit_entries where resource_name = 'flats'`)).toBe(
    2_500,
  );

  const update = [
    `${ADDRESS_HEADER};Management connected`,
    'ПАРК;лесная, 0;01;кв. 1;',
    'Парк;Лесная, 1;1;2;Да',
  ];
  expect(getCounts(await importLines('addresses', ...update))).toEqual([
    0, 2, 0,
  ]);
  expect(getCounts(await importLines('addresses', ...update))).toEqual([
    0, 0, 2,
  ]);
  expect(await countRows(`${buildingSource} and is_connected`)).toBe(1);
});

test('formatted numbers and typographic quotes create no second record', async () => {
  await importLines('addresses', ADDRESS_HEADER, `ЖК "Клёны";O'Neil Quay;1;12`);
  const report = await importLines(
    'addresses',
    ADDRESS_HEADER,
    'ЖК «Клены»;O’Neil Quay;1,00;12.0',
  );
  expect(getCounts(report)).toEqual([0, 0, 1]);
});

test('errors name their row and column, and no row is applied', async () => {
  const report = await importLines(
    'addresses',
    'Register',
    `${ADDRESS_HEADER};Time zone;Notes`,
    'Refused;A;1;1;UTC;"two\nlines"',
    '',
    'Refused;A;2;01',
    'Refused;;1;12 1',
    'Refused;A;1;12.янв',
    'Refused;A;1;4;Asia/Omsk',
    'Refused;A;1;5;Mars/Base',
    'Refused;#N/A;1;6',
    'Refused;A;1;7;;a;b',
    '\u0000;A;1;8',
  );
  expect(report.errors).toEqual([
    { rowNumber: 5, code: 'row_repeated', otherRowNumber: 3 },
    { rowNumber: 6, column: 'buildingAddress', code: 'required' },
    { rowNumber: 6, column: 'flatNumber', code: 'flat_format' },
    { rowNumber: 7, column: 'flatNumber', code: 'converted_to_date' },
    { rowNumber: 8, column: 'timeZone', code: 'building_conflict' },
    { rowNumber: 9, column: 'timeZone', code: 'time_zone_unknown' },
    { rowNumber: 10, column: 'buildingAddress', code: 'formula_error' },
    { rowNumber: 11, code: 'extra_cells' },
    { rowNumber: 12, column: 'complexName', code: 'required' },
  ]);
  expect(report).toMatchObject({
    isApplied: false,
    ignoredHeadings: ['Notes'],
  });
  expect(await countRows(`complexes where name = 'Refused'`)).toBe(0);
});

const encodeWindows1251 = text =>
  Buffer.from(
    [...text].map(letter => letter.charCodeAt(0) - (letter >= 'А' ? 848 : 0)),
  );

test.each([
  ['a BOM and CRLF', `\uFEFF${ADDRESS_HEADER}\r\nБор;Мира, 5;1;12А\r\n`],
  ['commas', 'COMPLEX, building ,entrance_name,Flat:\nБор, "Мира, 5",1,12a'],
  [
    'a title and empty rows',
    'sep=;\nРеестр, 2027;;;\n;;;\nЖК;Дом;Подъезд;Квартира\n\nБор;Мира, 5;01;012 А\n;;;',
  ],
  [
    'Windows-1251',
    encodeWindows1251('ЖК;Дом;Подъезд;Квартира\nБор;Мира, 5;1;12А'),
    'windows-1251',
  ],
  [
    'UTF-16 and tabs',
    Buffer.from(
      '\uFEFFFlat\tComplex\tBuilding\tEntrance\n12A\tБор\tМира, 5\t1',
      'utf16le',
    ),
    'utf-16le',
  ],
])(
  'a file with %s equals a clean one',
  async (_name, content, encoding = 'utf-8') => {
    await importLines('addresses', ADDRESS_HEADER, 'Бор;Мира, 5;1;12A');
    const report = await sendFile(
      `addresses/import?encoding=${encoding}`,
      content,
    );
    expect(getCounts(report)).toEqual([0, 0, 1]);
  },
);

test.each([
  [{ code: 'workbook' }, Buffer.from('504b030414000600', 'hex')],
  [
    { code: 'encoding_mismatch' },
    encodeWindows1251(`${ADDRESS_HEADER}\n${';;;\n'.repeat(9_000)}Бор;A;1;1`),
  ],
  [{ code: 'no_rows' }, ''],
  [{ code: 'header_missing' }, 'Бор;Мира, 5;1;12'],
  [
    { code: 'column_missing', column: 'entranceName' },
    'Complex;Building;Flat\nA;B;1',
  ],
  [
    { code: 'column_repeated', column: 'flatNumber' },
    `${ADDRESS_HEADER};Квартира`,
  ],
  [
    { code: 'quote_unbalanced', rowNumber: 3 },
    `${ADDRESS_HEADER}\nA;B;1;1\n"A;B;1;2\nA;B;1;3`,
  ],
])('a file is refused with %o', async (expectedError, content) => {
  expect((await sendFile('addresses/import', content)).errors).toEqual([
    expectedError,
  ]);
});

test.each(IMPORT_KINDS)(
  'the templates of %s have a valid header',
  async kind => {
    for (const language of LANGUAGES) {
      const { body } = await api.get(
        `/staff/imports/${kind}/template.csv?language=${language}`,
      );
      expect((await sendFile(`${kind}/preview`, body)).errors).toEqual([
        { code: 'no_rows' },
      ]);
    }
  },
);

test('cells survive any delimiter, line ending and quoting', async () => {
  const columns = [
    'complexName',
    'buildingAddress',
    'entranceName',
    'flatNumber',
  ];
  const cell = fc
    .string({ unit: fc.constantFrom(...',;\t|"\n я😀') })
    .map(text => `a${text}b`);
  const property = fc.asyncProperty(
    fc.array(fc.tuple(cell, cell, cell, cell), { minLength: 1 }),
    fc.record({
      delimiter: fc.constantFrom(',', ';', '\t'),
      record_delimiter: fc.constantFrom('\n', '\r\n', '\r'),
      bom: fc.boolean(),
      quoted: fc.boolean(),
      quoted_match: fc.constant('\n'),
    }),
    async (expectedRows, options) => {
      const content = Buffer.from(
        stringify([columns, ...expectedRows], options),
      );
      const file = { kind: 'addresses', encoding: 'utf-8', content };
      const { value } = await readRowBatches(file, readHeader(file)).next();
      expect(value.rows.map(row => Object.values(row.cells))).toEqual(
        expectedRows,
      );
    },
  );
  await fc.assert(property);
});

test('moving a contract runs its hooks and events, once', async () => {
  const [resident, neighbour] = [
    await createResident(),
    await createResident(),
  ];
  const { contractId } = resident;
  await backend.runSql(`update contracts set number = '00731' where id = $1`, [
    contractId,
  ]);
  await resident.api.post('/passes', { kind: 'permanent', plate: 'A123BC77' });
  const { events } = await openEventSocket(
    backend.apiUrl,
    resident.accessToken,
  );
  const moveContract = (number, flat = neighbour.flat) =>
    importLines(
      'assignments',
      'Contract;Complex;Building;Flat',
      `${number};${neighbour.building};${flat}`,
    );

  expect((await moveContract('731')).errors).toMatchObject([
    { code: 'leading_zeros_lost' },
  ]);
  expect((await moveContract('7,31E+11')).errors).toMatchObject([
    { code: 'scientific_notation' },
  ]);
  expect((await moveContract('732')).errors).toMatchObject([
    { code: 'contract_not_found' },
  ]);
  expect((await moveContract('00731', '9999')).errors).toMatchObject([
    { code: 'not_in_register', column: 'flatNumber' },
  ]);

  expect(getCounts(await moveContract('00731'))).toEqual([0, 1, 0]);
  expect((await backend.getAddress(resident)).flatId).toBe(
    (await backend.getAddress(neighbour)).flatId,
  );
  expect((await resident.api.get('/passes')).body.items).toMatchObject([
    { status: 'revoked' },
  ]);
  await expect
    .poll(() => events)
    .toContainEqual({ type: 'contract.updated', contractId });
  expect(getCounts(await moveContract('00731'))).toEqual([0, 0, 1]);
  expect(
    await countRows('audit_entries where record_id = $1', [contractId]),
  ).toBe(1);
});

test.each([
  [
    'intercoms',
    'Complex;Building;Entrance',
    ({ building, entrance }) => `${building};${entrance}`,
    ({ doorId }) => `/doors/${doorId}/open`,
  ],
  [
    'barriers',
    'Complex',
    ({ complex }) => complex,
    ({ id }) => `/barriers/${id}/open`,
  ],
])(
  'imported %s open, and their passwords stay secret',
  async (kind, headings, formatLocation, getOpenPath) => {
    const resident = await createResident();
    const { username, password } = RELAY_CREDENTIALS;
    const url = backend.fakes.door.getDeviceUrl(randomUUID());
    const importDevice = cells =>
      importLines(
        kind,
        `${headings};Name;Model;Username;Device address;Password;Relay`,
        `${formatLocation(resident)};Imported;Beward DKS;${username};${cells}`,
      );

    const report = await importDevice(`${url};${password};2`);
    expect(getCounts(report)).toEqual([1, 0, 0]);
    expect(getCounts(await importDevice(`${url};${password};2`))).toEqual([
      0, 0, 1,
    ]);
    expect(getCounts(await importDevice(`${url};;`))).toEqual([0, 0, 1]);
    expect(getCounts(await importDevice(`${url};;1`))).toEqual([0, 1, 0]);
    expect((await importDevice(`${url}2;;`)).errors).toMatchObject([
      { column: 'password', code: 'required' },
    ]);
    expect((await importDevice(`${url};;3`)).errors).toMatchObject([
      { column: 'relayNumber' },
    ]);

    const door = (await resident.api.get(`/${kind}`)).body.items.find(
      ({ name }) => name === 'Imported',
    );
    expect((await resident.api.post(getOpenPath(door))).body).toEqual({
      result: 'opened',
    });
    const storedRows = [
      await backend.runSql(`table ${kind}`),
      await backend.runSql('table audit_entries'),
    ];
    expect(
      JSON.stringify([report, storedRows, backend.logLines]),
    ).not.toContain(password);
  },
);

test('a camera gets its stream, and a repeat neither moves it nor restores its code', async () => {
  const [owner, otherResident] = [
    await createResident(),
    await createResident(),
  ];
  const ensureStream = vi
    .spyOn(backend.context.mediaServer, 'ensureStream')
    .mockResolvedValue();
  const sourceUrl = 'rtsp://user:secret@camera.example/1';
  const importCamera = (contractNumber = '', serial = '0044556677') =>
    importLines(
      'cameras',
      'Serial number;Model;Archive days;Stream address;Verification code;Contract',
      `${serial};DS-2CD;7;${sourceUrl};QWERTY;${contractNumber}`,
    );

  const report = await importCamera();
  expect(getCounts(report)).toEqual([1, 0, 0]);
  expect(JSON.stringify(report)).not.toMatch(/secret|QWERTY/);
  expect(getCounts(await importCamera(owner.contractNumber))).toEqual([
    0, 1, 0,
  ]);
  expect(getCounts(await importCamera(owner.contractNumber))).toEqual([
    0, 0, 1,
  ]);
  const [camera] = await backend.runSql(
    `select * from cameras where serial = '0044556677'`,
  );
  await waitForJobs(backend.context.database, cameraStreamJob);
  expect(ensureStream).toHaveBeenCalledWith(
    expect.objectContaining({
      streamName: getStreamName(camera.id),
      sourceUrl,
    }),
  );
  expect(
    (await importCamera(otherResident.contractNumber)).errors,
  ).toMatchObject([{ code: 'camera_assigned' }]);
  expect((await importCamera('', '44556677')).errors).toMatchObject([
    { code: 'leading_zeros_lost' },
  ]);

  await api.post(`/staff/cameras/${camera.device_id}/unassign`);
  expect(getCounts(await importCamera())).toEqual([0, 0, 1]);
  expect((await importCamera(otherResident.contractNumber)).isApplied).toBe(
    true,
  );
  await api.post(`/staff/cameras/${camera.device_id}/unassign`);
  for (const { contractNumber } of [owner, otherResident]) {
    expect((await importCamera(contractNumber)).errors).toEqual([
      { rowNumber: 2, column: 'contractNumber', code: 'camera_released' },
    ]);
  }

  await api.post(`/staff/cameras/${camera.device_id}/assign`, {
    contractNumber: owner.contractNumber,
  });
  expect(getCounts(await importCamera(owner.contractNumber))).toEqual([
    0, 0, 1,
  ]);
});

test('a contract with a private camera gets its first flat, and no other', async () => {
  const { contractId, contractNumber } = await backend.createSubscriber();
  await assignFlat(backend.context.database, contractId, null);
  const neighbour = await createResident();
  const importAssignment = ({ building, flat }) =>
    importLines(
      'assignments',
      'Contract;Complex;Building;Flat',
      `${contractNumber};${building};${flat}`,
    );

  expect(getCounts(await importAssignment(neighbour))).toEqual([1, 0, 0]);
  expect(getCounts(await importAssignment(neighbour))).toEqual([0, 0, 1]);
  expect((await importAssignment(await createResident())).errors).toEqual([
    { rowNumber: 2, column: 'flatNumber', code: 'contract_has_cameras' },
  ]);
});

test('a meter gets its first reading once', async () => {
  const { building, flat } = await createResident();
  const header =
    'ЖК;Дом;Квартира;Ресурс;Заводской номер;Начальное показание;Действует';
  const importMeter = cells =>
    importLines('meters', header, `${building};${flat};${cells}`);

  expect((await importMeter('Газ;00471;')).errors).toMatchObject([
    { column: 'value', code: 'required' },
  ]);
  expect(getCounts(await importMeter('Газ;№ 00471;1,234'))).toEqual([1, 0, 0]);
  expect(getCounts(await importMeter('gas;471;1,234'))).toEqual([0, 0, 1]);
  expect(getCounts(await importMeter('GAS;00471;;нет'))).toEqual([0, 1, 0]);
  expect((await importMeter('Hot water;00471;5')).errors).toMatchObject([
    { code: 'meter_kind_differs' },
  ]);
  expect(
    await backend.runSql(
      `select value::int, is_active from meters join meter_readings on meter_id = meters.id where serial = '00471'`,
    ),
  ).toEqual([{ value: 1_234, is_active: false }]);
  expect(
    (
      await importLines(
        'meters',
        header.replaceAll(';', ','),
        'A,B,1,Газ,7,"1,234"',
      )
    ).errors,
  ).toMatchObject([{ code: 'number_ambiguous' }]);
});

test('a running import reports progress, excludes another, and blocks no door', async () => {
  const [resident, neighbour] = [
    await createResident(),
    await createResident(),
  ];
  const [{ doorId }] = (await resident.api.get('/intercoms')).body.items;
  const content = `Contract;Complex;Building;Flat\n${resident.contractNumber};${neighbour.building};${neighbour.flat}`;
  const progressId = randomUUID();
  const readPercent = async () =>
    (await api.get(`/staff/imports/progress/${progressId}`)).body.percent;

  // The import waits in a hook, after it has updated the contract.
  const client = await backend.context.database.$client.connect();
  await client.query('begin; lock table memberships in share mode');
  const pendingReport = sendFile(
    `assignments/import?progressId=${progressId}`,
    content,
  );
  try {
    await expect
      .poll(() =>
        countRows(
          `pg_locks where relation = 'memberships'::regclass and not granted`,
        ),
      )
      .toBe(1);
    expect(await readPercent()).toBeGreaterThan(0);
    expect((await sendFile('assignments/import', content)).code).toBe(
      'request_in_progress',
    );
    expect((await resident.api.post(`/doors/${doorId}/open`)).body).toEqual({
      result: 'opened',
    });
  } finally {
    client.release(true);
  }
  expect((await pendingReport).isApplied).toBe(true);
  expect(await readPercent()).toBeNull();
});
