import type { ReactNode } from 'react';
import { AppText } from '../../components/AppText';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/screen/Screen';
import { SectionCard } from '../../components/SectionCard';
import { useContract } from '../../hooks/useAccount';
import { useFormatter } from '../../hooks/useFormatter';
import type { RootScreenProps } from '../../navigation/routes';
import { useGetNoticeQuery } from '../../services/endpoints/complexApi';
import { getVisibleData } from '../../services/queryResult';

export function NoticeScreen({
  route: { params },
}: RootScreenProps<'Notice'>): ReactNode {
  const { formatFullDateTime } = useFormatter();
  const contractId = useContract().id;
  const result = useGetNoticeQuery({ contractId, noticeId: params.noticeId });
  const query = { ...result, currentData: result.currentData ?? params.notice };
  const notice = getVisibleData(query);

  return (
    <Screen
      title={notice?.title}
      subtitle={notice && formatFullDateTime(notice.publishedAt)}
    >
      <QueryState query={query}>
        {({ body }) => (
          <SectionCard>
            <AppText variant="subtitle" selectable>
              {body}
            </AppText>
          </SectionCard>
        )}
      </QueryState>
    </Screen>
  );
}
