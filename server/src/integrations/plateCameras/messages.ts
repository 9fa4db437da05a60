import { optionalPlateSchema } from '@domivo/domain';
import { DomUtils, parseDocument } from 'htmlparser2';
import { z } from 'zod';

export interface PlateEvent {
  plate: string;
  /** Unix milliseconds on the camera's clock; null without a readable time. */
  capturedAtMs: number | null;
}

interface EventFields {
  plateText?: string;
  timeText?: string;
}

/** What cameras report for a plate that they could not read. */
const PLATE_PLACEHOLDERS = /^(?:UNKNOWN|NOPLATE|NONE|UNLICENSED|无车牌|0+)$/;

const dahuaMessageSchema = z.object({
  Picture: z.object({
    Plate: z.object({ PlateNumber: z.string() }),
    SnapInfo: z
      .object({ SnapTime: z.string(), AccurateTime: z.string() })
      .partial()
      .optional(),
  }),
});

function readDahuaFields(message: unknown): EventFields {
  const picture = dahuaMessageSchema.safeParse(message).data?.Picture;
  return {
    plateText: picture?.Plate.PlateNumber,
    timeText: picture?.SnapInfo?.SnapTime ?? picture?.SnapInfo?.AccurateTime,
  };
}

function readHikvisionFields(xml: string): EventFields {
  const document = parseDocument(xml, { xmlMode: true });
  const readElement = (name: string): string =>
    DomUtils.textContent(
      DomUtils.getElementsByTagName(
        name,
        document,
        true,
        1,
      )[0]?.children.filter(node => !('children' in node)) ?? [],
    );
  return {
    plateText: readElement('licensePlate'),
    timeText: readElement('dateTime'),
  };
}

function parseCaptureTime(
  text: string,
  utcOffsetMinutes: number,
): number | null {
  const [, date, time, offset] =
    /^(\d{4}-\d\d-\d\d)[T ]([\d:.]+)(Z|[+-]\d\d:\d\d)?$/.exec(text.trim()) ??
    [];
  const timeMs = Date.parse(`${date}T${time}${offset ?? 'Z'}`);
  if (Number.isNaN(timeMs)) {
    return null;
  }
  return offset ? timeMs : timeMs - utcOffsetMinutes * 60_000;
}

/**
 * `message` is Hikvision's XML text or Dahua's parsed JSON. A time without an
 * offset has `utcOffsetMinutes`. Returns null for a message without a readable
 * plate, such as a heartbeat.
 */
export function parsePlateEvent(
  message: unknown,
  utcOffsetMinutes: number,
): PlateEvent | null {
  const { plateText, timeText = '' } =
    typeof message === 'string'
      ? readHikvisionFields(message)
      : readDahuaFields(message);
  const plate = optionalPlateSchema.safeParse(plateText).data;
  return plate && !PLATE_PLACEHOLDERS.test(plate)
    ? { plate, capturedAtMs: parseCaptureTime(timeText, utcOffsetMinutes) }
    : null;
}
