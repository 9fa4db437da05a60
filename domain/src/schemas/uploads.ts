import { z } from 'zod';
import { idSchema } from './fields';

export const MAX_PHOTO_COUNT = 3;
export const MAX_PHOTO_BYTES = 10 * 1024 * 1024;
/** A stored photo is scaled down to this width and height. */
export const MAX_PHOTO_SIDE_PIXELS = 2048;

export const uploadSchema = z.object({
  id: idSchema,
  /** Signed. Pass it in `photoUrls` to attach the photo. */
  url: z.string(),
});

/** The `url` of each of the user's uploads that a form attaches. */
export const photoUrlsSchema = z
  .array(z.string())
  .max(MAX_PHOTO_COUNT, 'too_many_photos');

export type Upload = z.output<typeof uploadSchema>;
