import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { LIVE_EDGE_MS } from '@domivo/domain';
import { IntegrationError } from '../../IntegrationError';
import type { MediaMtxClient } from './client';

const DECODING_TIMEOUT_MS = 10_000;
const SAMPLE_MS = 1_000;
const FFMPEG_ARGUMENTS =
  '-v error -threads 1 -f mp4 -i pipe:0 -frames:v 1 -vf scale=640:-2 -q:v 5 -f mjpeg pipe:1'.split(
    ' ',
  );

/** Returns a JPEG of a recent keyframe, or null for a stream that is offline. */
export async function createThumbnail(
  client: MediaMtxClient,
  streamName: string,
): Promise<Buffer | null> {
  const nowMs = Date.now();
  const ranges = await client.listRecordedRanges(streamName, {
    startMs: nowMs - LIVE_EDGE_MS,
    endMs: nowMs,
  });
  const range = ranges.at(-1);
  if (!range) {
    return null;
  }
  const recording = await client.readRecording(streamName, {
    startMs: Math.max(range.startMs, range.endMs - SAMPLE_MS),
    endMs: range.endMs,
  });
  const decoding = promisify(execFile)('ffmpeg', FFMPEG_ARGUMENTS, {
    encoding: 'buffer',
    timeout: DECODING_TIMEOUT_MS,
  });
  // ffmpeg closes its input after one frame; its exit code reports a failure.
  decoding.child.stdin?.on('error', () => undefined).end(recording);
  try {
    return (await decoding).stdout;
  } catch (error) {
    throw new IntegrationError(
      `ffmpeg thumbnail failed with code=${(error as NodeJS.ErrnoException).code}`,
    );
  }
}
