import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../AppText';
import { Column, Row } from '../Layout';

interface FieldFrameProps extends PropsWithChildren {
  label: string;
  /** Stands opposite the label, as in "120 / 2000". */
  counter?: string;
  /** Shown below the control until `errorMessage` replaces it. */
  hint?: string;
  errorMessage?: string;
}

/** The texts around a form control. */
export function FieldFrame({
  label,
  counter,
  hint,
  errorMessage,
  children,
}: FieldFrameProps): ReactNode {
  const helperText = errorMessage ?? hint;
  return (
    <Column gap="sm">
      <Row style={styles.labelRow}>
        <AppText variant="label">{label}</AppText>
        {counter !== undefined && (
          <AppText variant="caption" color="muted" style={styles.counter}>
            {counter}
          </AppText>
        )}
      </Row>
      {children}
      {helperText !== undefined && (
        <AppText aria-live="polite" color={errorMessage ? 'error' : 'muted'}>
          {helperText}
        </AppText>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  labelRow: { justifyContent: 'space-between' },
  counter: { flexShrink: 0 },
});
