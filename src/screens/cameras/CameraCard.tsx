import type { Camera } from '@domivo/domain';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Column } from '../../components/Layout';
import { StatusChip } from '../../components/StatusChip';
import { Touchable } from '../../components/Touchable';
import {
  CARD_SHADOW,
  MIN_TOUCH_SIZE,
  RADIUS,
  SPACING,
} from '../../theme/metrics';
import { DarkTheme, useTheme } from '../../theme/ThemeProvider';
import { CameraCaption } from './CameraCaption';
import { CameraFavouriteButton } from './CameraFavouriteButton';

interface CameraCardProps {
  camera: Camera;
  /** A new value bypasses the image cache, because `thumbnailUrl` is constant. */
  thumbnailVersion: number;
}

function Thumbnail({ camera, thumbnailVersion }: CameraCardProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [failedUri, setFailedUri] = useState<string>();
  const uri = `${camera.thumbnailUrl}&version=${thumbnailVersion}`;

  if (camera.serviceStatus !== 'active' || uri === failedUri) {
    return (
      <>
        <Icon name="cctv-off" size={40} color="muted" />
        {camera.serviceStatus === 'active' ? (
          <AppText color="muted">{t('cameras.noPreview')}</AppText>
        ) : (
          <StatusChip
            tone="warning"
            label={t(`cameras.inactive.${camera.serviceStatus ?? 'absent'}`)}
          />
        )}
      </>
    );
  }
  return (
    <>
      <Image
        source={{ uri }}
        style={StyleSheet.absoluteFill}
        onError={() => setFailedUri(uri)}
      />
      <View style={[styles.playBadge, { backgroundColor: colors.scrim }]}>
        <DarkTheme>
          <Icon name="play" size={30} />
        </DarkTheme>
      </View>
    </>
  );
}

export function CameraCard(props: CameraCardProps): ReactNode {
  const { camera } = props;
  const { colors } = useTheme();
  const navigation = useNavigation();
  return (
    <View style={[styles.card, { backgroundColor: colors.card }]}>
      <Touchable
        onPress={() => navigation.navigate('Camera', { cameraId: camera.id })}
      >
        <Column
          gap="sm"
          style={[styles.picture, { backgroundColor: colors.mutedTint }]}
        >
          <Thumbnail {...props} />
        </Column>
        <View style={styles.text}>
          <AppText variant="rowTitle" numberOfLines={2}>
            {camera.name}
          </AppText>
          <CameraCaption camera={camera} />
        </View>
      </Touchable>
      <View style={styles.favourite}>
        <CameraFavouriteButton camera={camera} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.lg, boxShadow: CARD_SHADOW },
  picture: {
    aspectRatio: 16 / 9,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderTopLeftRadius: RADIUS.lg,
    borderTopRightRadius: RADIUS.lg,
  },
  playBadge: { padding: SPACING.sm, borderRadius: RADIUS.round },
  text: {
    paddingVertical: SPACING.md,
    paddingLeft: SPACING.lg,
    paddingRight: MIN_TOUCH_SIZE + SPACING.sm,
  },
  favourite: { position: 'absolute', right: SPACING.sm, bottom: SPACING.md },
});
