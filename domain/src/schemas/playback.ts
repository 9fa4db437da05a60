import { z } from 'zod';
import { contractScopeSchema, createPageSchema, instantSchema } from './fields';

/** A position closer than this to the present is played live. */
export const LIVE_EDGE_MS = 20_000;

/** Unix milliseconds; `endMs` is exclusive. */
export interface TimeRange {
  startMs: number;
  endMs: number;
}

/** An instant in a query string, in UTC or with an offset. */
export const queryInstantSchema = z.iso.datetime({ offset: true });

/** An address that the media server pulls a stream from. */
export const streamSourceUrlSchema = z
  .url({ protocol: /^(?:rtsps?|rtmps?|https?|hlss?|tshttps?|srt|udp)$/ })
  .regex(/^[!-~]{1,2000}$/);

export const playbackQuerySchema = contractScopeSchema.extend({
  /** Without it, the live stream is returned. */
  startTime: queryInstantSchema.optional(),
});

/** An HLS playlist without gaps, whose first frame is at `startsAt`. */
export const playbackWindowSchema = z.object({
  url: z.string(),
  startsAt: instantSchema,
  /** Null for the live stream. A playlist that ends at the present grows past it. */
  endsAt: instantSchema.nullable(),
});

export const periodSchema = z.object({
  startsAt: instantSchema,
  endsAt: instantSchema,
});

export const recordedRangePageSchema = createPageSchema(periodSchema);

export type PlaybackQuery = z.output<typeof playbackQuerySchema>;
export type PlaybackWindow = z.output<typeof playbackWindowSchema>;
export type Period = z.output<typeof periodSchema>;

export function toTimeRange({ startsAt, endsAt }: Period): TimeRange {
  return { startMs: Date.parse(startsAt), endMs: Date.parse(endsAt) };
}

export function toPeriod({ startMs, endMs }: TimeRange): Period {
  return {
    startsAt: new Date(startMs).toISOString(),
    endsAt: new Date(endMs).toISOString(),
  };
}

/** Returns the non-empty parts of `ranges` that lie inside `bounds`. */
export function intersectRanges(
  ranges: TimeRange[],
  bounds: TimeRange,
): TimeRange[] {
  return ranges
    .map(({ startMs, endMs }) => ({
      startMs: Math.max(startMs, bounds.startMs),
      endMs: Math.min(endMs, bounds.endMs),
    }))
    .filter(({ startMs, endMs }) => startMs < endMs);
}
