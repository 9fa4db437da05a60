import type { ComponentType } from 'react';

export interface VideoPlayerProps {
  /** An HLS playlist. */
  url: string;
  /** Starts at the newest segment. Otherwise at the first, also if the playlist grows. */
  isLive: boolean;
  isPaused: boolean;
  isMuted: boolean;
  /**
   * Called several times a second while frames advance. In a live playlist the
   * origin of `positionSeconds` depends on the platform.
   */
  onProgress(positionSeconds: number): void;
  onEnd(): void;
  onError(): void;
  /** The system asks for a pause, as when headphones are unplugged. */
  onInterruption(): void;
}

/** A picture without controls that fills its parent. */
export type VideoPlayer = ComponentType<VideoPlayerProps>;
