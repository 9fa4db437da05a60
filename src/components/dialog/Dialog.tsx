import type { PropsWithChildren, ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsContentLocked } from '../../hooks/useIsContentLocked';
import { GUTTER, RADIUS, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { AppText } from '../AppText';

export interface DialogProps {
  isVisible: boolean;
  title: string;
  /** Called for the scrim, Android's back button and Cancel. */
  onClose(): void;
}

export function Dialog({
  isVisible,
  title,
  onClose,
  children,
}: PropsWithChildren<DialogProps>): ReactNode {
  const { colors } = useTheme();
  const isLocked = useIsContentLocked();
  // On iOS, a SafeAreaView inside a Modal finds no provider above it.
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      visible={isVisible && !isLocked}
      onRequestClose={onClose}
    >
      <View
        style={[
          styles.scrim,
          {
            paddingTop: GUTTER + insets.top,
            paddingBottom: GUTTER + insets.bottom,
            backgroundColor: colors.scrim,
          },
        ]}
      >
        <Pressable
          aria-hidden
          tabIndex={-1}
          style={StyleSheet.absoluteFill}
          onPress={onClose}
        />
        <ScrollView
          alwaysBounceVertical={false}
          style={[
            styles.card,
            { backgroundColor: colors.card, borderColor: colors.border },
          ]}
          contentContainerStyle={styles.content}
        >
          <AppText role="heading" variant="dialogTitle">
            {title}
          </AppText>
          {children}
        </ScrollView>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: GUTTER,
  },
  card: {
    flexGrow: 0,
    width: '100%',
    maxWidth: 400,
    borderWidth: 1,
    borderRadius: RADIUS.xl,
  },
  content: { gap: SPACING.lg, padding: SPACING.xl },
});
