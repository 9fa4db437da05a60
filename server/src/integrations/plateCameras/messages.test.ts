import fc from 'fast-check';
import { expect, test } from 'vitest';
import { parsePlateEvent } from './messages';

function createMessages(plate, time) {
  return [
    `<Alert><dateTime>${time}</dateTime><ANPR><licensePlate>${plate}</licensePlate></ANPR></Alert>`,
    {
      Picture: { Plate: { PlateNumber: plate }, SnapInfo: { SnapTime: time } },
    },
  ];
}

test("both vendors' local times round-trip in every zone", () => {
  fc.assert(
    fc.property(
      fc.stringMatching(/^[ABC]\d{3}[EKM]{2}\d{2,3}$/),
      fc.nat().map(seconds => seconds * 1000),
      fc.integer({ min: -720, max: 840 }),
      (plate, capturedAtMs, offsetMinutes) => {
        const localTime = new Date(capturedAtMs + offsetMinutes * 60_000)
          .toISOString()
          .slice(0, 19)
          .replace('T', ' ');
        for (const time of [localTime, new Date(capturedAtMs).toISOString()]) {
          for (const message of createMessages(plate, time)) {
            expect(parsePlateEvent(message, offsetMinutes)).toEqual({
              plate,
              capturedAtMs,
            });
          }
        }
      },
    ),
  );
});

test('any message gives no event, or a plate of letters and digits', () => {
  const text = fc.oneof(fc.string(), fc.string({ unit: 'binary' }));
  const messages = fc.oneof(
    fc.array(fc.jsonValue()),
    fc.tuple(text, text).map(fields => createMessages(...fields)),
  );
  fc.assert(
    fc.property(messages, items => {
      for (const event of items.flatMap(
        item => parsePlateEvent(item, 0) ?? [],
      )) {
        expect(event.plate).toMatch(/^[\p{L}\p{N}]+$/u);
        expect(event.capturedAtMs).not.toBeNaN();
      }
    }),
    { examples: [[['<a>'.repeat(20_000)]]] },
  );
});
