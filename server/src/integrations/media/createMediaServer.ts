import { createFlussonicServer } from './flussonic';
import type { MediaConfig } from './mediaConfig';
import { createMediaMtxServer } from './mediaMtx/server';
import type { MediaServer } from './MediaServer';

const ADAPTER_FACTORIES = {
  flussonic: createFlussonicServer,
  mediamtx: createMediaMtxServer,
};

/** Returns null unless MEDIA_URL is configured. */
export function createMediaServer(
  config: MediaConfig & { PUBLIC_URL: string },
): MediaServer | null {
  return config.MEDIA_URL
    ? ADAPTER_FACTORIES[config.MEDIA_SERVER](config, config.MEDIA_URL)
    : null;
}
