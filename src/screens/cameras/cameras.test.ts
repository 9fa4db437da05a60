import { fireEvent, screen } from '@testing-library/react-native';
import {
  addCameraRoutes,
  CAMERA_PATH,
} from '../../../dev/testing/app/cameraRoutes';
import {
  failWithNetworkError,
  ProblemResponse,
} from '../../../dev/testing/app/FakeApi';
import {
  pressControl,
  runAndSettle,
  TestApp,
  typeText,
} from '../../../dev/testing/app/TestApp';

let app: TestApp;

beforeEach(async () => {
  app = new TestApp();
  jest.setSystemTime(new Date('2025-03-05T09:12:00Z'));
  addCameraRoutes(app.api);
  await app.launchAndSignIn();
  await pressControl(/^Cameras/);
});

async function pickTime(label: string, wallClock: string) {
  await pressControl(new RegExp(`^${label}:`));
  await runAndSettle(() =>
    fireEvent.changeText(screen.getByTestId('dateTimePicker'), wallClock),
  );
}

it.each([
  ['2025-03-04T14:00', '2025-03-04T11:00:00.000Z'],
  ['2025-01-01T00:00', '2025-02-26T09:12:00.000Z'],
])(
  "plays %s in the contract's zone and within the retention, from %s",
  async (wallClock, expectedStartTime) => {
    await pressControl(/^Hallway/);

    await pickTime('Date and time', wallClock);

    const request = app.api.listRequests(`GET ${CAMERA_PATH}/playback`).at(-1);
    expect(request.params.startTime).toBe(expectedStartTime);
    expect(screen.getByRole('tab', { name: 'Archive' })).toBeSelected();
  },
);

it.each([
  ['10:06', '10:10', 'No recording', true],
  ['10:00', '10:00', 'Min 10 s', true],
  ['10:03', '10:16', 'Download 3 min', false],
])('a clip from %s to %s shows "%s"', async (from, to, name, disabled) => {
  await pressControl(/^Hallway/);
  await pressControl('Create clip');

  await pickTime('Start', `2025-03-04T${from}`);
  await pickTime('End', `2025-03-04T${to}`);

  expect(screen.getByRole('button', { name, disabled })).toBeOnTheScreen();
});

it('scans past a Wi-Fi code to the label, and offers Support after a refusal', async () => {
  const scanCode = text =>
    runAndSettle(() =>
      app.platform.BarcodeScanner.mock.lastCall[0].onScan(text),
    );
  app.api.routes['POST /cameras'] = () => {
    throw new ProblemResponse('camera_not_found');
  };
  await pressControl('Add camera');
  await pressControl(/Scan QR code/);

  await scanCode('WIFI:T:WPA;S:Home1234;P:secret123;;');
  expect(screen.getByText(/isn’t a camera label/)).toBeOnTheScreen();
  await scanCode('{SN:ZZ99YY8877,SC:QWERTY}');
  await typeText('Name', 'Porch');
  await pressControl('Add camera');

  const [request] = app.api.listRequests('POST /cameras');
  expect(JSON.parse(request.data)).toMatchObject({
    serial: 'ZZ99YY8877',
    verificationCode: 'QWERTY',
  });
  expect(app.platform.getStoredText()).not.toContain('QWERTY');
  expect(
    screen.getByRole('button', { name: 'Contact support' }),
  ).toBeOnTheScreen();
});

it('keeps the scanner closed without the camera permission', async () => {
  app.platform.permissions.requestPermission.mockResolvedValue('blocked');
  await pressControl('Add camera');

  await pressControl(/Scan QR code/);
  await pressControl('Open phone settings');

  expect(app.platform.BarcodeScanner).not.toHaveBeenCalled();
  expect(app.platform.permissions.openSettings).toHaveBeenCalled();
});

it('keeps the typed name after a failed save', async () => {
  app.api.routes[`PATCH ${CAMERA_PATH}`] = failWithNetworkError;
  await pressControl(/^Hallway/);
  await pressControl('Camera settings');

  await typeText('Name', 'Porch');
  await pressControl('Save');

  expect(screen.getByText(/No connection/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Porch');
});
