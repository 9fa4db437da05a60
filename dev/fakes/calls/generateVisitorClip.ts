// Rewrites visitor.h264. Run it with tsx; it needs ffmpeg with libx264.
import { execFileSync } from 'node:child_process';
import sharp from 'sharp';
import { FRAMES_PER_SECOND, VISITOR_CLIP_PATH } from './visitorClip';
import { drawVisitorScene, SCENE_HEIGHT, SCENE_WIDTH } from './visitorScene';

const FRAME_COUNT = 4 * FRAMES_PER_SECOND;

const ENCODER_ARGUMENTS = `
  -y -loglevel error
  -f rawvideo -pixel_format rgba -video_size ${SCENE_WIDTH}x${SCENE_HEIGHT}
  -framerate ${FRAMES_PER_SECOND} -i -
  -c:v libx264 -profile:v baseline -level 3.1 -pix_fmt yuv420p -crf 25
  -x264-params keyint=${FRAMES_PER_SECOND}:slice-max-size=1100:repeat-headers=1:aud=1
  -f h264`;

const frames = await Promise.all(
  Array.from({ length: FRAME_COUNT }, (_, index) =>
    sharp(Buffer.from(drawVisitorScene(index / FRAME_COUNT)))
      .raw()
      .toBuffer(),
  ),
);
execFileSync(
  'ffmpeg',
  [...ENCODER_ARGUMENTS.trim().split(/\s+/), VISITOR_CLIP_PATH],
  { input: Buffer.concat(frames) },
);
