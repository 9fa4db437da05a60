import { HOUR_MS } from '@domivo/domain';
import { expect, onTestFinished, test, vi } from 'vitest';
import { startTestBackend } from '../../../../dev/testing/testBackend';
import {
  createStreamAccess,
  STREAM_TOKEN_TTL_HOURS,
  verifyStreamAccess,
} from './tokens';

const backend = await startTestBackend({
  MEDIA_URL: '',
  MEDIA_USERNAME: '',
  MEDIA_PASSWORD: '',
});

test('without a media server, TV and cameras are reported as unavailable', async () => {
  const { api } = await backend.createSubscriber();
  expect((await api.get('/home')).body.unavailableFeatures).toEqual([
    'tv',
    'cameras',
  ]);
  expect((await api.get('/channels')).status).toBe(404);
});

test('a token is refused when it is edited or has expired', () => {
  const viewer = {
    sessionId: 'session',
    contractId: 'contract',
    serviceKind: 'tv',
  };
  const access = createStreamAccess('key', 'stream', viewer);
  expect(verifyStreamAccess('key', access)).toEqual({ viewer });
  for (const token of [
    '',
    `9${access.token}`,
    access.token.replace('.tv.', '..'),
  ]) {
    expect(verifyStreamAccess('key', { ...access, token })).toBeNull();
  }
  const expiryMs = Date.now() + (STREAM_TOKEN_TTL_HOURS + 1) * HOUR_MS;
  const clock = vi.spyOn(Date, 'now').mockReturnValue(expiryMs);
  onTestFinished(() => clock.mockRestore());
  expect(verifyStreamAccess('key', access)).toBeNull();
});
