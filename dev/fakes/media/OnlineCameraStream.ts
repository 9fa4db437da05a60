import type { TimeRange } from '@domivo/domain';
import { FakeStream } from './FakeStream';

/** Covers a live playlist and a player that lags behind it. */
const LIVE_SPAN_MS = 60_000;

/** A backdated stream that also plays live while one of its gaps is in progress. */
export class OnlineCameraStream extends FakeStream {
  override listRecordedRanges(): TimeRange[] {
    const ranges = super.listRecordedRanges();
    const endMs = Date.now();
    const liveStartMs = endMs - LIVE_SPAN_MS;
    const recentRange = ranges.find(range => range.endMs >= liveStartMs);
    return [
      ...ranges.filter(range => range.endMs < liveStartMs),
      { startMs: Math.min(recentRange?.startMs ?? endMs, liveStartMs), endMs },
    ];
  }
}
