import type { ReactNode } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { RADIUS, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { Row } from '../Layout';
import { Touchable } from '../Touchable';
import { FieldFrame } from './FieldFrame';

interface PickerBoxProps {
  label: string;
  /** The chosen value, worded for the user. */
  valueText?: string;
  placeholder?: string;
  icon: IconName;
  hint?: string;
  errorMessage?: string;
  onPress(): void;
}

/** Looks like a text field and opens a picker. */
export function PickerBox({
  valueText,
  placeholder = '',
  icon,
  onPress,
  ...frameProps
}: PickerBoxProps): ReactNode {
  const { colors } = useTheme();
  const { label, hint, errorMessage } = frameProps;
  const text = valueText ?? placeholder;

  return (
    <FieldFrame {...frameProps}>
      <Touchable
        aria-label={`${label}: ${text}`}
        accessibilityHint={errorMessage ?? hint}
        style={[
          styles.box,
          { borderColor: errorMessage ? colors.error : colors.inputBorder },
        ]}
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}
      >
        <Row>
          <AppText
            variant="subtitle"
            color={valueText ? 'text' : 'muted'}
            style={styles.text}
          >
            {text}
          </AppText>
          <Icon name={icon} color="muted" />
        </Row>
      </Touchable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: 54,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderWidth: 1,
    borderRadius: RADIUS.md,
  },
  text: { flex: 1 },
});
