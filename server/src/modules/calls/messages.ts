import type { LocalizedText } from '@domivo/domain';
import type { CallRecord } from './tables';

/** Returns null when the call's new state needs no notification. */
export function getCallNotificationTitle(
  call: CallRecord,
  intercomName: string,
): LocalizedText | null {
  if (call.state === 'missed') {
    return {
      en: `Missed intercom call: ${intercomName}`,
      ru: `Пропущенный звонок в домофон: ${intercomName}`,
    };
  }
  if (call.isForwarded) {
    return {
      en: `Intercom call forwarded to a phone: ${intercomName}`,
      ru: `Звонок в домофон переведён на телефон: ${intercomName}`,
    };
  }
  return null;
}
