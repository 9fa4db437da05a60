import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/metrics';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Column } from '../Layout';
import type { PlaybackState } from './Playback';

/** The picture's height is fixed, so larger text would be cut off. */
const MAX_FONT_SCALE = 1.2;

interface PlaybackMessageProps {
  state: PlaybackState;
  onRetry(): void;
}

/** Says why there is no picture. */
export function PlaybackMessage({
  state: { status, error },
  onRetry,
}: PlaybackMessageProps): ReactNode {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  return (
    <Column gap="sm" style={styles.message}>
      <Column accessible role="alert" aria-live="polite">
        <AppText
          variant="rowTitle"
          isCentered
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {t(status === 'refused' ? 'player.refused' : 'player.reconnecting')}
        </AppText>
        <AppText
          color="muted"
          isCentered
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {error ? getErrorMessage(error) : t('player.interrupted')}
        </AppText>
      </Column>
      <Button
        label={t('common.retry')}
        variant="secondary"
        isSmall
        onPress={onRetry}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  message: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: MIN_TOUCH_SIZE + SPACING.md,
  },
});
