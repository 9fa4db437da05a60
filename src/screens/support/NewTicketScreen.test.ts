import { MAX_PHOTO_BYTES } from '@domivo/domain';
import { screen } from '@testing-library/react-native';
import { failWithNetworkError } from '../../../dev/testing/app/FakeApi';
import { CONTRACT_ID, USER_ID } from '../../../dev/testing/app/fixtures';
import {
  pressControl,
  runAndSettle,
  TestApp,
  typeText,
} from '../../../dev/testing/app/TestApp';

const TEXT = 'The router restarts every hour';
const UPLOAD = { id: USER_ID, url: 'https://api.domivo.test/files/photo.jpg' };

let app: TestApp;

async function choosePhoto(byteCount = 1000) {
  app.platform.imagePicker.pickPhotos.mockResolvedValue([
    { uri: 'file:///photo.jpg', byteCount, formPart: 'content' },
  ]);
  await pressControl('Choose photo');
}

beforeEach(async () => {
  app = new TestApp();
  await app.launchAndSignIn();
  await pressControl('Support');
  await typeText('Message', TEXT);
});

it('retries a failed upload with progress, and keeps the form over a restart', async () => {
  app.api.routes['POST /uploads'] = failWithNetworkError;
  await choosePhoto();
  expect(screen.getByText(/No connection/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();

  let completeUpload;
  app.api.routes['POST /uploads'] = ({ onUploadProgress }) => {
    onUploadProgress({ progress: 0.4 });
    return new Promise(resolve => (completeUpload = resolve));
  };
  await pressControl('Try again');
  expect(screen.getByText('Uploading… 40%')).toBeOnTheScreen();
  await runAndSettle(() => completeUpload(UPLOAD));

  await app.relaunch();
  await pressControl('Support');
  await pressControl(/^Topic/);
  await pressControl('Internet', 'radio');
  await pressControl('Send');

  expect(JSON.parse(app.api.listRequests('POST /tickets')[0].data)).toEqual({
    contractId: CONTRACT_ID,
    topic: 'internet',
    text: TEXT,
    photoUrls: [UPLOAD.url],
    replyChannel: 'chat',
  });
});

it('refuses a photo over 10 MB without sending it, and keeps the text', async () => {
  await choosePhoto(MAX_PHOTO_BYTES + 1);

  expect(screen.getByText(/larger than 10 MB/)).toBeOnTheScreen();
  expect(app.api.listRequests('POST /uploads')).toEqual([]);
  expect(screen.getByLabelText('Message').props.value).toBe(TEXT);
});

it('does not open the camera without its permission', async () => {
  jest
    .spyOn(app.platform.permissions, 'requestPermission')
    .mockResolvedValue('blocked');
  await pressControl('Take photo');

  expect(screen.getByText(/Couldn’t open the camera/)).toBeOnTheScreen();
  expect(app.platform.imagePicker.pickPhotos).not.toHaveBeenCalled();
});

it('counts code points, and names the minimum length', async () => {
  await typeText('Message', '😀'.repeat(5));
  await pressControl('Send');

  expect(screen.getByText('5 / 2000')).toBeOnTheScreen();
  expect(screen.getByText('Write at least 10 characters')).toBeOnTheScreen();
});
