import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, Modal, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsContentLocked } from '../../hooks/useIsContentLocked';
import { SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { Column, Row } from '../Layout';

const MAX_ZOOM_SCALE = 4;

interface PhotoViewerProps {
  urls: string[];
  index: number;
  /** Defaults to the photo's position. */
  title?: string;
  onIndexChange?(index: number): void;
  onClose(): void;
}

/** Shows the photo at `index` on the whole screen. */
export function PhotoViewer({
  urls,
  index,
  title: customTitle,
  onIndexChange,
  onClose,
}: PhotoViewerProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isLocked = useIsContentLocked();
  const insets = useSafeAreaInsets();
  const title =
    customTitle ??
    t('photos.position', { number: index + 1, total: urls.length });

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      visible={!isLocked}
      onRequestClose={onClose}
    >
      <Column
        isFlexible
        style={{
          paddingTop: insets.top,
          paddingRight: insets.right,
          paddingBottom: insets.bottom,
          paddingLeft: insets.left,
          backgroundColor: colors.page,
        }}
      >
        <Row gap="sm" style={styles.bar}>
          <AppText variant="rowTitle" style={styles.flexible}>
            {title}
          </AppText>
          {urls.length > 1 && (
            <>
              <IconButton
                icon="chevron-left"
                label={t('photos.previous')}
                isDisabled={index === 0}
                onPress={() => onIndexChange?.(index - 1)}
              />
              <IconButton
                icon="chevron-right"
                label={t('photos.next')}
                isDisabled={index === urls.length - 1}
                onPress={() => onIndexChange?.(index + 1)}
              />
            </>
          )}
          <IconButton
            icon="close"
            label={t('photos.close')}
            onPress={onClose}
          />
        </Row>
        <ScrollView
          key={index}
          maximumZoomScale={MAX_ZOOM_SCALE}
          contentContainerStyle={styles.flexible}
        >
          <Image
            aria-label={title}
            source={{ uri: urls[index] }}
            resizeMode="contain"
            style={styles.flexible}
          />
        </ScrollView>
      </Column>
    </Modal>
  );
}

const styles = StyleSheet.create({
  bar: { padding: SPACING.lg },
  flexible: { flex: 1 },
});
