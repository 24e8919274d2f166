import { fireEvent, render, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { createDatePicker } from './date-picker';

const SELECTED_DATE = new Date(2027, 0, 9);

function renderDateInput(platformName) {
  const DateTimePickerAndroid = { open: ({ onValueChange }) => onValueChange({}, SELECTED_DATE) };
  const { DateInput } = createDatePicker({ default: View, DateTimePickerAndroid }, platformName);
  const onChange = jest.fn();
  render(<DateInput label="Date" mode="date" value={new Date(2027, 0, 8)} onChange={onChange} />);
  return onChange;
}

test('reports the date that the user selects in the iOS control', () => {
  const onChange = renderDateInput('ios');

  fireEvent(screen.getByLabelText('Date'), 'valueChange', {}, SELECTED_DATE);

  expect(onChange.mock.calls).toEqual([[SELECTED_DATE]]);
});

test('reports the date that the user selects in the Android dialog', () => {
  const onChange = renderDateInput('android');

  fireEvent.press(screen.getByRole('button', { name: 'Date' }));

  expect(onChange.mock.calls).toEqual([[SELECTED_DATE]]);
});
