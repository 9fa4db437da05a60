import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import {
  HEADER_HEIGHT,
  MAX_CONTENT_WIDTH,
  OVERLAY_SHADOW,
  RADIUS,
  SPACING,
} from '../theme/metrics';
import { Notice } from './Notice';

type ToastTone = 'success' | 'error';

export function showToast(tone: ToastTone, message: string): void {
  Toast.show({ type: tone, text1: message });
}

function renderToast(tone: ToastTone, message: string | undefined): ReactNode {
  return message ? (
    <View style={styles.toast}>
      <Notice tone={tone} message={message} />
    </View>
  ) : null;
}

const TOAST_CONFIG: ToastConfig = {
  success: ({ text1 }) => renderToast('success', text1),
  error: ({ text1 }) => renderToast('error', text1),
};

/** Toasts appear below the header, so they never cover its buttons. */
export function ToastHost(): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <Toast
      config={TOAST_CONFIG}
      topOffset={insets.top + HEADER_HEIGHT + SPACING.sm}
    />
  );
}

const styles = StyleSheet.create({
  toast: {
    width: '92%',
    maxWidth: MAX_CONTENT_WIDTH,
    borderRadius: RADIUS.md,
    boxShadow: OVERLAY_SHADOW,
  },
});
