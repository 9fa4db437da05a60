import { readFile } from 'node:fs/promises';
import type { TimeRange } from '@domivo/domain';
import {
  BufferSource,
  BufferTarget,
  EncodedAudioPacketSource,
  type EncodedPacket,
  EncodedPacketSink,
  EncodedVideoPacketSource,
  Input,
  type InputAudioTrack,
  type InputTrack,
  type InputVideoTrack,
  type IsobmffOutputFormatOptions,
  MP4,
  Mp4OutputFormat,
  Output,
} from 'mediabunny';
import {
  getLoopPath,
  KEYFRAME_INTERVAL_SECONDS,
  LOOP_SECONDS,
  type Scene,
} from './loopFormat';

interface Loop {
  videoTrack: InputVideoTrack;
  audioTrack: InputAudioTrack;
  videoPackets: EncodedPacket[];
  audioPackets: EncodedPacket[];
}

const loops = new Map<Scene, Promise<Loop>>();

async function readPackets(track: InputTrack): Promise<EncodedPacket[]> {
  const packets: EncodedPacket[] = [];
  for await (const packet of new EncodedPacketSink(track).packets()) {
    // The AAC encoder adds a frame before the start.
    if (packet.timestamp >= 0 && packet.timestamp < LOOP_SECONDS) {
      packets.push(packet);
    }
  }
  return packets;
}

async function readLoop(scene: Scene): Promise<Loop> {
  const input = new Input({
    formats: [MP4],
    source: new BufferSource(await readFile(getLoopPath(scene, 'mp4'))),
  });
  const videoTrack = await input.getPrimaryVideoTrack();
  const audioTrack = await input.getPrimaryAudioTrack();
  if (!videoTrack || !audioTrack) {
    throw new Error(`loop scene=${scene} lacks a video or an audio track`);
  }
  return {
    videoTrack,
    audioTrack,
    videoPackets: await readPackets(videoTrack),
    audioPackets: await readPackets(audioTrack),
  };
}

/** Yields a span of a loop that has repeated since the Unix epoch. */
function* repeatPackets(
  packets: EncodedPacket[],
  startSeconds: number,
  durationSeconds: number,
  outputStartSeconds: number,
): Generator<EncodedPacket> {
  const rate = packets.length / LOOP_SECONDS;
  const firstIndex = Math.ceil(outputStartSeconds * rate);
  const sourceOffset = Math.ceil(startSeconds * rate) - firstIndex;
  for (
    let index = firstIndex;
    index < (outputStartSeconds + durationSeconds) * rate;
    index++
  ) {
    const packet = packets[(index + sourceOffset) % packets.length];
    if (packet) {
      yield packet.clone({ timestamp: index / rate, duration: 1 / rate });
    }
  }
}

export function getKeyframeSeconds(timeMs: number): number {
  return (
    Math.floor(timeMs / 1000 / KEYFRAME_INTERVAL_SECONDS) *
    KEYFRAME_INTERVAL_SECONDS
  );
}

/** Writes `ranges` one after another, from the timestamp `startSeconds`. */
async function remuxLoop(
  scene: Scene,
  ranges: TimeRange[],
  startSeconds: number,
  formatOptions: IsobmffOutputFormatOptions,
): Promise<Buffer> {
  const pendingLoop = loops.get(scene) ?? readLoop(scene);
  loops.set(scene, pendingLoop);
  const loop = await pendingLoop;
  const videoMetadata = {
    decoderConfig: (await loop.videoTrack.getDecoderConfig()) ?? undefined,
  };
  const audioMetadata = {
    decoderConfig: (await loop.audioTrack.getDecoderConfig()) ?? undefined,
  };

  const output = new Output({
    format: new Mp4OutputFormat(formatOptions),
    target: new BufferTarget(),
  });
  const videoSource = new EncodedVideoPacketSource('avc');
  const audioSource = new EncodedAudioPacketSource('aac');
  output.addVideoTrack(videoSource, {
    frameRate: loop.videoPackets.length / LOOP_SECONDS,
  });
  output.addAudioTrack(audioSource);
  await output.start();
  let outputSeconds = startSeconds;
  for (const { startMs, endMs } of ranges) {
    const durationSeconds = Math.round((endMs - startMs) / 1000);
    const span = [
      getKeyframeSeconds(startMs),
      durationSeconds,
      outputSeconds,
    ] as const;
    for (const packet of repeatPackets(loop.videoPackets, ...span)) {
      await videoSource.add(packet, videoMetadata);
    }
    for (const packet of repeatPackets(loop.audioPackets, ...span)) {
      await audioSource.add(packet, audioMetadata);
    }
    outputSeconds += durationSeconds;
  }
  await output.finalize();
  return Buffer.from(output.target.buffer ?? new ArrayBuffer(0));
}

export function createClip(scene: Scene, ranges: TimeRange[]): Promise<Buffer> {
  return remuxLoop(scene, ranges, 0, { fastStart: 'in-memory' });
}

/** Returns fragmented MP4 whose timestamps are Unix time. */
export async function createSegment(
  scene: Scene,
  range: TimeRange,
): Promise<{ initialization: Buffer; media: Buffer }> {
  let mediaOffset: number | undefined;
  const file = await remuxLoop(
    scene,
    [range],
    getKeyframeSeconds(range.startMs),
    {
      fastStart: 'fragmented',
      onMoof: (_data, position) => (mediaOffset ??= position),
    },
  );
  return {
    initialization: file.subarray(0, mediaOffset),
    media: file.subarray(mediaOffset),
  };
}
