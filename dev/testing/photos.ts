import type { Upload } from '@domivo/domain';
import sharp, { type Sharp } from 'sharp';
import type { ApiClient } from './apiClient';

export function createImage(width: number = 64, height: number = 48): Sharp {
  return sharp({ create: { width, height, channels: 3, background: 'teal' } });
}

/** The file's name and declared type are those of a JPEG, whatever `content` is. */
export function createUploadBody(content: Buffer): FormData {
  const body = new FormData();
  const file = new Blob([new Uint8Array(content)], { type: 'image/jpeg' });
  body.append('file', file, 'photo.jpg');
  return body;
}

export async function uploadPhoto(api: ApiClient): Promise<Upload> {
  const content = await createImage().jpeg().toBuffer();
  return (await api.post('/uploads', createUploadBody(content))).body as Upload;
}
