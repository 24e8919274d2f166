import type { DatePicker } from '../src/services/date-picker';

export function createFakeDatePicker(): DatePicker {
  return { DateInput: () => null };
}
