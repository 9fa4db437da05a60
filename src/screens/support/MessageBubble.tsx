import type { TicketMessage } from '@domivo/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { PhotoGallery } from '../../components/photos/PhotoGallery';
import { useFormatter } from '../../hooks/useFormatter';
import { CARD_SHADOW, RADIUS, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';

interface MessageBubbleProps extends Omit<TicketMessage, 'id'> {
  photoUrls?: string[];
}

export function MessageBubble({
  from,
  channel,
  text,
  at,
  photoUrls = [],
}: MessageBubbleProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDateTime } = useFormatter();
  const isIncoming = from === 'support';

  return (
    <Column
      gap="xs"
      style={[
        styles.bubble,
        isIncoming ? styles.incoming : styles.outgoing,
        photoUrls.length > 0 && styles.wide,
        { backgroundColor: isIncoming ? colors.card : colors.primaryTint },
      ]}
    >
      {isIncoming && (
        <Row gap="xs">
          <Icon
            name={channel === 'call' ? 'phone-outline' : 'headset'}
            size={16}
            color="muted"
          />
          <AppText variant="chip" color="muted">
            {t(`support.channels.${channel}.sender`)}
          </AppText>
        </Row>
      )}
      <AppText selectable variant="subtitle">
        {text}
      </AppText>
      <PhotoGallery urls={photoUrls} />
      <AppText variant="caption" color="muted" style={styles.time}>
        {formatDateTime(at)}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  bubble: { maxWidth: '86%', padding: SPACING.md, borderRadius: RADIUS.lg },
  incoming: {
    alignSelf: 'flex-start',
    borderBottomLeftRadius: SPACING.xs,
    boxShadow: CARD_SHADOW,
  },
  outgoing: { alignSelf: 'flex-end', borderBottomRightRadius: SPACING.xs },
  wide: { width: '100%' },
  time: { textAlign: 'right' },
});
