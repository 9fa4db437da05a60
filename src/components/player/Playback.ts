import { LIVE_EDGE_MS, type PlaybackWindow } from '@domivo/domain';
import {
  type ApiError,
  type ApiErrorCode,
  toApiError,
} from '../../services/apiError';
import { Emitter } from '../../utils/Emitter';

/** HLS players start about three segments behind the present. */
const LIVE_LATENCY_MS = 12_000;
/** A window that arrives sooner replaces the previous one in a single render. */
const RELEASE_DELAY_MS = 100;
const BUFFERING_TIMEOUT_MS = 1_500;
export const STALL_TIMEOUT_MS = 12_000;
const FIRST_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 15_000;

/** Repeating the request cannot change these answers. */
const REFUSAL_CODES: ApiErrorCode[] = [
  'forbidden',
  'not_found',
  'service_suspended',
  'service_not_connected',
];

export interface PlaybackState {
  status: 'loading' | 'playing' | 'reconnecting' | 'refused';
  /** `id` differs at each opening, also when `url` does not. */
  source: (PlaybackWindow & { id: number }) | null;
  /** Null when the stream failed and not the request for it. */
  error: ApiError | null;
  isLive: boolean;
  isPaused: boolean;
  isMuted: boolean;
}

interface PlaybackDependencies {
  loadWindow(startTime: string | undefined): Promise<PlaybackWindow>;
  getServerTime(): number;
}

/**
 * Plays one stream as a sequence of windows. Positions are Unix milliseconds on
 * the server's clock. Its public functions are bound.
 */
export class Playback {
  private state: PlaybackState = {
    status: 'loading',
    source: null,
    error: null,
    isLive: true,
    isPaused: false,
    isMuted: false,
  };
  private positionMs: number;
  private isActive = false;
  private requestId = 0;
  private failureCount = 0;
  private lastProgress = { positionSeconds: 0, deviceTimeMs: 0 };
  /** The release delay, the stall timeout or the retry delay. */
  private timer?: ReturnType<typeof setTimeout>;
  private prefetch?: {
    positionMs: number;
    result: Promise<PlaybackWindow | ApiError>;
  };
  private readonly changes = new Emitter<void>();

  constructor(
    private readonly dependencies: PlaybackDependencies,
    startMs?: number,
  ) {
    this.state.isLive = startMs === undefined;
    this.positionMs = startMs ?? dependencies.getServerTime();
  }

  subscribe = (listener: () => void): (() => void) =>
    this.changes.subscribe(listener);

  getState = (): PlaybackState => this.state;

  /** The time of the picture on screen. */
  getPositionMs = (): number => this.positionMs;

  /** An inactive playback holds no source, and later resumes at its position. */
  setActive = (isActive: boolean): void => {
    if (isActive !== this.isActive) {
      this.isActive = isActive;
      this.reload();
    }
  };

  /** The server moves a position that is not recorded to the next that is. */
  seekTo = (positionMs: number): void => {
    const nowMs = this.dependencies.getServerTime();
    this.positionMs = Math.min(positionMs, nowMs - LIVE_LATENCY_MS);
    this.restartPlayback({
      isLive: this.isAtLiveEdge(positionMs),
      isPaused: false,
    });
  };

  /** Requests the window that a `seekTo(positionMs)` is about to need. */
  prefetchWindow = (positionMs: number): void => {
    this.prefetch = { positionMs, result: this.requestWindow(positionMs) };
  };

  skipBy = (offsetMs: number): void => this.seekTo(this.positionMs + offsetMs);

  goLive = (): void => this.seekTo(Infinity);

  setMuted = (isMuted: boolean): void => this.updateState({ isMuted });

  pause = (): void => {
    if (this.state.source) {
      clearTimeout(this.timer);
    }
    this.updateState({ isPaused: true, isLive: false });
  };

  resume = (): void => {
    const { source } = this.state;
    if (source && (source.endsAt || this.isAtLiveEdge(this.positionMs))) {
      this.lastProgress.deviceTimeMs = Date.now();
      this.updateState({ isPaused: false, isLive: !source.endsAt });
      this.startStallTimer();
    } else {
      // A live playlist has moved on, so the archive continues from the pause.
      this.seekTo(this.positionMs);
    }
  };

