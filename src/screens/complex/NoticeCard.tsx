import type { Notice } from '@domivo/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ListCard } from '../../components/ListCard';
import { useFormatter } from '../../hooks/useFormatter';

export function NoticeCard({ notice }: { notice: Notice }): ReactNode {
  const navigation = useNavigation();
  const { formatDateTime } = useFormatter();
  return (
    <ListCard
      icon="bullhorn-outline"
      title={notice.title}
      subtitle={notice.body.replace(/\s+/g, ' ')}
      caption={formatDateTime(notice.publishedAt)}
      onPress={() =>
        navigation.navigate('Notice', { noticeId: notice.id, notice })
      }
    />
  );
}
