import type {
  DoorLogEntry,
  DoorLogUser,
  DoorResult,
  IntercomCall,
} from '@domivo/domain';
import { formatPhone } from '@domivo/domain/phone';
import type { TFunction } from 'i18next';
import type { IconName } from '../../components/Icon';
import { SERVICE_ICONS } from '../../components/serviceIcons';
import type { Tone } from '../../theme/colors';
import { formatDuration } from '../../utils/formatter';

interface EntryDescription {
  icon: IconName;
  tone: Tone;
  title: string;
  status: string;
  /** One line each; empty ones are skipped. */
  details: (string | null)[];
}

const CALL_RESULT_STYLES = {
  ringing: { icon: 'phone-ring-outline', tone: 'primary' },
  answered: { icon: 'phone-incoming-outline', tone: 'success' },
  doorOpened: { icon: 'door-open', tone: 'success' },
  forwarded: { icon: 'phone-forward-outline', tone: 'primary' },
  declined: { icon: 'phone-hangup-outline', tone: 'muted' },
  missed: { icon: 'phone-missed-outline', tone: 'error' },
} satisfies Record<string, { icon: IconName; tone: Tone }>;

const DOOR_RESULT_TONES: Record<DoorResult, Tone> = {
  opened: 'success',
  failed: 'error',
  unconfirmed: 'warning',
};

function getCallResult(call: IntercomCall): keyof typeof CALL_RESULT_STYLES {
  if (call.isForwarded) {
    return 'forwarded';
  }
  if (call.state !== 'ended') {
    return call.state;
  }
  return call.answeredAt ? 'answered' : 'doorOpened';
}

function describeConversation(t: TFunction, call: IntercomCall): string | null {
  if (!call.answeredAt || !call.endedAt) {
    return null;
  }
  const durationMs = Date.parse(call.endedAt) - Date.parse(call.answeredAt);
  return t(call.doorOpened ? 'calls.talkedAndOpened' : 'calls.talked', {
    duration: formatDuration(Math.max(1, Math.round(durationMs / 1000))),
  });
}

function describeUser(
  t: TFunction,
  action: 'answer' | 'opening',
  { isCaller, name, phone }: DoorLogUser,
): string {
  return isCaller
    ? t(`doorLog.${action}.byCaller`)
    : t(`doorLog.${action}.byOther`, {
        name: name ?? (phone ? formatPhone(phone) : t('doorLog.holder')),
      });
}

export function describeEntry(
  t: TFunction,
  entry: DoorLogEntry,
): EntryDescription {
  switch (entry.kind) {
    case 'call': {
      const result = getCallResult(entry.call);
      return {
        ...CALL_RESULT_STYLES[result],
        title: entry.call.intercomName,
        status: t(`calls.results.${result}`),
        details: [
          entry.user
            ? describeUser(t, 'answer', entry.user)
            : t('doorLog.call'),
          describeConversation(t, entry.call),
        ],
      };
    }
    case 'opening':
      return {
        icon: SERVICE_ICONS[entry.doorKind],
        tone: DOOR_RESULT_TONES[entry.result],
        title: entry.doorName,
        status: t(`doorLog.results.${entry.result}`),
        details: [
          entry.user
            ? describeUser(t, 'opening', entry.user)
            : t('doorLog.opening.byUnknown'),
        ],
      };
    case 'pass_entry': {
      const result = entry.result ?? 'opened';
      return {
        icon: entry.plate ? 'car-outline' : 'account-outline',
        tone: DOOR_RESULT_TONES[result],
        title: entry.plate ?? entry.guestName ?? t('doorLog.deletedPass'),
        status: t(
          `doorLog.results.${result === 'opened' ? 'entered' : result}`,
        ),
        details: [
          entry.plate && entry.guestName,
          [
            entry.doorName,
            t(entry.isByGuard ? 'doorLog.byGuard' : 'doorLog.byPlate'),
          ]
            .filter(Boolean)
            .join(' · '),
        ],
      };
    }
  }
}
