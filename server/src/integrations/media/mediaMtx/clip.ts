import { mkdtemp, open, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { Readable } from 'node:stream';
import type { TimeRange } from '@domivo/domain';
import { FilePathTarget, Mp4OutputFormat, Output } from 'mediabunny';
import { IntegrationError } from '../../IntegrationError';
import type { MediaMtxClient } from './client';
import {
  type Footage,
  type FootageWriter,
  readFootage,
  startOutput,
} from './footage';

/** This much footage is in memory at a time. */
const CHUNK_MS = 10_000;
/** MediaMTX refuses a range that holds no frame. */
const MIN_RANGE_MS = 500;

async function* readChunks(
  client: MediaMtxClient,
  streamName: string,
  bounds: TimeRange,
  signal?: AbortSignal,
): AsyncGenerator<Footage> {
  const ranges = await client.listRecordedRanges(streamName, bounds);
  for (const range of ranges.filter(
    ({ startMs, endMs }) => endMs - startMs >= MIN_RANGE_MS,
  )) {
    for (
      let startMs = range.startMs;
      startMs < range.endMs;
      startMs += CHUNK_MS
    ) {
      const endMs = Math.min(startMs + CHUNK_MS, range.endMs);
      const footage = await readFootage(
        client,
        streamName,
        { startMs, endMs },
        { isEndExact: endMs === range.endMs, signal },
      );
      if (footage) {
        yield footage;
      }
    }
  }
}

/** Joins the recorded parts of `bounds`; MediaMTX's own export stops at a gap. */
export async function joinRecordings(
  client: MediaMtxClient,
  streamName: string,
  bounds: TimeRange,
  signal?: AbortSignal,
): Promise<Readable> {
  const directory = await mkdtemp(path.join(tmpdir(), 'domivo-clip-'));
  const filePath = path.join(directory, 'clip.mp4');
  const output = new Output({
    format: new Mp4OutputFormat({ fastStart: false }),
    target: new FilePathTarget(filePath),
  });
  try {
    let writeFootage: FootageWriter | undefined;
    let outputSeconds = 0;
    for await (const footage of readChunks(
      client,
      streamName,
      bounds,
      signal,
    )) {
      writeFootage ??= await startOutput(output, footage);
      await writeFootage(footage, outputSeconds);
      outputSeconds += footage.endSeconds - footage.startSeconds;
    }
    if (!writeFootage) {
      throw new IntegrationError(
        `MediaMTX has no video between startMs=${bounds.startMs} and endMs=${bounds.endMs}`,
      );
    }
    await output.finalize();
    // An open file stays readable after its removal.
    return (await open(filePath)).createReadStream();
  } catch (error) {
    await output.cancel();
    throw error;
  } finally {
    await rm(directory, { recursive: true });
  }
}
