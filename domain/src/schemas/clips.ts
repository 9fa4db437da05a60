import { z } from 'zod';
import { idSchema, instantSchema } from './fields';
import {
  intersectRanges,
  queryInstantSchema,
  type TimeRange,
} from './playback';

export const MIN_CLIP_DURATION_SECONDS = 10;
export const MAX_CLIP_DURATION_SECONDS = 30 * 60;
export const MAX_CONCURRENT_DOWNLOADS = 3;
export const CLIP_STATUSES = ['queued', 'ready', 'failed'] as const;

export function getClipDurationError({
  startMs,
  endMs,
}: TimeRange): 'clip_too_short' | 'clip_too_long' | null {
  const durationSeconds = (endMs - startMs) / 1000;
  if (durationSeconds < MIN_CLIP_DURATION_SECONDS) {
    return 'clip_too_short';
  }
  return durationSeconds > MAX_CLIP_DURATION_SECONDS ? 'clip_too_long' : null;
}

/** Returns how many whole seconds of `clipRange` are recorded. */
export function getRecordedSeconds(
  recordedRanges: TimeRange[],
  clipRange: TimeRange,
): number {
  const recordedMs = intersectRanges(recordedRanges, clipRange).reduce(
    (totalMs, { startMs, endMs }) => totalMs + endMs - startMs,
    0,
  );
  return Math.floor(recordedMs / 1000);
}

export function getClipRange(clip: {
  from: string | Date;
  to: string | Date;
}): TimeRange {
  return {
    startMs: new Date(clip.from).getTime(),
    endMs: new Date(clip.to).getTime(),
  };
}

export const clipRequestSchema = z
  .object({ from: queryInstantSchema, to: queryInstantSchema })
  .superRefine((request, context) => {
    const message = getClipDurationError(getClipRange(request));
    if (message) {
      context.addIssue({ code: 'custom', path: ['to'], message });
    }
  });

export const clipSchema = z.object({
  id: idSchema,
  cameraId: idSchema,
  from: instantSchema,
  to: instantSchema,
  status: z.enum(CLIP_STATUSES),
  /** Less than `to` minus `from` when the clip spans a recording gap. */
  durationSeconds: z.int(),
  /** These two are null until the clip is ready. */
  downloadUrl: z.string().nullable(),
  byteCount: z.int().nullable(),
  expiresAt: instantSchema,
});

export type ClipRequest = z.output<typeof clipRequestSchema>;
export type Clip = z.output<typeof clipSchema>;
