import type { AuthSession } from '@domivo/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { ConfirmButton } from '../../components/dialog/ConfirmButton';
import { Column } from '../../components/Layout';
import { ListCard } from '../../components/ListCard';
import { QueryState } from '../../components/QueryState';
import { RemovableCard } from '../../components/RemovableCard';
import { ListScreen } from '../../components/screen/ListScreen';
import { SectionTitle } from '../../components/SectionTitle';
import { useFormatter } from '../../hooks/useFormatter';
import { useResultToast } from '../../hooks/useResultToast';
import { useSignedInLabel } from '../../hooks/useSignedInLabel';
import {
  useGetSessionsQuery,
  useRevokeOtherSessionsMutation,
  useRevokeSessionMutation,
} from '../../services/endpoints/sessionsApi';
import { getVisibleData } from '../../services/queryResult';

function DeviceCard({ session }: { session: AuthSession }): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const showResult = useResultToast();
  const [revokeSession, { isLoading }] = useRevokeSessionMutation();
  const name = session.deviceName ?? t('devices.unknownDevice');
  const caption = t('devices.signedInAt', {
    time: formatDateTime(session.createdAt),
  });

  return session.isCurrent ? (
    <ListCard
      icon="cellphone-check"
      tone="success"
      title={name}
      subtitle={t('devices.thisDevice')}
      caption={caption}
    />
  ) : (
    <RemovableCard
      icon="cellphone"
      title={name}
      subtitle={t('devices.lastActiveAt', {
        time: formatDateTime(session.lastActiveAt),
      })}
      caption={caption}
      button={{
        icon: 'logout',
        label: t('devices.signOut.action', { name }),
        isLoading,
      }}
      dialog={{
        title: t('devices.signOut.title', { name }),
        message: t('devices.signOut.message'),
        confirmLabel: t('auth.signOut.action'),
      }}
      onRemove={async () =>
        showResult(await revokeSession(session.id), t('devices.signOut.done'))
      }
    />
  );
}

function SignOutOthersButton(): ReactNode {
  const { t } = useTranslation();
  const showResult = useResultToast();
  const [revokeOtherSessions, { isLoading }] = useRevokeOtherSessionsMutation();

  return (
    <ConfirmButton
      label={t('devices.signOutOthers.action')}
      isLoading={isLoading}
      dialog={{
        title: t('devices.signOutOthers.title'),
        message: t('devices.signOutOthers.message'),
        confirmLabel: t('auth.signOut.action'),
      }}
      onConfirm={async () =>
        showResult(await revokeOtherSessions(), t('devices.signOutOthers.done'))
      }
    />
  );
}

export function DevicesScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useGetSessionsQuery();
  const [currentSession, ...otherSessions] = getVisibleData(query)?.items ?? [];
  const hasOtherSessions = otherSessions.length > 0;

  return (
    <ListScreen
      title={t('devices.title')}
      subtitle={useSignedInLabel()}
      items={otherSessions}
      listFooter={hasOtherSessions ? <SignOutOthersButton /> : undefined}
      renderItem={session => <DeviceCard session={session} />}
    >
      <QueryState query={query}>
        {() => (
          <>
            {currentSession && <DeviceCard session={currentSession} />}
            <Column gap="md">
              <SectionTitle title={t('devices.otherDevices')} />
              {!hasOtherSessions && (
                <AppText color="muted">{t('devices.noOtherDevices')}</AppText>
              )}
            </Column>
          </>
        )}
      </QueryState>
    </ListScreen>
  );
}