  reload = (): void => this.restartPlayback({});

  handleProgress = (positionSeconds: number): void => {
    const { source, status, isPaused } = this.state;
    if (
      !source ||
      isPaused ||
      positionSeconds === this.lastProgress.positionSeconds
    ) {
      return;
    }
    const deviceTimeMs = Date.now();
    this.positionMs = source.endsAt
      ? Date.parse(source.startsAt) + positionSeconds * 1000
      : this.positionMs +
        Math.min(
          deviceTimeMs - this.lastProgress.deviceTimeMs,
          BUFFERING_TIMEOUT_MS,
        );
    this.lastProgress = { positionSeconds, deviceTimeMs };
    this.failureCount = 0;
    this.startStallTimer();
    if (status === 'playing') {
      this.changes.emit();
    } else {
      this.updateState({ status: 'playing', error: null });
    }
  };

  handleEnd = (): void => {
    const endsAt = this.state.source?.endsAt;
    if (endsAt) {
      this.seekTo(Math.max(Date.parse(endsAt), this.positionMs));
    } else {
      this.handleError();
    }
  };

  handleError = (): void => {
    if (this.state.source) {
      this.scheduleRetry(null);
    }
  };

  private isAtLiveEdge(positionMs: number): boolean {
    return positionMs >= this.dependencies.getServerTime() - LIVE_EDGE_MS;
  }

  private restartPlayback(changes: Partial<PlaybackState>): void {
    this.failureCount = 0;
    void this.openWindow({ ...changes, status: 'loading', error: null });
  }

  private updateState(changes: Partial<PlaybackState>): void {
    this.state = { ...this.state, ...changes };
    this.changes.emit();
  }

  private setTimer(delayMs: number, callback: () => void): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(callback, delayMs);
  }

  private startStallTimer(): void {
    this.setTimer(BUFFERING_TIMEOUT_MS, () => {
      if (this.state.status === 'playing') {
        this.updateState({ status: 'loading' });
      }
      this.setTimer(STALL_TIMEOUT_MS - BUFFERING_TIMEOUT_MS, this.handleError);
    });
  }

  private scheduleRetry(error: ApiError | null): void {
    const delayMs = FIRST_RETRY_DELAY_MS * 2 ** this.failureCount++;
    this.updateState({ status: 'reconnecting', source: null, error });
    this.setTimer(Math.min(delayMs, MAX_RETRY_DELAY_MS), () =>
      this.openWindow(),
    );
  }

  /** Without `positionMs`, the window is the live stream. */
  private requestWindow(
    positionMs?: number,
  ): Promise<PlaybackWindow | ApiError> {
    return this.dependencies
      .loadWindow(
        positionMs === undefined
          ? undefined
          : new Date(positionMs).toISOString(),
      )
      .catch(toApiError);
  }

  private async openWindow(changes?: Partial<PlaybackState>): Promise<void> {
    const id = ++this.requestId;
    this.state = { ...this.state, ...changes, source: null };
    if (!this.isActive) {
      clearTimeout(this.timer);
      this.changes.emit();
      return;
    }
    this.setTimer(RELEASE_DELAY_MS, () => this.changes.emit());
    const positionMs = this.state.isLive ? undefined : this.positionMs;
    const { prefetch } = this;
    this.prefetch = undefined;
    const result = await (prefetch && prefetch.positionMs === positionMs
      ? prefetch.result
      : this.requestWindow(positionMs));
    if (id !== this.requestId) {
      return;
    }
    if ('url' in result) {
      const isLive = result.endsAt === null;
      this.positionMs =
        Date.parse(result.startsAt) - (isLive ? LIVE_LATENCY_MS : 0);
      this.lastProgress = { positionSeconds: 0, deviceTimeMs: Date.now() };
      this.updateState({
        source: { ...result, id },
        isLive: isLive && !this.state.isPaused,
      });
      if (!this.state.isPaused) {
        this.startStallTimer();
      }
    } else if (REFUSAL_CODES.includes(result.code)) {
      this.updateState({ status: 'refused', error: result });
    } else {
      this.scheduleRetry(result);
    }
  }
}
