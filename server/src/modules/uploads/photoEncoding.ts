import { MAX_PHOTO_SIDE_PIXELS } from '@domivo/domain';
import sharp from 'sharp';
import { ProblemError } from '../../http/problems';

const MAX_PHOTO_PIXEL_COUNT = 64_000_000;

/** JPEG, PNG and WebP, in hexadecimal. No other decoder sees users' bytes. */
const SUPPORTED_SIGNATURE = /^(?:ffd8ff|89504e47|52494646.{8}57454250)/;
const SIGNATURE_BYTE_COUNT = 12;

function refuseContent(): never {
  throw new ProblemError(
    'photo_unsupported',
    'the file is not an intact JPEG, PNG or WebP image; convert HEIC to JPEG first',
  );
}

/** Returns an upright JPEG without the metadata of `content`, such as its location. */
export async function encodePhoto(
  content: Buffer,
  maxSidePixels: number = MAX_PHOTO_SIDE_PIXELS,
): Promise<Buffer> {
  if (
    !SUPPORTED_SIGNATURE.test(content.toString('hex', 0, SIGNATURE_BYTE_COUNT))
  ) {
    refuseContent();
  }
  // Some phones write JPEG files that decode correctly but with a warning.
  const image = sharp(content, { failOn: 'error', limitInputPixels: false });
  const { width, height } = await image.metadata().catch(refuseContent);
  if (width * height > MAX_PHOTO_PIXEL_COUNT) {
    throw new ProblemError(
      'photo_resolution_too_high',
      `pixelCount=${width * height} exceeds MAX_PHOTO_PIXEL_COUNT=${MAX_PHOTO_PIXEL_COUNT}`,
    );
  }
  return image
    .autoOrient()
    .resize(maxSidePixels, maxSidePixels, {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .flatten({ background: 'white' })
    .jpeg()
    .toBuffer()
    .catch(refuseContent);
}
