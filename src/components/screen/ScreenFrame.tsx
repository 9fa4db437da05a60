import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CONTENT_COLUMN, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { Column } from '../Layout';
import { Header, type HeaderProps } from './Header';
import { useBottomInset } from './useBottomInset';

export interface ScreenFrameProps extends HeaderProps, PropsWithChildren {
  hasHeader?: boolean;
  /** Stays above the keyboard and the home bar: a form's submit button. */
  footer?: ReactNode;
}

export function ScreenFooter({ children }: PropsWithChildren): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.footer,
        {
          backgroundColor: colors.bar,
          borderColor: colors.border,
          paddingBottom: insets.bottom + SPACING.md,
        },
      ]}
    >
      <Column gap="sm" style={CONTENT_COLUMN}>
        {children}
      </Column>
    </View>
  );
}

/** The header, the footer and the keyboard handling around scrolling content. */
export function ScreenFrame({
  hasHeader = true,
  footer,
  children,
  ...headerProps
}: ScreenFrameProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the home bar, for which the content is padded.
      keyboardVerticalOffset={-bottomInset}
      style={[
        styles.frame,
        {
          backgroundColor: colors.page,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      {hasHeader ? (
        <Header {...headerProps} />
      ) : (
        <View style={{ height: insets.top }} />
      )}
      {children}
      {footer ? <ScreenFooter>{footer}</ScreenFooter> : null}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  footer: { paddingTop: SPACING.md, borderTopWidth: 1 },
});
