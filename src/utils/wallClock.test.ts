import { createWallClockConverter } from './wallClock';

const createConverter = timeZone =>
  createWallClockConverter({ timeZone, utcOffsetMinutes: 120 });

it.each([
  ['Europe/Moscow', '2025-03-04T14:00', '2025-03-04T11:00:00Z'],
  ['Asia/Kathmandu', '2025-03-05T00:00', '2025-03-04T18:15:00Z'],
  ['Europe/Berlin', '2025-03-30T01:59', '2025-03-30T00:59:00Z'],
  ['Europe/Berlin', '2025-03-30T03:00', '2025-03-30T01:00:00Z'],
  ['Europe/Berlin', '2025-10-26T02:30', '2025-10-26T00:30:00Z'],
  ['Unknown/Zone', '2025-03-04T14:00', '2025-03-04T12:00:00Z'],
])('in %s, %s is %s', (timeZone, wallClock, instant) => {
  const converter = createConverter(timeZone);
  expect(converter.toTimeMs(wallClock)).toBe(Date.parse(instant));
  expect(converter.toWallClock(instant)).toBe(wallClock);
});

it('moves a skipped time forward, and reads a date as its midnight', () => {
  const { toTimeMs, toWallClock } = createConverter('Europe/Berlin');
  expect(toWallClock(toTimeMs('2025-03-30T02:30'))).toBe('2025-03-30T03:30');
  expect(toWallClock(toTimeMs('2025-03-30'))).toBe('2025-03-30T00:00');
});
