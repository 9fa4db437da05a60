import { DAY_MS, MINUTE_MS } from '@domivo/domain';
import { type ReactNode, useState } from 'react';
import { DateTimeDialog } from '../../components/dialog/DateTimeDialog';
import { PickerBox } from '../../components/form/PickerBox';
import { useFormatter } from '../../hooks/useFormatter';
import { useWallClock } from '../../hooks/useWallClock';
import { useAppSelector } from '../../store/hooks';

interface ArchiveTimeFieldProps {
  label: string;
  retentionDays: number;
  timeMs: number;
  onChange(timeMs: number): void;
}

/** Picks a minute within the retention, in the contract's zone. */
export function ArchiveTimeField({
  label,
  retentionDays,
  timeMs,
  onChange,
}: ArchiveTimeFieldProps): ReactNode {
  const { formatDateTime } = useFormatter();
  const { toWallClock, toTimeMs } = useWallClock();
  const clockOffsetMs = useAppSelector(state => state.clock.offsetMs);
  const [openedAtMs, setOpenedAtMs] = useState<number | null>(null);

  return (
    <>
      <PickerBox
        label={label}
        valueText={formatDateTime(timeMs, {
          hasSeconds: timeMs % MINUTE_MS !== 0,
        })}
        icon="calendar-outline"
        onPress={() => setOpenedAtMs(Date.now() + clockOffsetMs)}
      />
      {openedAtMs !== null && (
        <DateTimeDialog
          mode="datetime"
          title={label}
          initialValue={toWallClock(timeMs)}
          minimum={toWallClock(openedAtMs - retentionDays * DAY_MS)}
          maximum={toWallClock(openedAtMs)}
          onSelect={value => onChange(toTimeMs(value))}
          onClose={() => setOpenedAtMs(null)}
        />
      )}
    </>
  );
}
