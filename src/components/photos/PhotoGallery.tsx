import { MAX_PHOTO_COUNT } from '@domivo/domain';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { Grid } from '../Grid';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { PhotoViewer } from './PhotoViewer';

interface PhotoGalleryProps {
  urls: string[];
  /** Adds a remove button to each photo. */
  onRemove?(url: string): void;
}

/** Thumbnails that open in PhotoViewer. */
export function PhotoGallery({ urls, onRemove }: PhotoGalleryProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [openIndex, setOpenIndex] = useState<number | null>(null);

  if (urls.length === 0) {
    return null;
  }
  return (
    <View>
      <Grid columnCount={MAX_PHOTO_COUNT} gap="sm">
        {urls.map((url, index) => (
          <View key={url}>
            <Touchable
              aria-label={t('photos.open', { number: index + 1 })}
              onPress={() => setOpenIndex(index)}
            >
              <Image
                aria-hidden
                source={{ uri: url }}
                resizeMethod="resize"
                style={[styles.photo, { backgroundColor: colors.mutedTint }]}
              />
            </Touchable>
            {onRemove && (
              <Touchable
                aria-label={t('photos.remove', { number: index + 1 })}
                style={styles.removeButton}
                onPress={() => onRemove(url)}
              >
                <View style={[styles.badge, { backgroundColor: colors.card }]}>
                  <Icon name="close" size={18} />
                </View>
              </Touchable>
            )}
          </View>
        ))}
      </Grid>
      {openIndex !== null && (
        <PhotoViewer
          urls={urls}
          index={openIndex}
          onIndexChange={setOpenIndex}
          onClose={() => setOpenIndex(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  photo: { width: '100%', aspectRatio: 1, borderRadius: RADIUS.md },
  removeButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: MIN_TOUCH_SIZE,
    alignItems: 'flex-end',
    justifyContent: 'flex-start',
    padding: SPACING.xs,
  },
  badge: { padding: SPACING.xs, borderRadius: RADIUS.round },
});
