import type { ComponentType } from 'react';

/**
 * Values are wall-clock text without a zone: YYYY-MM-DD in mode `date`, and
 * YYYY-MM-DDTHH:mm in mode `datetime`.
 */
export interface DateTimeRange {
  mode: 'date' | 'datetime';
  minimum?: string;
  maximum?: string;
}

export interface DateTimePickerProps extends DateTimeRange {
  label: string;
  value: string;
  onChange(value: string): void;
  onDismiss(): void;
}

export interface DateTimePicker {
  /**
   * True when mounting `Picker` opens the system's dialogs, which end in one
   * call of `onChange` or `onDismiss`. Otherwise it is an inline control that
   * reports each change.
   */
  isModal: boolean;
  Picker: ComponentType<DateTimePickerProps>;
}
