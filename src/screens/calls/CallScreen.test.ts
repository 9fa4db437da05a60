import { screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import {
  failWithNetworkError,
  ProblemResponse,
} from '../../../dev/testing/app/FakeApi';
import { FakeWebSocket } from '../../../dev/testing/app/FakeWebSocket';
import { createContract, SERVER_TIME } from '../../../dev/testing/app/fixtures';
import {
  advanceTime,
  pressControl,
  runAndSettle,
  TestApp,
} from '../../../dev/testing/app/TestApp';

const CALL_ID = '00000000-0000-4000-8000-0000000000c1';
const DOOR_ID = '00000000-0000-4000-8000-0000000000d1';
const CALL_PATH = `/calls/${CALL_ID}`;

let app: TestApp;
let call;

beforeEach(async () => {
  app = new TestApp();
  call = {
    id: CALL_ID,
    contractId: createContract().id,
    intercomId: DOOR_ID,
    intercomName: 'Entrance 2',
    address: '12 Lipovaya Street',
    doorId: DOOR_ID,
    state: 'ringing',
    doorOpened: false,
    isForwarded: false,
    startedAt: SERVER_TIME,
    answeredAt: null,
    endedAt: null,
    remainingRingMs: 30_000,
    isDeclinedByUser: false,
    offerSdp: 'call offer',
    iceServers: [],
  };
  Object.assign(app.api.routes, {
    [`GET ${CALL_PATH}`]: () => call,
    [`POST ${CALL_PATH}/preview`]: () => ({ sdp: 'v=0\r\ns=-\r\n' }),
    [`POST ${CALL_PATH}/answer`]: () => markAnswered(),
    [`POST /doors/${DOOR_ID}/open`]: () => ({ result: 'opened' }),
  });
  await app.launchAndSignIn();
});

function markAnswered() {
  Object.assign(call, { state: 'answered', answeredAt: SERVER_TIME });
}

function emitCallEvent(type = 'call.ringing') {
  return runAndSettle(() =>
    FakeWebSocket.getLatest().emitEvent({
      type,
      contractId: call.contractId,
      callId: CALL_ID,
    }),
  );
}

function setConnectionState(state: string) {
  return runAndSettle(() =>
    app.platform.webRtc.peers.at(-1)!.setConnectionState(state),
  );
}

function expectMediaReleased() {
  const { callAudio, webRtc } = app.platform;
  expect(callAudio.mode).toBe('silent');
  expect(
    webRtc.peers.filter(peer => peer.connectionState !== 'closed'),
  ).toEqual([]);
  expect(webRtc.closeMicrophone).toHaveBeenCalledTimes(
    webRtc.openMicrophone.mock.calls.length,
  );
}

it('rings with a preview, opens the microphone only on Answer, and hangs up', async () => {
  const { callAudio, permissions, webRtc } = app.platform;
  await emitCallEvent();
  await setConnectionState('connected');

  expect(screen.getByTestId('call-video')).toBeOnTheScreen();
  expect(callAudio.mode).toBe('ringtone');
  expect(permissions.requestPermission).not.toHaveBeenCalled();
  expect(webRtc.openMicrophone).not.toHaveBeenCalled();

  await pressControl('Answer');
  await emitCallEvent('call.updated');
  await setConnectionState('connected');
  expect(callAudio.mode).toBe('voice');
  await advanceTime(40_000);
  expect(screen.getByText('0:40')).toBeOnTheScreen();

  await pressControl('Mute', 'switch');
  await pressControl('Speaker', 'switch');
  expect(webRtc.microphoneTrack.enabled).toBe(false);
  expect(callAudio.setSpeakerOn).toHaveBeenLastCalledWith(false);

  await pressControl('Hang up');
  expect(app.api.listRequests(`POST ${CALL_PATH}/hang-up`)).toHaveLength(1);
  expect(screen.queryByText('Entrance 2')).toBeNull();
  expectMediaReleased();
});

it('does not ring for an event that arrives 45 s late', async () => {
  Object.assign(call, { state: 'missed', remainingRingMs: 0 });
  await emitCallEvent();

  expect(screen.queryByText('Entrance 2')).toBeNull();
  expect(app.platform.webRtc.peers).toEqual([]);
  expectMediaReleased();
});

it('shows video and opens the door when the microphone is denied', async () => {
  app.platform.permissions.requestPermission.mockResolvedValue('blocked');
  await emitCallEvent();
  await pressControl('Answer');
  await setConnectionState('connected');
  await pressControl('Open door');

  expect(app.platform.webRtc.openMicrophone).not.toHaveBeenCalled();
  expect(screen.getByText(/can’t hear you/)).toBeOnTheScreen();
  expect(screen.getByTestId('call-video')).toBeOnTheScreen();
  expect(screen.getByText('Door opened')).toBeOnTheScreen();
});

it('reports an answer that another device has won', async () => {
  app.api.routes[`POST ${CALL_PATH}/answer`] = () => {
    markAnswered();
    throw new ProblemResponse('call_not_ringing');
  };
  await emitCallEvent();
  await pressControl('Answer');

  expect(screen.getByText('Answered on another device')).toBeOnTheScreen();
  expect(app.api.listRequests(`POST ${CALL_PATH}/hang-up`)).toEqual([]);
  expectMediaReleased();
  await advanceTime(5_000);
  expect(screen.queryByText('Entrance 2')).toBeNull();
});

it('can answer again after a failed preview and a failed answer', async () => {
  app.api.routes[`POST ${CALL_PATH}/preview`] = failWithNetworkError;
  app.api.routes[`POST ${CALL_PATH}/answer`] = jest
    .fn(markAnswered)
    .mockImplementationOnce(failWithNetworkError);
  await emitCallEvent();
  expect(screen.getByText('No picture yet')).toBeOnTheScreen();

  await pressControl('Answer');
  expect(screen.getByRole('alert')).toBeOnTheScreen();
  await pressControl('Answer');
  await setConnectionState('connected');
  expect(screen.getByTestId('call-video')).toBeOnTheScreen();

  await setConnectionState('failed');
  expect(screen.getByText('Connection lost')).toBeOnTheScreen();
  expectMediaReleased();
});

it('stops ringing after 30 s without the server', async () => {
  await emitCallEvent();
  app.api.routes[`GET ${CALL_PATH}`] = failWithNetworkError;
  await advanceTime(30_000);

  expect(screen.getByText('Missed call')).toBeOnTheScreen();
  expectMediaReleased();
});

it('is silent after Decline, even when the request fails', async () => {
  await emitCallEvent();
  await pressControl('Decline');

  expect(app.api.listRequests(`POST ${CALL_PATH}/decline`)).toHaveLength(1);
  expect(screen.queryByText('Entrance 2')).toBeNull();
  expectMediaReleased();
});

it('prevents forwarding only once the app is in the foreground', async () => {
  const route = `POST ${CALL_PATH}/present`;
  app.api.routes[route] = () => '';
  AppState.currentState = 'background';
  await emitCallEvent();
  expect(app.api.listRequests(route)).toEqual([]);

  AppState.currentState = 'active';
  await app.emitAppState('active');
  await advanceTime(10_000);
  expect(app.api.listRequests(route)).toHaveLength(1);
});
