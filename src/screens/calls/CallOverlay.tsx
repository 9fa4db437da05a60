import { type PropsWithChildren, type ReactNode, useEffect } from 'react';
import {
  Keyboard,
  Modal,
  Platform,
  StatusBar,
  StyleSheet,
  View,
} from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { COLORS } from '../../theme/colors';
import { DarkTheme } from '../../theme/ThemeProvider';

/** Covers the whole window, open dialogs included. */
export function CallOverlay({
  label,
  children,
}: PropsWithChildren<{ label: string }>): ReactNode {
  useEffect(() => Keyboard.dismiss(), []);

  const page = (
    <DarkTheme>
      <StatusBar barStyle="light-content" />
      <View style={styles.page}>{children}</View>
    </DarkTheme>
  );
  // iOS does not present a Modal while a sibling Modal is open.
  return Platform.OS === 'ios' ? (
    <FullWindowOverlay>{page}</FullWindowOverlay>
  ) : (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      // The back button must not end a call by accident.
      onRequestClose={() => {}}
    >
      {page}
    </Modal>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: COLORS.dark.page },
});
