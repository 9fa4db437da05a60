import { type ReactNode, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { RADIUS, SPACING, TYPOGRAPHY } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { AppText } from '../AppText';
import { Row } from '../Layout';
import { FieldFrame } from './FieldFrame';
import type { FieldProps } from './FieldProps';
import { useFieldErrorMessage } from './useFieldErrorMessage';

export interface TextFieldProps<Input extends FieldValues, Output>
  extends
    FieldProps<Input, Output>,
    // maxLength would truncate pasted text before the parser sees it.
    Omit<TextInputProps, 'maxLength' | 'value' | 'onChangeText' | 'style'> {
  /** Shown below the field until an error replaces it. */
  hint?: string;
  suffix?: string;
  counter?: string;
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
  counter,
  isLarge,
  showsErrorWhileTyping,
  errorValues,
  ...inputProps
}: TextFieldProps<Input, Output>): ReactNode {
  const { colors, scheme } = useTheme();
  const { field, fieldState, formState } = useController({ control, name });
  const [isFocused, setIsFocused] = useState(false);

  const isErrorVisible =
    fieldState.isTouched ||
    formState.isSubmitted ||
    (showsErrorWhileTyping && field.value !== '');
  const errorMessage = useFieldErrorMessage(
    isErrorVisible ? fieldState.error : undefined,
    errorValues,
  );
  const validBorderColor = isFocused ? colors.primary : colors.inputBorder;
  const borderColor = errorMessage ? colors.error : validBorderColor;

  return (
    <FieldFrame
      label={label}
      counter={counter}
      hint={hint}
      errorMessage={errorMessage}
    >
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
          accessibilityHint={errorMessage ?? hint}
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
            inputProps.multiline && styles.multilineInput,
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
    </FieldFrame>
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
  multilineInput: {
    minHeight: 132,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.md,
    textAlignVertical: 'top',
  },
  suffix: { paddingRight: SPACING.lg },
});
