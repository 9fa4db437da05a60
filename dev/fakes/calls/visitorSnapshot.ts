import sharp from 'sharp';
import { drawVisitorScene } from './visitorScene';

let snapshot: Promise<Buffer> | undefined;

/** The first frame of the fake panel's video, as a JPEG. */
export function getVisitorSnapshot(): Promise<Buffer> {
  snapshot ??= sharp(Buffer.from(drawVisitorScene(0).trim()))
    .jpeg()
    .toBuffer();
  return snapshot;
}
