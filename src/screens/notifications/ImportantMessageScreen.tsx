import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Divider } from '../../components/Divider';
import { IconCircle } from '../../components/IconCircle';
import { Column, Row } from '../../components/Layout';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/screen/Screen';
import { SectionCard } from '../../components/SectionCard';
import { SectionTitle } from '../../components/SectionTitle';
import { useFormatter } from '../../hooks/useFormatter';
import type { RootScreenProps } from '../../navigation/routes';
import { useGetImportantMessageQuery } from '../../services/endpoints/notificationsApi';
import { NOTIFICATION_STYLES } from './notificationStyles';

export function ImportantMessageScreen({
  route,
}: RootScreenProps<'ImportantMessage'>): ReactNode {
  const { t } = useTranslation();
  const { formatFullDateTime } = useFormatter();
  const query = useGetImportantMessageQuery(route.params.messageId);

  return (
    <Screen title={t('notifications.messageTitle')}>
      <QueryState query={query}>
        {({ title, body, audienceName, createdAt }) => (
          <SectionCard>
            <Row>
              <IconCircle {...NOTIFICATION_STYLES.important} size="medium" />
              <Column isFlexible>
                <AppText variant="label">
                  {audienceName ?? t('notifications.forEveryone')}
                </AppText>
                <AppText variant="caption" color="muted">
                  {formatFullDateTime(createdAt)}
                </AppText>
              </Column>
            </Row>
            <Divider />
            <SectionTitle title={title} />
            <AppText variant="subtitle" selectable>
              {body}
            </AppText>
          </SectionCard>
        )}
      </QueryState>
    </Screen>
  );
}
