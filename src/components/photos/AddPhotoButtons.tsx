import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { PhotoSource, PickedPhoto } from '../../platform/ImagePicker';
import { useRuntime } from '../../runtime/RuntimeContext';
import { RADIUS, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { AppText } from '../AppText';
import { Grid } from '../Grid';
import { Icon, type IconName } from '../Icon';
import { showToast } from '../ToastHost';
import { Touchable } from '../Touchable';

const SOURCES: { source: PhotoSource; icon: IconName }[] = [
  { source: 'library', icon: 'image-plus-outline' },
  { source: 'camera', icon: 'camera-outline' },
];

interface AddPhotoButtonsProps {
  maxCount: number;
  onPick(photos: PickedPhoto[]): void;
}

export function AddPhotoButtons({
  maxCount,
  onPick,
}: AddPhotoButtonsProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { imagePicker, permissions } = useRuntime().platform;

  async function pickPhotos(source: PhotoSource): Promise<void> {
    try {
      if (
        source === 'camera' &&
        (await permissions.requestPermission('camera')) !== 'granted'
      ) {
        showToast('error', t('photos.failures.camera'));
        return;
      }
      const photos = await imagePicker.pickPhotos(source, maxCount);
      // Older system pickers ignore the selection limit.
      if (photos.length > maxCount) {
        showToast('error', t('inputErrors.too_many_photos'));
      }
      onPick(photos.slice(0, maxCount));
    } catch {
      showToast('error', t(`photos.failures.${source}`));
    }
  }

  return (
    <Grid columnCount={SOURCES.length} gap="sm">
      {SOURCES.map(({ source, icon }) => (
        <Touchable
          key={source}
          style={[styles.button, { borderColor: colors.inputBorder }]}
          onPress={() => pickPhotos(source)}
        >
          <Icon name={icon} color="primary" />
          <AppText variant="label" color="primary" isCentered>
            {t(`photos.sources.${source}`)}
          </AppText>
        </Touchable>
      ))}
    </Grid>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    alignItems: 'center',
    gap: SPACING.xs,
    padding: SPACING.md,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: RADIUS.md,
  },
});
