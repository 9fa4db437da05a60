import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { AppText } from '../../components/AppText';
import { Column, Row } from '../../components/Layout';
import { SectionTitle } from '../../components/SectionTitle';
import { Touchable } from '../../components/Touchable';
import { useAccount } from '../../hooks/useAccount';
import {
  GUTTER,
  MAX_CONTENT_WIDTH,
  RADIUS,
  SPACING,
} from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { OfferSlide } from './OfferSlide';

/** The running offers on Home, one to a page. */
export function OfferCarousel(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const { offers } = useAccount();
  const windowWidth = useWindowDimensions().width;
  const [measuredWidth, setMeasuredWidth] = useState(0);
  const [pageIndex, setPageIndex] = useState(0);
  const pageWidth = measuredWidth || Math.min(windowWidth, MAX_CONTENT_WIDTH);
  const activeIndex = Math.min(pageIndex, offers.length - 1);

  if (offers.length === 0) {
    return null;
  }
  return (
    <Column>
      <Row style={styles.heading}>
        <SectionTitle title={t('offers.shortTitle')} />
        <Touchable onPress={() => navigation.navigate('Offers')}>
          <AppText variant="label" color="primary">
            {t('offers.showAll')}
          </AppText>
        </Touchable>
      </Row>
      <ScrollView
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={50}
        style={styles.pager}
        onLayout={({ nativeEvent }) =>
          setMeasuredWidth(nativeEvent.layout.width)
        }
        onScroll={({ nativeEvent }) =>
          setPageIndex(Math.round(nativeEvent.contentOffset.x / pageWidth))
        }
      >
        {offers.map((offer, index) => (
          <View key={offer.id} style={[styles.page, { width: pageWidth }]}>
            <OfferSlide offer={offer} index={index} />
          </View>
        ))}
      </ScrollView>
      {offers.length > 1 && (
        <Row aria-hidden gap="sm" style={styles.dots}>
          {offers.map(({ id }, index) => (
            <View
              key={id}
              style={[
                styles.dot,
                index === activeIndex && styles.activeDot,
                {
                  backgroundColor:
                    index === activeIndex ? colors.accent : colors.inputBorder,
                },
              ]}
            />
          ))}
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  heading: { justifyContent: 'space-between', marginTop: -SPACING.sm },
  // The pages span the screen, so that a slide leaves past the gutter.
  pager: { marginHorizontal: -GUTTER },
  page: { flexGrow: 1, paddingHorizontal: GUTTER },
  dots: { justifyContent: 'center', marginTop: SPACING.md },
  dot: { width: 8, height: 8, borderRadius: RADIUS.round },
  activeDot: { width: 20 },
});
