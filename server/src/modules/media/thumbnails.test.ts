import { expect, onTestFinished, test, vi } from 'vitest';
import { addAssignedCamera } from '../../../../dev/testing/cameras';
import { startTestBackend } from '../../../../dev/testing/testBackend';
import { createMediaMtxServer } from '../../integrations/media/mediaMtx/server';
import * as thumbnailModule from '../../integrations/media/mediaMtx/thumbnail';
import { getStreamName } from '../cameras/streams';
import { createStreamAccess } from './tokens';

const backend = await startTestBackend();

test("with MediaMTX, only the server's own token bypasses the thumbnail cache", async () => {
  const { config, mediaServer } = backend.context;
  const { getThumbnailUrl, readStreamFile } = createMediaMtxServer(
    config,
    config.MEDIA_URL,
  );
  Object.assign(mediaServer, { getThumbnailUrl, readStreamFile });
  const camera = await addAssignedCamera(await backend.createSubscriber());
  const snapshotUrl = getThumbnailUrl(
    createStreamAccess(config.SECRET_KEY, getStreamName(camera.id), null),
  );
  const createThumbnail = vi.spyOn(thumbnailModule, 'createThumbnail');
  onTestFinished(() => createThumbnail.mockRestore());
  const fetchText = async url => (await fetch(url)).text();
  createThumbnail.mockResolvedValue(Buffer.from('first visitor'));
  expect(await fetchText(camera.thumbnailUrl)).toBe('first visitor');

  createThumbnail.mockResolvedValue(Buffer.from('second visitor'));

  expect(await fetchText(snapshotUrl)).toBe('second visitor');
  expect(await fetchText(camera.thumbnailUrl)).toBe('first visitor');
});
