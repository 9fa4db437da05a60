import type { CSSProperties, ReactNode } from 'react';
import type { DateTimePickerProps } from '../../src/platform/DateTimePicker';
import { RADIUS, SPACING } from '../../src/theme/metrics';
import { useTheme } from '../../src/theme/ThemeProvider';

export function BrowserDateTimePicker({
  mode,
  label,
  value,
  minimum,
  maximum,
  onChange,
}: DateTimePickerProps): ReactNode {
  const { colors, scheme } = useTheme();
  const style: CSSProperties = {
    padding: SPACING.md,
    border: `1px solid ${colors.inputBorder}`,
    borderRadius: RADIUS.md,
    background: 'none',
    colorScheme: scheme,
    font: '16px system-ui, sans-serif',
  };

  return (
    <input
      type={mode === 'date' ? 'date' : 'datetime-local'}
      aria-label={label}
      defaultValue={value}
      min={minimum}
      max={maximum}
      style={style}
      onChange={({ target }) => {
        // While it is being typed, a value can be empty or have a longer year.
        if (target.value.length === value.length) {
          onChange(target.value);
        }
      }}
    />
  );
}
