import type { IntercomCall } from '@domivo/domain';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { IconName } from '../../components/Icon';
import { ListCard } from '../../components/ListCard';
import { StatusChip } from '../../components/StatusChip';
import { useFormatter } from '../../hooks/useFormatter';
import type { Tone } from '../../theme/colors';
import { formatDuration } from '../../utils/formatter';

const RESULT_STYLES = {
  ringing: { icon: 'phone-ring-outline', tone: 'primary' },
  answered: { icon: 'phone-incoming-outline', tone: 'success' },
  doorOpened: { icon: 'door-open', tone: 'success' },
  forwarded: { icon: 'phone-forward-outline', tone: 'primary' },
  declined: { icon: 'phone-hangup-outline', tone: 'muted' },
  missed: { icon: 'phone-missed-outline', tone: 'error' },
} satisfies Record<string, { icon: IconName; tone: Tone }>;

function getCallResult(call: IntercomCall): keyof typeof RESULT_STYLES {
  if (call.isForwarded) {
    return 'forwarded';
  }
  if (call.state !== 'ended') {
    return call.state;
  }
  return call.answeredAt ? 'answered' : 'doorOpened';
}

export const CallRow = memo(({ call }: { call: IntercomCall }): ReactNode => {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const result = getCallResult(call);
  const { icon, tone } = RESULT_STYLES[result];

  function describeConversation(): string | undefined {
    if (!call.answeredAt || !call.endedAt) {
      return undefined;
    }
    const durationMs = Date.parse(call.endedAt) - Date.parse(call.answeredAt);
    return t(call.doorOpened ? 'calls.talkedAndOpened' : 'calls.talked', {
      duration: formatDuration(Math.max(1, Math.round(durationMs / 1000))),
    });
  }

  return (
    <ListCard
      icon={icon}
      tone={tone}
      title={call.intercomName}
      subtitle={formatDateTime(call.startedAt)}
      caption={describeConversation()}
      accessory={
        <StatusChip tone={tone} label={t(`calls.results.${result}`)} />
      }
    />
  );
});
