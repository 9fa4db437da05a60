import type { StatusChange } from '@domivo/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Column, Row } from '../../components/Layout';
import { useFormatter } from '../../hooks/useFormatter';
import { RADIUS, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { useStatusDisplay } from './RequestStatusChip';

interface HistoryStepProps extends StatusChange {
  isCancelled?: boolean;
  isLast: boolean;
}

function HistoryStep({
  reason,
  at,
  isLast,
  ...statusProps
}: HistoryStepProps): ReactNode {
  const { colors } = useTheme();
  const { formatDateTime } = useFormatter();
  const { label, tone } = useStatusDisplay(statusProps);

  return (
    <Row accessible style={styles.step}>
      <Column gap="xs" style={styles.track}>
        <View
          style={[
            styles.dot,
            { backgroundColor: isLast ? colors[tone] : colors.inputBorder },
          ]}
        />
        {!isLast && (
          <View style={[styles.line, { backgroundColor: colors.border }]} />
        )}
      </Column>
      <Column isFlexible style={!isLast && styles.earlierText}>
        <AppText variant="label">{label}</AppText>
        {reason !== null && <AppText selectable>{reason}</AppText>}
        <AppText variant="caption" color="muted">
          {formatDateTime(at)}
        </AppText>
      </Column>
    </Row>
  );
}

export function StatusHistory({
  history,
  isCancelled,
}: {
  history: StatusChange[];
  isCancelled?: boolean;
}): ReactNode {
  return (
    <View>
      {history.map((change, index) => (
        <HistoryStep
          key={index}
          {...change}
          isCancelled={isCancelled}
          isLast={index === history.length - 1}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  step: { alignItems: 'stretch' },
  track: { alignItems: 'center', paddingTop: SPACING.xs },
  dot: { width: 12, height: 12, borderRadius: RADIUS.round },
  line: { flex: 1, width: 2 },
  earlierText: { paddingBottom: SPACING.lg },
});
