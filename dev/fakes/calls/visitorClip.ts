import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

/** An H.264 Annex B stream, written by generateVisitorClip.ts. */
export const VISITOR_CLIP_PATH = fileURLToPath(
  new URL('visitor.h264', import.meta.url),
);
export const FRAMES_PER_SECOND = 15;

const ACCESS_UNIT_DELIMITER = 9;

/** Returns the NAL units of each frame. Each unit fits one RTP packet. */
export function readVisitorFrames(): Buffer[][] {
  const frames: Buffer[][] = [];
  const units = readFileSync(VISITOR_CLIP_PATH, 'latin1')
    .replaceAll('\0\0\0\x01', '\0\0\x01')
    .split('\0\0\x01');
  for (const unit of units) {
    if (unit.charCodeAt(0) === ACCESS_UNIT_DELIMITER) {
      frames.push([]);
    } else {
      frames.at(-1)?.push(Buffer.from(unit, 'latin1'));
    }
  }
  return frames;
}
