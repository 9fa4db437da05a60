import type { TimeRange } from '@domivo/domain';
import type { StreamAccess } from './MediaServer';

export function formatArchiveName({ startMs, endMs }: TimeRange): string {
  const startSeconds = Math.floor(startMs / 1000);
  const duration =
    endMs === Infinity ? 'now' : Math.floor(endMs / 1000) - startSeconds;
  return `archive-${startSeconds}-${duration}`;
}

export function formatStreamUrl(
  baseUrl: string,
  { streamName, token }: StreamAccess,
  fileName: string,
): string {
  return `${baseUrl}/${streamName}/${fileName}?token=${token}`;
}
