import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { DateTimeRange } from '../../platform/DateTimePicker';
import { useRuntime } from '../../runtime/RuntimeContext';
import { Button } from '../Button';
import { Grid } from '../Grid';
import { Dialog } from './Dialog';

interface DateTimeDialogProps extends DateTimeRange {
  title: string;
  initialValue: string;
  /** Receives a value between `minimum` and `maximum`. */
  onSelect(value: string): void;
  /** Called after a selection too. */
  onClose(): void;
}

function clampValue(
  value: string,
  { minimum = value, maximum = value }: DateTimeRange,
): string {
  if (value < minimum) {
    return minimum;
  }
  return value > maximum ? maximum : value;
}

/** Shows the platform's picker while mounted. useWallClock converts its values. */
export function DateTimeDialog({
  title,
  initialValue,
  onSelect,
  onClose,
  ...range
}: DateTimeDialogProps): ReactNode {
  const { t } = useTranslation();
  const { Picker, isModal } = useRuntime().platform.dateTimePicker;
  const [value, setValue] = useState(() => clampValue(initialValue, range));

  function selectValue(selectedValue: string): void {
    onSelect(clampValue(selectedValue, range));
    onClose();
  }

  const picker = (
    <Picker
      {...range}
      label={title}
      value={value}
      onChange={isModal ? selectValue : setValue}
      onDismiss={onClose}
    />
  );
  return isModal ? (
    picker
  ) : (
    <Dialog isVisible title={title} onClose={onClose}>
      {picker}
      <Grid columnCount={2} gap="md">
        <Button
          label={t('common.cancel')}
          variant="secondary"
          onPress={onClose}
        />
        <Button label={t('common.done')} onPress={() => selectValue(value)} />
      </Grid>
    </Dialog>
  );
}
