/** Each `start` function returns the function that stops it. */
export interface CallAudio {
  /** Rings and vibrates, as the device's ringer mode allows. */
  startRingtone(): () => void;
  /** Switches to voice routing and keeps the screen on. */
  startVoiceSession(): () => void;
  setSpeakerOn(isSpeakerOn: boolean): void;
}
