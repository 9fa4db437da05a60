import { RING_TIMEOUT_MS } from '@domivo/domain';
import InCallManager from 'react-native-incall-manager';
import type { CallAudio } from '../CallAudio';

const RING_SECONDS = RING_TIMEOUT_MS / 1000;

/** The library does not repeat a pattern, so this one lasts the whole ring. */
const VIBRATION_PATTERN_MS = [0, ...Array<number>(RING_SECONDS).fill(1000)];

export function createCallAudio(): CallAudio {
  return {
    startRingtone() {
      InCallManager.startRingtone(
        '_DEFAULT_',
        VIBRATION_PATTERN_MS,
        'default',
        RING_SECONDS,
      );
      return () => InCallManager.stopRingtone();
    },
    startVoiceSession() {
      InCallManager.start({ media: 'video' });
      return () => InCallManager.stop();
    },
    setSpeakerOn: isSpeakerOn =>
      InCallManager.setForceSpeakerphoneOn(isSpeakerOn),
  };
}
