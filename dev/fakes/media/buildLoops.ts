// Rewrites ./loops from ./scenes. It needs ffmpeg with libx264 on PATH:
// npx tsx dev/fakes/media/buildLoops.ts
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { pipeline } from 'node:stream/promises';
import sharp, { type Sharp } from 'sharp';
import {
  getLoopPath,
  KEYFRAME_INTERVAL_SECONDS,
  LOOP_SECONDS,
  type Scene,
  SCENES,
  TV_SCENES,
} from './loopFormat';
import { drawCourtyard, drawHallway, drawParking } from './scenes/cameraScenes';
import type { SceneRenderer } from './scenes/shapes';
import { drawLandscape, drawPitch, drawStudio } from './scenes/tvScenes';

const FRAME_RATE = 15;
const FRAME_COUNT = FRAME_RATE * LOOP_SECONDS;
/** A quiet major chord that swells every six seconds. */
const TV_AUDIO =
  '0.015*sin(PI*t/6)^2*(sin(2*PI*220*t)+sin(2*PI*277*t)+sin(2*PI*330*t))';

const RENDERERS: Record<Scene, SceneRenderer> = {
  studio: drawStudio,
  pitch: drawPitch,
  landscape: drawLandscape,
  courtyard: drawCourtyard,
  hallway: drawHallway,
  parking: drawParking,
};

function renderFrame(scene: Scene, frameIndex: number): Sharp {
  const content = RENDERERS[scene](frameIndex / FRAME_COUNT);
  return sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="640" height="360">${content}</svg>`,
    ),
  );
}

async function* renderFrames(scene: Scene): AsyncGenerator<Buffer> {
  for (let frameIndex = 0; frameIndex < FRAME_COUNT; frameIndex++) {
    yield renderFrame(scene, frameIndex).raw().toBuffer();
  }
}

async function buildLoop(scene: Scene): Promise<void> {
  await renderFrame(scene, 0).jpeg().toFile(getLoopPath(scene, 'jpg'));
  const audio = TV_SCENES.some(name => name === scene) ? TV_AUDIO : '0';
  const options = `-y -loglevel error
    -f rawvideo -pix_fmt rgba -s 640x360 -r ${FRAME_RATE} -i -
    -f lavfi -i aevalsrc=${audio}:s=32000:d=${LOOP_SECONDS}
    -c:v libx264 -profile:v main -pix_fmt yuv420p -crf 23 -bf 0 -sc_threshold 0
    -g ${FRAME_RATE * KEYFRAME_INTERVAL_SECONDS} -c:a aac -b:a 24k`;
  const encoder = spawn(
    'ffmpeg',
    [...options.split(/\s+/), getLoopPath(scene, 'mp4')],
    { stdio: ['pipe', 'inherit', 'inherit'] },
  );
  const [[exitCode]] = await Promise.all([
    once(encoder, 'close'),
    pipeline(renderFrames(scene), encoder.stdin),
  ]);
  if (exitCode !== 0) {
    throw new Error(`ffmpeg for scene=${scene} returned exitCode=${exitCode}`);
  }
}

await Promise.all(SCENES.map(buildLoop));
