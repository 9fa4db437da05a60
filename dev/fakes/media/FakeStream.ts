import { intersectRanges, MINUTE_MS, type TimeRange } from '@domivo/domain';
import { CAMERA_SCENES, type Scene, SCENES } from './loopFormat';
import { getLiveRange } from './playlists';

/** A camera's backdated archive has a gap from 04:05 to 04:15 UTC, and so every six hours. */
const GAP_INTERVAL_MS = 360 * MINUTE_MS;
const GAP_END_OFFSET_MS = 255 * MINUTE_MS;
const GAP_DURATION_MS = 10 * MINUTE_MS;

export interface FakeStreamSettings {
  sourceUrl: string;
  retentionSeconds: number;
  authorizationUrl: string;
}

function getPreviousGapEndMs(timeMs: number): number {
  return timeMs - ((timeMs - GAP_END_OFFSET_MS) % GAP_INTERVAL_MS);
}

export class FakeStream {
  /** A new stream starts with one live playlist, so that it plays at once. */
  recordingStartMs = getLiveRange().startMs;
  /** No gap is later, so live and recent video play at any time of day. */
  private readonly lastGapEndMs = getPreviousGapEndMs(this.recordingStartMs);

  constructor(public settings: FakeStreamSettings) {}

  /** The scene that the source URL names, or else a camera's. */
  getScene(): Scene {
    return (
      SCENES.find(scene => this.settings.sourceUrl.includes(scene)) ??
      CAMERA_SCENES[0]
    );
  }

  listRecordedRanges(): TimeRange[] {
    const endMs = Date.now();
    const startMs = Math.max(
      this.recordingStartMs,
      endMs - this.settings.retentionSeconds * 1000,
    );
    if (!CAMERA_SCENES.some(scene => scene === this.getScene())) {
      return [{ startMs, endMs }];
    }
    const ranges: TimeRange[] = [];
    for (
      let timeMs = getPreviousGapEndMs(startMs);
      timeMs < this.lastGapEndMs;
      timeMs += GAP_INTERVAL_MS
    ) {
      ranges.push({
        startMs: timeMs,
        endMs: timeMs + GAP_INTERVAL_MS - GAP_DURATION_MS,
      });
    }
    ranges.push({ startMs: this.lastGapEndMs, endMs });
    return intersectRanges(ranges, { startMs, endMs });
  }
}
