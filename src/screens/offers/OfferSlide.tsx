import type { FeaturedOffer } from '@domivo/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Column } from '../../components/Layout';
import { Touchable } from '../../components/Touchable';
import { useFormatter } from '../../hooks/useFormatter';
import { RADIUS, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { getOfferIcon } from './offerIcon';

const ARTWORK_SIZE = 240;
const DISC_RADIUS = 34;
const RING_RADII = [56, 84, 116];
/** Degrees between the positions of the small dots on consecutive slides. */
const DOT_ANGLE_STEP = 35;

const SLIDE_COLORS = {
  light: { fill: 'primary', text: 'onPrimary' },
  dark: { fill: 'primaryTint', text: 'text' },
} as const;

export function OfferSlide({
  offer,
  index,
}: {
  offer: FeaturedOffer;
  index: number;
}): ReactNode {
  const { t } = useTranslation();
  const { colors, scheme } = useTheme();
  const navigation = useNavigation();
  const { formatDateTime } = useFormatter();
  const { fill, text } = SLIDE_COLORS[scheme];
  const dotAngle = DOT_ANGLE_STEP * (index % 3);

  return (
    <Touchable
      style={[styles.slide, { backgroundColor: colors[fill] }]}
      onPress={() => navigation.navigate('Offer', { offerId: offer.id })}
    >
      <View aria-hidden style={styles.artwork}>
        <Svg
          viewBox={`${-ARTWORK_SIZE / 2} ${-ARTWORK_SIZE / 2} ${ARTWORK_SIZE} ${ARTWORK_SIZE}`}
          width={ARTWORK_SIZE}
          height={ARTWORK_SIZE}
          style={StyleSheet.absoluteFill}
        >
          {RING_RADII.map(radius => (
            <Circle
              key={radius}
              r={radius}
              fill={colors[text]}
              opacity={0.04}
            />
          ))}
          <Circle r={DISC_RADIUS} fill={colors.accent} />
          <Circle
            cy={-56}
            r={5}
            fill={colors.accent}
            transform={`rotate(${dotAngle - 25})`}
          />
          <Circle
            cy={56}
            r={3}
            fill={colors[text]}
            transform={`rotate(${dotAngle - 40})`}
          />
        </Svg>
        <Icon name={getOfferIcon(offer)} size={34} color="onAccent" />
      </View>
      <Column gap="sm" style={styles.text}>
        <AppText variant="cardTitle" color={text}>
          {offer.title}
        </AppText>
        <AppText color={text}>
          {t('offers.until', { time: formatDateTime(offer.endsAt) })}
        </AppText>
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  slide: {
    flexGrow: 1,
    minHeight: 144,
    padding: SPACING.xl,
    borderRadius: RADIUS.lg,
    overflow: 'hidden',
  },
  artwork: {
    position: 'absolute',
    right: SPACING.xl + DISC_RADIUS - ARTWORK_SIZE / 2,
    width: ARTWORK_SIZE,
    height: ARTWORK_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  text: { marginRight: 2 * DISC_RADIUS + SPACING.md },
});
