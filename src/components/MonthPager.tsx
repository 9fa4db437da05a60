import { addMonths } from '@domivo/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../hooks/useFormatter';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';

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
        label={t('common.previousMonth')}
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
        label={t('common.nextMonth')}
        isDisabled={month >= lastMonth}
        onPress={() => onSelect(addMonths(month, 1))}
      />
    </Row>
  );
}
