import type { ReactNode } from 'react';
import { StyleSheet, Switch } from 'react-native';
import { useTheme } from '../theme/ThemeProvider';
import { AppText } from './AppText';
import { Row } from './Layout';
import { Touchable } from './Touchable';

interface SwitchRowProps {
  label: string;
  description: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

export function SwitchRow({
  label,
  description,
  isOn,
  onChange,
}: SwitchRowProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Row>
      {/* The text enlarges the touch target; the switch is the control. */}
      <Touchable
        role="none"
        accessible={false}
        tabIndex={-1}
        style={styles.text}
        onPress={() => onChange(!isOn)}
      >
        <AppText variant="rowTitle">{label}</AppText>
        <AppText color="muted">{description}</AppText>
      </Touchable>
      <Switch
        aria-label={label}
        value={isOn}
        onValueChange={onChange}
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
