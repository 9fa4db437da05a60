import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { encodePhoto } from '../uploads/photoEncoding';

const LOGO_SIDE_PIXELS = 192;

/** Returns the logo columns for a JPEG, PNG or WebP image, centred on white. */
export async function encodeLogo(
  image: Buffer,
): Promise<{ logoId: string; logoContent: string }> {
  const content = await sharp(await encodePhoto(image))
    .resize(LOGO_SIDE_PIXELS, LOGO_SIDE_PIXELS, {
      fit: 'contain',
      background: 'white',
    })
    .png({ palette: true, colours: 64 })
    .toBuffer();
  return { logoId: randomUUID(), logoContent: content.toString('base64') };
}
