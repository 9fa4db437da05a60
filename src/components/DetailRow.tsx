import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorName } from '../theme/colors';
import { SPACING } from '../theme/metrics';
import { AppText } from './AppText';
import { Row } from './Layout';

interface DetailRowProps {
  label: string;
  /** Text, or an element such as a status chip. */
  value: ReactNode;
  valueColor?: ColorName;
  isTotal?: boolean;
}

export function DetailRow({
  label,
  value,
  valueColor,
  isTotal,
}: DetailRowProps): ReactNode {
  return (
    <Row accessible style={styles.row}>
      <AppText
        variant={isTotal ? 'rowTitle' : 'body'}
        color={isTotal ? 'text' : 'muted'}
        style={styles.label}
      >
        {label}
      </AppText>
      {typeof value === 'string' ? (
        <AppText
          variant={isTotal ? 'rowTitle' : 'label'}
          color={valueColor}
          style={styles.value}
        >
          {value}
        </AppText>
      ) : (
        value
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'baseline',
    justifyContent: 'space-between',
    paddingVertical: SPACING.sm,
  },
  label: { flexShrink: 0, maxWidth: '55%' },
  value: { textAlign: 'right' },
});
