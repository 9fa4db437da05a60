import type { Readable } from 'node:stream';
import type { TimeRange } from '@domivo/domain';

/** A stream and the token that opens it. */
export interface StreamAccess {
  streamName: string;
  token: string;
}

export interface StreamDefinition {
  /** ASCII letters, digits, "-" and "_". */
  streamName: string;
  /** Where the media server pulls the stream from. */
  sourceUrl: string;
  retentionSeconds: number;
}

interface AuthorizationRequest {
  query: unknown;
  body: unknown;
}

/** Records streams and serves them as HLS. A failed call throws IntegrationError. */
export interface MediaServer {
  getLiveUrl(access: StreamAccess): string;
  /**
   * `range` lies inside one recorded range. With an `endMs` of Infinity, the
   * playlist grows as the recording does.
   */
  getArchiveUrl(access: StreamAccess, range: TimeRange): string;
  /** A JPEG of a recent frame. */
  getThumbnailUrl(access: StreamAccess): string;
  /** Returns the recorded parts of `bounds`: disjoint, oldest first. */
  listRecordedRanges(
    streamName: string,
    bounds: TimeRange,
  ): Promise<TimeRange[]>;
  /** Returns one MP4 with the recorded parts of `range`. */
  exportClip(
    access: StreamAccess,
    range: TimeRange,
    signal?: AbortSignal,
  ): Promise<Readable>;
  /** Creates or updates the stream. Recording starts at its creation. */
  ensureStream(definition: StreamDefinition): Promise<void>;
  /** Succeeds for a stream that does not exist. */
  deleteStream(streamName: string): Promise<void>;
  /** Reads the vendor's authorization callback; null when it is malformed. */
  parseAuthorizationRequest(request: AuthorizationRequest): StreamAccess | null;
  /** For a vendor whose callback also asks about this server's own API calls. */
  isServerRequest?(request: AuthorizationRequest): boolean;
  /** For a vendor that loses its streams when it restarts. */
  listStreamNames?(): Promise<string[]>;
  /** For URLs that the vendor cannot serve. Returns null for an unknown file. */
  readStreamFile?(
    access: StreamAccess,
    fileName: string,
    options: { isCacheBypassed: boolean },
  ): Promise<string | Buffer | null>;
}
