import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';
import {
  MIN_TOUCH_SIZE,
  RADIUS,
  SPACING,
  TYPOGRAPHY,
} from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { Icon } from '../Icon';
import { Row } from '../Layout';
import { Touchable } from '../Touchable';

interface SearchFieldProps {
  /** The placeholder, and the name for screen readers. */
  label: string;
  value: string;
  onChange(value: string): void;
}

export function SearchField({
  label,
  value,
  onChange,
}: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Row
      gap="sm"
      style={[
        styles.box,
        {
          backgroundColor: colors.card,
          borderColor: isFocused ? colors.primary : colors.inputBorder,
        },
      ]}
    >
      <Icon name="magnify" color="muted" />
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.muted}
        value={value}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoCorrect={false}
        enterKeyHint="search"
        keyboardAppearance={scheme}
        style={[styles.input, { color: colors.text }]}
      />
      {value !== '' && (
        <Touchable
          aria-label={t('common.clearSearch')}
          style={styles.clearButton}
          onPress={() => onChange('')}
        >
          <Icon name="close-circle" size={20} color="muted" />
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  box: { paddingLeft: SPACING.md, borderWidth: 1, borderRadius: RADIUS.md },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    fontSize: TYPOGRAPHY.subtitle.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  clearButton: { width: MIN_TOUCH_SIZE, alignItems: 'center' },
});
