import type { ServiceKind, Tariff } from '@domivo/domain';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconCircle } from '../../components/IconCircle';
import { Column, Row } from '../../components/Layout';
import { SERVICE_ICONS } from '../../components/serviceIcons';
import { useFormatter } from '../../hooks/useFormatter';
import { RADIUS, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';

interface PlanCardProps extends PropsWithChildren {
  kind: ServiceKind;
  name: string;
  monthlyPrice: number;
  description?: string;
  attributes?: Tariff['attributes'];
  chip?: ReactNode;
  isHighlighted?: boolean;
}

/** A service or a tariff. `children` is its action. */
export function PlanCard({
  kind,
  name,
  monthlyPrice,
  description,
  attributes = [],
  chip,
  isHighlighted,
  children,
}: PlanCardProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatAmount } = useFormatter();
  const borderColor = isHighlighted ? colors.primary : colors.border;

  return (
    <Column
      role="group"
      aria-label={name}
      gap="md"
      style={[styles.card, { borderColor, backgroundColor: colors.card }]}
    >
      <Row gap="sm">
        <IconCircle icon={SERVICE_ICONS[kind]} />
        <AppText variant="label" color="muted" style={styles.kind}>
          {t(`common.serviceKinds.${kind}`)}
        </AppText>
        {chip}
      </Row>
      <Row style={styles.titleRow}>
        <AppText role="heading" variant="cardTitle">
          {name}
        </AppText>
        <AppText color="muted">
          <AppText variant="cardTitle">
            {formatAmount(monthlyPrice, { isCompact: true })}
          </AppText>
          {t('services.perMonth')}
        </AppText>
      </Row>
      {description ? <AppText color="muted">{description}</AppText> : null}
      {attributes.length > 0 && (
        <Row style={[styles.attributes, { borderColor: colors.border }]}>
          {attributes.map(({ label, value }, index) => (
            <Column key={index} accessible style={styles.attribute}>
              <AppText variant="caption" color="muted">
                {label}
              </AppText>
              <AppText variant="label">{value}</AppText>
            </Column>
          ))}
        </Row>
      )}
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.lg, borderWidth: 2, borderRadius: RADIUS.md },
  kind: { flexGrow: 1 },
  titleRow: { flexWrap: 'wrap', justifyContent: 'space-between', rowGap: 0 },
  attributes: {
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    paddingTop: SPACING.md,
    borderTopWidth: 1,
  },
  attribute: { flexGrow: 1, minWidth: '28%', maxWidth: '100%' },
});
