import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../components/IconButton';
import { Spinner } from '../../components/Spinner';
import { StateMessage } from '../../components/StateMessage';
import { useRuntime } from '../../runtime/RuntimeContext';
import { SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import type { CallView } from './CallSession';

export function CallVideo({ view }: { view: CallView }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { top, right } = useSafeAreaInsets();
  const { StreamView } = useRuntime().platform.webRtc;
  // Filling the screen crops the sides, where another visitor can stand.
  const [isCropped, setIsCropped] = useState(true);

  if (!view.stream) {
    return (
      <View style={[styles.frame, { paddingTop: top }]}>
        {view.isPreviewUnavailable && view.phase === 'ringing' ? (
          <StateMessage
            icon="video-off-outline"
            title={t('calls.noPreviewTitle')}
            message={t('calls.noPreviewMessage')}
          />
        ) : (
          <Spinner size="large" />
        )}
      </View>
    );
  }
  return (
    <View style={styles.frame}>
      <StreamView
        stream={view.stream}
        objectFit={isCropped ? 'cover' : 'contain'}
      />
      <View
        style={[
          styles.statusBar,
          { height: top, backgroundColor: colors.scrim },
        ]}
      />
      <View style={[styles.cropButton, { marginRight: right }]}>
        <IconButton
          icon={isCropped ? 'arrow-collapse' : 'arrow-expand'}
          label={t(isCropped ? 'calls.showWholePicture' : 'calls.fillScreen')}
          onPress={() => setIsCropped(!isCropped)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, justifyContent: 'center', overflow: 'hidden' },
  statusBar: { position: 'absolute', top: 0, width: '100%' },
  cropButton: { position: 'absolute', right: SPACING.md, bottom: SPACING.md },
});
