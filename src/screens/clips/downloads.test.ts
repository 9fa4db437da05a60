import { screen } from '@testing-library/react-native';
import {
  addCameraRoutes,
  CLIP_BYTE_COUNT,
  CLIP_PATH,
  createClip,
} from '../../../dev/testing/app/cameraRoutes';
import { OTHER_USER_ID } from '../../../dev/testing/app/fixtures';
import {
  advanceTime,
  pressControl,
  runAndSettle,
  TestApp,
} from '../../../dev/testing/app/TestApp';
import { DOWNLOAD_STALL_TIMEOUT_MS } from '../../services/ClipDownloader';

const EXPORT_DURATION_MS = 2_000;

let app: TestApp;
let downloads: TestApp['platform']['downloads'];

async function queueClip() {
  await pressControl('Create clip');
  await pressControl('Download 1 min');
  await advanceTime(EXPORT_DURATION_MS);
}

function completeTransfer(byteCount = CLIP_BYTE_COUNT) {
  return runAndSettle(() => downloads.transfers.at(-1).complete(byteCount));
}

beforeEach(async () => {
  app = new TestApp();
  ({ downloads } = app.platform);
  addCameraRoutes(app.api);
  await app.launchAndSignIn();
  await pressControl(/^Cameras/);
  await pressControl(/^Hallway/);
  await queueClip();
});

it('runs three at once, and a transfer that stalls at 40% releases its slot', async () => {
  for (let index = 0; index < 3; index += 1) {
    await pressControl('Back');
    await queueClip();
  }
  const [stalledTransfer, ...otherTransfers] = downloads.transfers;
  await runAndSettle(() => stalledTransfer.onProgress(400));
  expect(screen.getByText('Downloading 40%')).toBeOnTheScreen();
  expect(screen.getByText('Waiting')).toBeOnTheScreen();
  expect(downloads.transfers).toHaveLength(3);

  await advanceTime(DOWNLOAD_STALL_TIMEOUT_MS / 2);
  await runAndSettle(() =>
    otherTransfers.forEach(({ onProgress }) => onProgress(500)),
  );
  await advanceTime(DOWNLOAD_STALL_TIMEOUT_MS / 2 + EXPORT_DURATION_MS);

  expect(screen.getByText(/download was interrupted/)).toBeOnTheScreen();
  expect(downloads.files.has(stalledTransfer.fileName)).toBe(false);
  expect(downloads.transfers).toHaveLength(4);
  await pressControl('Try again');
  expect(screen.getByText('Waiting')).toBeOnTheScreen();
});

it('retries after a truncated file and after a failed export', async () => {
  const retryWith = async status => {
    app.api.routes[`GET ${CLIP_PATH}`] = () => createClip(status);
    await pressControl('Try again');
    await advanceTime(EXPORT_DURATION_MS);
  };
  await completeTransfer(400);

  await retryWith('failed');
  expect(screen.getByText(/couldn’t prepare/)).toBeOnTheScreen();
  await retryWith('ready');
  await completeTransfer();

  expect(screen.getByText('Downloaded')).toBeOnTheScreen();
});

it('cancels a transfer and deletes its partial file', async () => {
  await pressControl('Cancel');

  expect(downloads.transfers[0].signal.aborted).toBe(true);
  expect(downloads.files.size).toBe(0);
  expect(screen.getByText('No clips yet')).toBeOnTheScreen();
});

it('continues after a restart, and deletes the file at sign-out', async () => {
  await app.relaunch();
  await advanceTime(EXPORT_DURATION_MS);
  await completeTransfer();
  await pressControl(/^Cameras/);

  expect(screen.getByText('Clips: 1')).toBeOnTheScreen();
  expect(downloads.files.size).toBe(1);
  await app.signOut();
  expect(downloads.files.size).toBe(0);
});

it("keeps an expired session's clips from the next user", async () => {
  await completeTransfer();

  await app.expireSession();
  await app.signIn(OTHER_USER_ID);
  await pressControl(/^Cameras/);

  expect(screen.queryByText('Downloads')).toBeNull();
  expect(downloads.files.size).toBe(1);
});

it('opens Share when the gallery rejects the file', async () => {
  app.platform.gallery.saveVideo.mockRejectedValue(
    new Error('E_UNABLE_TO_SAVE'),
  );
  await completeTransfer();

  await pressControl('Save to gallery');

  expect(screen.getByText(/didn’t accept this clip/)).toBeOnTheScreen();
  expect(app.platform.share.shareFile).toHaveBeenCalledTimes(1);
});

it('offers a new download of a file that the system has deleted', async () => {
  await completeTransfer();
  downloads.files.clear();

  await pressControl('Save to gallery');

  expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  expect(app.platform.gallery.saveVideo).not.toHaveBeenCalled();
});
