import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { operatorConfig } from '../../config/operatorConfig';
import { GUTTER, HEADER_HEIGHT, MIN_TOUCH_SIZE } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { Row } from '../Layout';
import { Logo } from '../Logo';

export interface HeaderProps {
  /** False on a tab and outside the navigator. */
  hasBackButton?: boolean;
  /** One IconButton. */
  headerAction?: ReactNode;
  /** One IconButton, in the slot of an absent back button. */
  leadingHeaderAction?: ReactNode;
}

function BackButton(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="chevron-left"
      label={t('common.back')}
      onPress={navigation.goBack}
    />
  );
}

export function Header({
  hasBackButton = true,
  headerAction,
  leadingHeaderAction,
}: HeaderProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View style={{ paddingTop: insets.top, backgroundColor: colors.bar }}>
      <Row style={[styles.bar, { borderColor: colors.border }]}>
        <View style={styles.slot}>
          {hasBackButton ? <BackButton /> : leadingHeaderAction}
        </View>
        <Row isFlexible gap="sm" style={styles.brand}>
          <Logo size={28} />
          <AppText
            variant="dialogTitle"
            numberOfLines={1}
            allowFontScaling={false}
          >
            {operatorConfig.name}
          </AppText>
        </Row>
        <View style={styles.slot}>{headerAction}</View>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    height: HEADER_HEIGHT,
    paddingHorizontal: GUTTER,
    borderBottomWidth: 1,
  },
  slot: { width: MIN_TOUCH_SIZE },
  brand: { justifyContent: 'center' },
});
