import { LIVE_EDGE_MS, type TimeRange } from '@domivo/domain';
import { BufferTarget, Mp4OutputFormat, Output } from 'mediabunny';
import type { StreamAccess } from '../MediaServer';
import type { MediaMtxClient } from './client';
import { readFootage, SEGMENT_SECONDS, startOutput } from './footage';

/**
 * Lists the recorded range at the start of `bounds`. With an `endMs` of Infinity,
 * the playlist grows until that range ends.
 */
export async function createArchivePlaylist(
  client: MediaMtxClient,
  { streamName, token }: StreamAccess,
  bounds: TimeRange,
): Promise<string | null> {
  const nowMs = Date.now();
  const [range, nextRange] = await client.listRecordedRanges(streamName, {
    // The truncated second can still belong to the previous range.
    startMs: bounds.startMs + 1000,
    endMs: Math.min(bounds.endMs, nowMs),
  });
  if (!range || range.startMs > bounds.startMs + 1000) {
    return null;
  }
  const isEvent = bounds.endMs === Infinity;
  const isGrowing =
    isEvent && !nextRange && range.endMs >= nowMs - LIVE_EDGE_MS;
  const startSecond = bounds.startMs / 1000;
  const endSecond = Math.floor(range.endMs / 1000);
  const lines = [
    '#EXTM3U',
    '#EXT-X-VERSION:7',
    `#EXT-X-TARGETDURATION:${SEGMENT_SECONDS}`,
    `#EXT-X-PLAYLIST-TYPE:${isEvent ? 'EVENT' : 'VOD'}`,
    `#EXT-X-PROGRAM-DATE-TIME:${new Date(bounds.startMs).toISOString()}`,
  ];
  for (
    let second = startSecond;
    second < endSecond;
    second += SEGMENT_SECONDS
  ) {
    const durationSeconds = Math.min(SEGMENT_SECONDS, endSecond - second);
    if (isGrowing && durationSeconds < SEGMENT_SECONDS) {
      break;
    }
    const name = `archive-${second}-${durationSeconds}`;
    if (second === startSecond) {
      lines.push(`#EXT-X-MAP:URI="${name}.init.mp4?token=${token}"`);
    }
    lines.push(`#EXTINF:${durationSeconds},`, `${name}.m4s?token=${token}`);
  }
  return [...lines, isGrowing ? '' : '#EXT-X-ENDLIST\n'].join('\n');
}

/** Returns one `part` of a fragmented MP4 whose timestamps are Unix time. */
export async function createArchiveSegment(
  client: MediaMtxClient,
  streamName: string,
  range: TimeRange,
  part: 'initialization' | 'media',
): Promise<Buffer | null> {
  const footage =
    range.endMs - range.startMs <= SEGMENT_SECONDS * 1000 &&
    (await readFootage(client, streamName, range));
  if (!footage) {
    return null;
  }
  const fragmentOffsets: number[] = [];
  const target = new BufferTarget();
  const output = new Output({
    target,
    format: new Mp4OutputFormat({
      fastStart: 'fragmented',
      onMoof: (_data, offset) => fragmentOffsets.push(offset),
    }),
  });
  const writeFootage = await startOutput(output, footage);
  await writeFootage(footage, footage.startSeconds);
  await output.finalize();
  const file = Buffer.from(target.buffer as ArrayBuffer);
  return part === 'media'
    ? file.subarray(fragmentOffsets[0])
    : file.subarray(0, fragmentOffsets[0]);
}
