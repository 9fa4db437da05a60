import { render, screen } from '@testing-library/react-native';
import { IncomingCallContext } from '../../hooks/useIncomingCall';
import { NativeVideoPlayer } from './NativeVideoPlayer';

jest.mock('react-native-video', () => 'Video');

const URL = 'https://media.domivo.test/live?token=1';

function createPlayer(props = {}, incomingCall = null) {
  return (
    <IncomingCallContext value={incomingCall}>
      <NativeVideoPlayer url={URL} isLive {...props} />
    </IncomingCallContext>
  );
}

it('declares the source as HLS, and keeps it over a pause', () => {
  render(createPlayer());
  const { source } = screen.root.props;
  screen.rerender(createPlayer({ isPaused: true }));

  expect(source).toEqual({ uri: URL, type: 'm3u8' });
  expect(screen.root.props.source).toBe(source);
  expect(screen.root.props.paused).toBe(true);
});

it('starts an archive at its beginning, and keeps the screen awake', () => {
  render(createPlayer({ isLive: false }));

  expect(screen.root.props).toMatchObject({
    source: { startPosition: 1 },
    preventsDisplaySleepDuringVideoPlayback: true,
  });
});

it.each([
  ['onProgress', { currentTime: 4.5 }, 'onProgress', [[4.5]]],
  ['onError', { error: { code: -11800 } }, 'onError', [[]]],
  ['onAudioFocusChanged', { hasAudioFocus: false }, 'onInterruption', [[]]],
  ['onAudioFocusChanged', { hasAudioFocus: true }, 'onInterruption', []],
])('maps %s %j to %s', (eventName, event, callbackName, expectedCalls) => {
  const callback = jest.fn();
  render(createPlayer({ [callbackName]: callback }));

  screen.root.props[eventName](event);

  expect(callback.mock.calls).toEqual(expectedCalls);
});

it.each([
  [null, false],
  [{ callId: '1' }, true],
])('with the call %j, releases the audio session: %s', (call, isReleased) => {
  render(createPlayer({}, call));

  expect(screen.root.props).toMatchObject({
    disableAudioSessionManagement: isReleased,
    disableFocus: isReleased,
  });
});
