import type { TimeRange } from '@domivo/domain';
import { getKeyframeSeconds } from './remuxLoop';

export const SEGMENT_SECONDS = 4;
const LIVE_SEGMENT_COUNT = 5;

/** The completed segments that a live playlist lists now. */
export function getLiveRange(): TimeRange {
  const segmentMs = SEGMENT_SECONDS * 1000;
  const endMs = Math.floor(Date.now() / segmentMs) * segmentMs;
  return { startMs: endMs - LIVE_SEGMENT_COUNT * segmentMs, endMs };
}

/** The completed segments from `startMs` to the present. */
export function getEventRange(startMs: number): TimeRange {
  const nowMs = Date.now();
  const elapsedMs = nowMs - getKeyframeSeconds(startMs) * 1000;
  return { startMs, endMs: nowMs - (elapsedMs % (SEGMENT_SECONDS * 1000)) };
}

function formatSegments({ startMs, endMs }: TimeRange, token: string): string {
  const firstSecond = getKeyframeSeconds(startMs);
  const endSecond = Math.floor(endMs / 1000);
  const lines = [
    `#EXT-X-PROGRAM-DATE-TIME:${new Date(firstSecond * 1000).toISOString()}`,
  ];
  for (
    let second = firstSecond;
    second < endSecond;
    second += SEGMENT_SECONDS
  ) {
    const durationSeconds = Math.min(SEGMENT_SECONDS, endSecond - second);
    lines.push(
      `#EXTINF:${durationSeconds}.000,`,
      `segment-${second}-${durationSeconds}.m4s?token=${token}`,
    );
  }
  return lines.join('\n');
}

export function formatPlaylist(
  type: 'live' | 'EVENT' | 'VOD',
  ranges: TimeRange[],
  token: string,
): string {
  const sequenceNumber = Math.floor(
    (ranges[0]?.startMs ?? 0) / 1000 / SEGMENT_SECONDS,
  );
  return [
    '#EXTM3U',
    '#EXT-X-VERSION:7',
    `#EXT-X-TARGETDURATION:${SEGMENT_SECONDS}`,
    type === 'live'
      ? `#EXT-X-MEDIA-SEQUENCE:${sequenceNumber}`
      : `#EXT-X-PLAYLIST-TYPE:${type}`,
    `#EXT-X-MAP:URI="init.mp4?token=${token}"`,
    ranges
      .map(range => formatSegments(range, token))
      .join('\n#EXT-X-DISCONTINUITY\n'),
    type === 'VOD' ? '#EXT-X-ENDLIST\n' : '',
  ].join('\n');
}
