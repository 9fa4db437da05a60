import { readFile } from 'node:fs/promises';
import { BufferTarget, Mp4OutputFormat, Output } from 'mediabunny';
import { expect, test } from 'vitest';
import { getLoopPath } from '../../../../../dev/fakes/media/loopFormat';
import { readFootage, startOutput } from './footage';

const completeClient = {
  listRecordedRanges: async (_streamName, { endMs }) => [{ startMs: 0, endMs }],
  readRecording: () => readFile(getLoopPath('courtyard', 'mp4')),
};

/** Ends the video 500 ms early, as MediaMTX does when the sound is ahead of it. */
const truncatingClient = {
  ...completeClient,
  async readRecording(streamName, { endMs }) {
    const range = { startMs: 0, endMs: endMs - 500 };
    const footage = await readFootage(completeClient, streamName, range, {
      isEndExact: true,
    });
    const output = new Output({
      target: new BufferTarget(),
      format: new Mp4OutputFormat(),
    });
    const writeFootage = await startOutput(output, footage);
    await writeFootage(footage, 0);
    await output.finalize();
    return Buffer.from(output.target.buffer);
  },
};

test('ranges that meet just after a keyframe join without a gap', async () => {
  const firstFootage = await readFootage(truncatingClient, 'yard', {
    startMs: 0,
    endMs: 4_200,
  });
  const secondFootage = await readFootage(
    truncatingClient,
    'yard',
    { startMs: 4_200, endMs: 7_000 },
    { isEndExact: true },
  );
  expect(firstFootage.endSeconds).toBe(secondFootage.startSeconds);
  expect(secondFootage.endSeconds).toBeCloseTo(7, 0);
});
