import { isInputErrorCode, SMS_CODE_LENGTH } from '@domivo/domain';
import { type ReactNode, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import type { ApiErrorCode } from '../../services/apiError';
import { RADIUS, SPACING, TYPOGRAPHY } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { AppText } from '../AppText';
import { Column, Row } from '../Layout';
import type { FieldProps } from './FieldProps';

export interface TextFieldProps<Input extends FieldValues, Output>
  extends
    FieldProps<Input, Output>,
    // maxLength would truncate pasted text before the parser sees it.
    Omit<TextInputProps, 'maxLength' | 'value' | 'onChangeText' | 'style'> {
  /** Shown below the field until an error replaces it. */
  hint?: string;
  suffix?: string;
  isLarge?: boolean;
  /** By default an error appears once the field has been left or submitted. */
  showsErrorWhileTyping?: boolean;
  /** Values for the placeholders of the error messages. */
  errorValues?: Record<string, string>;
}

export function TextField<Input extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  suffix,
  isLarge,
  showsErrorWhileTyping,
  errorValues,
  ...inputProps
}: TextFieldProps<Input, Output>): ReactNode {
  const { t } = useTranslation();
  const { colors, scheme } = useTheme();
  const { field, fieldState, formState } = useController({ control, name });
  const [isFocused, setIsFocused] = useState(false);

  function getErrorMessage(): string | undefined {
    const { error, isTouched } = fieldState;
    const isErrorVisible =
      isTouched ||
      formState.isSubmitted ||
      (showsErrorWhileTyping && field.value !== '');
    if (!error || !isErrorVisible) {
      return undefined;
    }
    if (isInputErrorCode(error.message)) {
      return t(`inputErrors.${error.message}`, {
        codeLength: SMS_CODE_LENGTH,
        ...errorValues,
      });
    }
    return t([
      `errors.${error.message as ApiErrorCode}`,
      'inputErrors.invalid_value',
    ]);
  }

  const errorMessage = getErrorMessage();
  const helperText = errorMessage ?? hint;
  const validBorderColor = isFocused ? colors.primary : colors.inputBorder;
  const borderColor = errorMessage ? colors.error : validBorderColor;

  return (
    <Column gap="sm">
      <AppText variant="label">{label}</AppText>
      <Row
        style={[
          styles.box,
          { borderColor },
          isFocused && { boxShadow: `0 0 0 1px ${borderColor}` },
        ]}
      >
        <TextInput
          {...inputProps}
          ref={field.ref}
          aria-label={label}
          accessibilityHint={helperText}
          value={field.value}
          onChangeText={field.onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            field.onBlur();
          }}
          keyboardAppearance={scheme}
          placeholderTextColor={colors.muted}
          style={[
            styles.input,
            isLarge && styles.largeInput,
            { color: colors.text },
          ]}
        />
        {suffix !== undefined && (
          <AppText
            variant={isLarge ? 'pageTitle' : 'subtitle'}
            color="muted"
            style={styles.suffix}
          >
            {suffix}
          </AppText>
        )}
      </Row>
      {helperText !== undefined && (
        <AppText aria-live="polite" color={errorMessage ? 'error' : 'muted'}>
          {helperText}
        </AppText>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  box: { borderWidth: 1, borderRadius: RADIUS.md },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 52,
    paddingHorizontal: SPACING.lg,
    fontSize: TYPOGRAPHY.subtitle.fontSize,
    // The box draws the focus ring.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  largeInput: {
    minHeight: 60,
    fontSize: TYPOGRAPHY.pageTitle.fontSize,
    fontWeight: '700',
  },
  suffix: { paddingRight: SPACING.lg },
});
