import type { TimeRange } from '@domivo/domain';
import {
  BufferSource,
  EncodedAudioPacketSource,
  type EncodedPacket,
  EncodedPacketSink,
  EncodedVideoPacketSource,
  Input,
  type InputAudioTrack,
  type InputTrack,
  type InputVideoTrack,
  MP4,
  type Output,
  type VideoCodec,
} from 'mediabunny';
import type { MediaMtxClient } from './client';

/** The longest supported keyframe interval, and the length of an HLS segment. */
export const SEGMENT_SECONDS = 6;
const LOOKBACK_MS = (SEGMENT_SECONDS + 1) * 1000;
/**
 * MediaMTX ends a download when any track reaches its end, so the video can
 * lack a last keyframe that the next range would start from.
 */
const LOOKAHEAD_MS = 2_000;

/** Packets that begin with a keyframe. Times are Unix seconds. */
export interface Footage {
  startSeconds: number;
  endSeconds: number;
  videoCodec: VideoCodec;
  videoTrack: InputVideoTrack;
  videoPackets: EncodedPacket[];
  /** Null unless it is AAC, which every phone plays. */
  audioTrack: InputAudioTrack | null;
  audioPackets: EncodedPacket[];
}

async function readPackets(
  track: InputTrack,
  startMs: number,
): Promise<EncodedPacket[]> {
  const packets: EncodedPacket[] = [];
  for await (const packet of new EncodedPacketSink(track).packets()) {
    packets.push(
      packet.clone({ timestamp: packet.timestamp + startMs / 1000 }),
    );
  }
  return packets;
}

function isBefore({ timestamp }: EncodedPacket, timeMs: number): boolean {
  return Math.round(timestamp * 1000) < timeMs;
}

function findKeyframeIndex(packets: EncodedPacket[], beforeMs: number): number {
  return packets.findLastIndex(
    packet => packet.type === 'key' && isBefore(packet, beforeMs),
  );
}

/**
 * Reads `range` with each bound moved back to a keyframe, so that adjacent
 * ranges join without a lost or repeated frame. Returns null without video.
 */
export async function readFootage(
  client: MediaMtxClient,
  streamName: string,
  range: TimeRange,
  { isEndExact, signal }: { isEndExact?: boolean; signal?: AbortSignal } = {},
): Promise<Footage | null> {
  const recordedRanges = await client.listRecordedRanges(streamName, {
    startMs: range.startMs - LOOKBACK_MS,
    endMs: range.endMs + LOOKAHEAD_MS,
  });
  const sourceRange = recordedRanges.findLast(
    ({ startMs }) => startMs < range.endMs,
  );
  if (!sourceRange || sourceRange.endMs <= range.startMs) {
    return null;
  }
  const input = new Input({
    formats: [MP4],
    source: new BufferSource(
      await client.readRecording(streamName, sourceRange, signal),
    ),
  });
  const videoTrack = await input.getPrimaryVideoTrack();
  const videoCodec = await videoTrack?.getCodec();
  if (!videoTrack || !videoCodec) {
    return null;
  }
  const sourcePackets = await readPackets(videoTrack, sourceRange.startMs);
  const packets = sourcePackets.slice(
    0,
    sourcePackets.findLastIndex(packet => isBefore(packet, range.endMs)) + 1,
  );
  const startIndex = Math.max(
    findKeyframeIndex(packets, range.startMs),
    packets.findIndex(({ type }) => type === 'key'),
  );
  const startSeconds = packets[startIndex]?.timestamp;
  if (startSeconds === undefined) {
    return null;
  }
  const endIndex = findKeyframeIndex(packets, range.endMs);
  const nextKeyframe =
    isEndExact || endIndex <= startIndex ? undefined : packets[endIndex];
  const endSeconds =
    nextKeyframe?.timestamp ??
    Math.max(...packets.map(({ timestamp, duration }) => timestamp + duration));

  const primaryAudioTrack = await input.getPrimaryAudioTrack();
  const audioTrack =
    (await primaryAudioTrack?.getCodec()) === 'aac' ? primaryAudioTrack : null;
  const audioPackets = audioTrack
    ? await readPackets(audioTrack, sourceRange.startMs)
    : [];
  return {
    startSeconds,
    endSeconds,
    videoCodec,
    videoTrack,
    videoPackets: packets.slice(startIndex, nextKeyframe && endIndex),
    audioTrack,
    audioPackets: audioPackets.filter(
      ({ timestamp }) => timestamp >= startSeconds && timestamp < endSeconds,
    ),
  };
}

/** Adds `footage` to an output, with its first frame at `outputSeconds`. */
export type FootageWriter = (
  footage: Footage,
  outputSeconds: number,
) => Promise<void>;

/** Starts `output` with the tracks of the given footage. */
export async function startOutput(
  output: Output,
  { videoCodec, videoTrack, audioTrack }: Footage,
): Promise<FootageWriter> {
  const videoSource = new EncodedVideoPacketSource(videoCodec);
  const audioSource = audioTrack && new EncodedAudioPacketSource('aac');
  const videoConfig = (await videoTrack.getDecoderConfig()) ?? undefined;
  const audioConfig = (await audioTrack?.getDecoderConfig()) ?? undefined;
  output.addVideoTrack(videoSource);
  if (audioSource) {
    output.addAudioTrack(audioSource);
  }
  await output.start();

  return async (footage, outputSeconds) => {
    const shiftPacket = (packet: EncodedPacket): EncodedPacket =>
      packet.clone({
        timestamp: packet.timestamp - footage.startSeconds + outputSeconds,
      });
    for (const packet of footage.videoPackets) {
      await videoSource.add(shiftPacket(packet), {
        decoderConfig: videoConfig,
      });
    }
    for (const packet of footage.audioPackets) {
      await audioSource?.add(shiftPacket(packet), {
        decoderConfig: audioConfig,
      });
    }
  };
}
