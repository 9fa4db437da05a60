import { render, screen } from '@testing-library/react-native';
import InCallManager from 'react-native-incall-manager';
import { mediaDevices } from 'react-native-webrtc';
import { createCallAudio } from './callAudio';
import { createWebRtc } from './webRtc';

jest.mock('react-native-incall-manager');
jest.mock('react-native-webrtc', () => ({
  mediaDevices: { getUserMedia: jest.fn(async () => ({ release: jest.fn() })) },
  RTCView: 'RTCView',
}));

it('vibrates for the whole ring, and stops on request', () => {
  const stopRingtone = createCallAudio().startRingtone();
  const [, patternMs] = jest.mocked(InCallManager.startRingtone).mock.calls[0];
  expect(patternMs.reduce((sum, durationMs) => sum + durationMs)).toBe(30_000);

  stopRingtone();
  expect(InCallManager.stopRingtone).toHaveBeenCalled();
});

it('routes a voice session to the earpiece on request, and ends it', () => {
  const callAudio = createCallAudio();
  const stopVoiceSession = callAudio.startVoiceSession();
  callAudio.setSpeakerOn(false);

  expect(InCallManager.start).toHaveBeenCalledWith({ media: 'video' });
  expect(InCallManager.setForceSpeakerphoneOn).toHaveBeenCalledWith(false);
  expect(InCallManager.stop).not.toHaveBeenCalled();

  stopVoiceSession();
  expect(InCallManager.stop).toHaveBeenCalled();
});

it('opens the microphone without the camera, and frees its native source', async () => {
  const webRtc = createWebRtc();
  const stream = await webRtc.openMicrophone();
  webRtc.closeMicrophone(stream);

  expect(mediaDevices.getUserMedia).toHaveBeenCalledWith({ audio: true });
  expect(stream.release).toHaveBeenCalled();
});

it('renders a stream by its native URL', () => {
  const { StreamView } = createWebRtc();
  render(<StreamView stream={{ toURL: () => 'stream-1' }} objectFit="cover" />);

  expect(screen.root.props).toMatchObject({
    streamURL: 'stream-1',
    objectFit: 'cover',
  });
});
