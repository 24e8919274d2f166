import type { ComponentType } from 'react';

export interface DateInputProps {
  /** The accessibility label. The caller renders the visible one. */
  label: string;
  /** The part of `value` that is shown and edited, in the phone's time zone. */
  mode: 'date' | 'time';
  value: Date;
  onChange: (value: Date) => void;
}

export interface DatePicker {
  /** A compact control that shows `value` and opens the platform's picker. */
  DateInput: ComponentType<DateInputProps>;
}
