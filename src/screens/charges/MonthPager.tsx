import { addMonths } from '@domivo/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { Column, Row } from '../../components/Layout';
import { useFormatter } from '../../hooks/useFormatter';

interface MonthPagerProps {
  month: string;
  firstMonth: string;
  lastMonth: string;
  onSelect(month: string): void;
}

export function MonthPager({
  month,
  firstMonth,
  lastMonth,
  onSelect,
}: MonthPagerProps): ReactNode {
  const { t } = useTranslation();
  const { formatMonth } = useFormatter();
  return (
    <Row gap="xs">
      <IconButton
        icon="chevron-left"
        label={t('charges.previousMonth')}
        isDisabled={month <= firstMonth}
        onPress={() => onSelect(addMonths(month, -1))}
      />
      <Column isFlexible>
        <AppText
          role="heading"
          aria-live="polite"
          variant="cardTitle"
          isCentered
        >
          {formatMonth(month)}
        </AppText>
      </Column>
      <IconButton
        icon="chevron-right"
        label={t('charges.nextMonth')}
        isDisabled={month >= lastMonth}
        onPress={() => onSelect(addMonths(month, 1))}
      />
    </Row>
  );
}
