import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ErrorNotice } from '../../components/ErrorNotice';
import { Column } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import type { IncomingCall } from '../../hooks/useIncomingCall';
import { COLORS } from '../../theme/colors';
import { CONTENT_COLUMN, GUTTER, SPACING } from '../../theme/metrics';
import { CallControls } from './CallControls';
import { CallDoorButton } from './CallDoorButton';
import { CallOutcomeMessage } from './CallOutcomeMessage';
import { CallOverlay } from './CallOverlay';
import { CallStatus } from './CallStatus';
import { CallVideo } from './CallVideo';
import { useCallSession } from './useCallSession';

export function CallScreen({ callId, onDismiss }: IncomingCall): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { session, view } = useCallSession(callId, onDismiss) ?? {};
  if (!session || !view?.call) {
    return null;
  }
  const { call, outcome } = view;

  return (
    <CallOverlay label={t('calls.ringing')}>
      {outcome ? (
        <CallOutcomeMessage outcome={outcome} />
      ) : (
        <CallVideo view={view} />
      )}
      <ScrollView
        alwaysBounceVertical={false}
        style={styles.panel}
        contentContainerStyle={[
          styles.content,
          { paddingBottom: GUTTER + insets.bottom },
        ]}
      >
        <Column gap="xs" style={styles.titles}>
          {!outcome && <CallStatus phase={view.phase} />}
          <AppText
            role="heading"
            variant={outcome ? 'cardTitle' : 'pageTitle'}
            numberOfLines={2}
            isCentered
          >
            {call.intercomName}
          </AppText>
          <AppText color="muted" numberOfLines={2} isCentered>
            {call.address}
          </AppText>
        </Column>
        {outcome ? (
          <Button
            label={t('calls.close')}
            variant="secondary"
            onPress={onDismiss}
          />
        ) : (
          <>
            {view.isMicrophoneUnavailable && (
              <Notice
                tone="warning"
                icon="microphone-off"
                message={t('calls.noMicrophone')}
              />
            )}
            <ErrorNotice error={view.answerError} />
            <CallDoorButton call={call} />
            <CallControls session={session} view={view} />
          </>
        )}
      </ScrollView>
    </CallOverlay>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 0, maxHeight: '80%', backgroundColor: COLORS.dark.bar },
  content: { ...CONTENT_COLUMN, gap: SPACING.lg, paddingTop: SPACING.lg },
  titles: { alignItems: 'center' },
});
