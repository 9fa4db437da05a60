import type { InvitedRole } from '@domivo/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import type { IconName } from '../../components/Icon';
import { IconCircle } from '../../components/IconCircle';
import { Column, Row } from '../../components/Layout';
import { useLanguage } from '../../hooks/useLanguage';
import { formatFullDate } from '../../utils/formatter';

export const ROLE_ICONS: Record<InvitedRole, IconName> = {
  member: 'account-outline',
  access_only: 'key-outline',
};

export function useEndDateLabel(endDate?: string | null): string {
  const { t } = useTranslation();
  const language = useLanguage();
  return endDate
    ? t('household.lastDay', { date: formatFullDate(language, endDate) })
    : t('household.noEndDate');
}

/** Says what `role` permits, and until when. */
export function AccessSummary({
  role,
  endDate,
}: {
  role: InvitedRole;
  endDate?: string | null;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Row accessible>
      <IconCircle icon={ROLE_ICONS[role]} />
      <Column isFlexible>
        <AppText variant="rowTitle">{t(`profile.roles.${role}`)}</AppText>
        <AppText color="muted">
          {t(`household.roleDescriptions.${role}`)}
        </AppText>
        <AppText variant="label">{useEndDateLabel(endDate)}</AppText>
      </Column>
    </Row>
  );
}
