import { DAY_MS } from '@domivo/domain';
import { expect, test } from 'vitest';
import {
  confirmMembership,
  createMeter,
} from '../../../../dev/testing/complex';
import { openEventSocket } from '../../../../dev/testing/eventSocket';
import { startTestBackend } from '../../../../dev/testing/testBackend';
import { assignFlat } from '../contracts/queries';

const backend = await startTestBackend();

/** A member whose meter reads 120. */
async function createMeterFixture(options?, serial?) {
  const resident = await backend.createSubscriber(options);
  await confirmMembership(resident, backend);
  const meterId = await createMeter(resident, backend, serial);
  return {
    resident,
    meterId,
    getMeter: async ({ api } = resident) =>
      (await api.get(`/meters/${meterId}`)).body,
    submitReading: async (body, { api } = resident) =>
      (await api.post(`/meters/${meterId}/readings`, body)).body,
  };
}

const setReadingTime = (id, time) =>
  backend.runSql('update meter_readings set taken_at = $2 where id = $1', [
    id,
    time,
  ]);

test('refuses a lower, negative, too precise or too large value', async () => {
  const { submitReading } = await createMeterFixture();
  for (const [value, code] of [
    [119, 'reading_below_previous'],
    [-1, 'reading_format'],
    [123.4567, 'reading_too_precise'],
    [1e300, 'too_long'],
  ]) {
    expect((await submitReading({ value })).errors[0]).toEqual({
      field: 'value',
      code,
    });
  }
  expect(await submitReading({ value: 123.456 })).toMatchObject({
    value: 123.456,
    previousValue: 120,
  });
});

test('a jump needs confirmation, and can then be corrected', async () => {
  const { submitReading, getMeter } = await createMeterFixture();
  expect((await submitReading({ value: 999 })).code).toBe(
    'reading_jump_unconfirmed',
  );
  expect((await getMeter()).lastReading.value).toBe(120);

  const { id: correctedReadingId } = await submitReading({
    value: 999,
    isJumpConfirmed: true,
  });
  expect((await submitReading({ value: 119, correctedReadingId })).status).toBe(
    400,
  );
  await submitReading({ value: 129.9, correctedReadingId });

  const { lastReading, months } = await getMeter();
  expect(lastReading).toMatchObject({ id: correctedReadingId, value: 129.9 });
  expect(months.at(-1)).toMatchObject({ consumption: 9.9, lastValue: 129.9 });
});

test('the expected consumption grows with the time since the last reading', async () => {
  const { submitReading, getMeter } = await createMeterFixture();
  const halfYearAgo = new Date(Date.now() - 180 * DAY_MS);
  await setReadingTime((await getMeter()).lastReading.id, halfYearAgo);
  expect((await submitReading({ value: 200 })).value).toBe(200);
});

test("a resident corrects only the contract's own latest reading", async () => {
  const { submitReading, getMeter, resident, meterId } =
    await createMeterFixture();
  const correctReading = async ({ id }) =>
    (await submitReading({ value: 121.5, correctedReadingId: id })).code;
  expect(await correctReading((await getMeter()).lastReading)).toBe(
    'reading_not_correctable',
  );
  const earlierReading = await submitReading({ value: 121 });
  const latestReading = await submitReading({ value: 122 });
  expect(await correctReading(earlierReading)).toBe('reading_not_correctable');

  const dispatcher = await backend.createStaff('dispatcher', resident);
  const { body } = await dispatcher.api.post(
    `/staff/meters/${meterId}/record-reading`,
    {
      value: '121,7',
      correctedReadingId: latestReading.id,
    },
  );
  expect(body).toMatchObject({
    lastReadingId: latestReading.id,
    lastValue: 121.7,
  });
  expect(await correctReading(latestReading)).toBe('reading_not_correctable');
});

test('concurrent readings count each unit once', async () => {
  const { submitReading, getMeter } = await createMeterFixture();
  await Promise.all(
    [123, 121, 125, 122].map(value => submitReading({ value })),
  );
  expect((await getMeter()).months.at(-1)).toMatchObject({
    consumption: 5,
    lastValue: 125,
  });
});

test("months follow the building's time zone", async () => {
  const { submitReading, getMeter } = await createMeterFixture({
    timeZone: 'Asia/Vladivostok',
  });
  const { months } = await getMeter();
  expect(months).toHaveLength(12);
  const { id } = await submitReading({ value: 124 });
  await setReadingTime(id, `${months[5].month}-01T00:30+10:00`);
  expect((await getMeter()).months.slice(4, 6)).toMatchObject([
    { consumption: null },
    { consumption: 4 },
  ]);
});

test("another flat's meter is missing, and a new resident sees no earlier history", async () => {
  const { submitReading, getMeter, resident } = await createMeterFixture();
  await submitReading({ value: 124 });
  const newResident = await backend.createSubscriber();
  await confirmMembership(newResident, backend);
  expect((await getMeter(newResident)).status).toBe(404);
  expect((await submitReading({ value: 125 }, newResident)).status).toBe(404);

  const successor = await backend.createSubscriber();
  const { flatId } = await backend.getAddress(resident);
  await assignFlat(backend.context.database, successor.contractId, flatId);
  await confirmMembership(successor, backend);
  const meter = await getMeter(successor);
  expect(meter).toMatchObject({
    lastReading: { value: 124, previousValue: null },
    isLastReadingCorrectable: false,
  });
  expect(meter.months.filter(month => month.lastValue !== null)).toEqual([]);
});

test.each([
  [
    'en',
    '"Complex","Building"',
    `,"№ 12","Cold water","m³","'=1+1",120,123.456,3.456,"2025-03-01 00:30",\r\n`,
  ],
  [
    'ru',
    '"ЖК";"Дом"',
    `;"№ 12";"Холодная вода";"м³";"'=1+1";120;123,456;3,456;"2025-03-01 00:30";\r\n`,
  ],
])(
  'exports a month for a spreadsheet in language=%s',
  async (language, expectedStart, expectedEnd) => {
    const { submitReading, resident } = await createMeterFixture(
      { timeZone: 'Europe/Moscow' },
      '=1+1',
    );
    await setReadingTime(
      (await submitReading({ value: 123.456 })).id,
      '2025-02-28T21:30Z',
    );
    const { headers } = await backend.createStaff('dispatcher', resident);
    const response = await fetch(
      `${backend.apiUrl}/staff/meters/readings.csv?month=2025-03&language=${language}`,
      { headers },
    );
    const text = Buffer.from(await response.arrayBuffer()).toString();
    expect(text).toContain(`\uFEFF${expectedStart}`);
    expect(text.slice(-expectedEnd.length)).toBe(expectedEnd);
    expect(text.match(/\r\n/g)).toHaveLength(2);
  },
);

test("a reading and its correction each send an event to the flat's members", async () => {
  const { resident, submitReading } = await createMeterFixture();
  const { contractId, accessToken } = await backend.createHouseholdUser(
    resident,
    'member',
  );
  const { events } = await openEventSocket(backend.apiUrl, accessToken);

  const { id } = await submitReading({ value: 121 });
  await submitReading({ value: 122, correctedReadingId: id });

  await expect
    .poll(() => events.filter(({ type }) => type === 'complex.updated'))
    .toEqual(Array(2).fill({ type: 'complex.updated', contractId }));
});
