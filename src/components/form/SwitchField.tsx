import type { ReactNode } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { StyleSheet, Switch } from 'react-native';
import { useTheme } from '../../theme/ThemeProvider';
import { AppText } from '../AppText';
import { Row } from '../Layout';
import { Touchable } from '../Touchable';
import type { FieldProps } from './FieldProps';

export function SwitchField<Input extends FieldValues, Output>({
  control,
  name,
  label,
  description,
}: FieldProps<Input, Output> & { description: string }): ReactNode {
  const { colors } = useTheme();
  const { field } = useController({ control, name });

  return (
    <Row>
      {/* The text enlarges the touch target; the switch is the control. */}
      <Touchable
        role="none"
        accessible={false}
        tabIndex={-1}
        style={styles.text}
        onPress={() => field.onChange(!field.value)}
      >
        <AppText variant="rowTitle">{label}</AppText>
        <AppText color="muted">{description}</AppText>
      </Touchable>
      <Switch
        aria-label={label}
        value={field.value}
        onValueChange={field.onChange}
        thumbColor={colors.switchThumb}
        trackColor={{ false: colors.inputBorder, true: colors.primary }}
        ios_backgroundColor={colors.inputBorder}
        style={styles.switch}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
  switch: { height: 30 },
});
