import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../components/Layout';
import { CallControl } from './CallControl';
import type { ActiveCall } from './useCallSession';

export function CallControls({ session, view }: ActiveCall): ReactNode {
  const { t } = useTranslation();

  if (view.phase === 'ringing') {
    return (
      <Row key="ringing">
        <CallControl
          icon="phone-hangup"
          label={t('calls.decline')}
          fill="callEnd"
          onPress={() => session.declineCall()}
        />
        <CallControl
          icon="phone"
          label={t('calls.answer')}
          fill="callAnswer"
          onPress={() => session.answerCall()}
        />
      </Row>
    );
  }
  // Hang up is in the middle, where a second tap on Answer cannot reach it.
  return (
    <Row gap="xs">
      <CallControl
        icon="microphone-off"
        label={t('calls.mute')}
        isOn={view.isMuted || view.isMicrophoneUnavailable}
        isDisabled={view.isMicrophoneUnavailable}
        onPress={() => session.setMuted(!view.isMuted)}
      />
      <CallControl
        icon="phone-hangup"
        label={t('calls.hangUp')}
        fill="callEnd"
        onPress={() => session.dismissCall()}
      />
      <CallControl
        icon="volume-high"
        label={t('calls.speaker')}
        isOn={view.isSpeakerOn}
        onPress={() => session.setSpeakerOn(!view.isSpeakerOn)}
      />
    </Row>
  );
}
