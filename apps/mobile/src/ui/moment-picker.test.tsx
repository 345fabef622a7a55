import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { MomentPicker } from './moment-picker';

interface NativePicker {
  value: Date;
  onValueChange: (event: object, moment: Date) => void;
}

function openPicker() {
  if (Platform.OS === 'ios') return screen.getByLabelText('When').props as NativePicker;
  fireEvent.press(screen.getByRole('button', { name: /^When/ }));
  return jest.mocked(DateTimePickerAndroid).open.mock.lastCall?.[0] as NativePicker;
}

test.each([
  ['date', '2027-01-13', '2027-01-09'],
  ['time', '18:00', '00:05'],
] as const)('a %s goes to the platform’s picker and back by her own clock', (mode, value, picked) => {
  const onChange = jest.fn();
  render(<MomentPicker label="When" mode={mode} value={value} onChange={onChange} />);
  const picker = openPicker();
  picker.onValueChange({}, picker.value);
  picker.onValueChange({}, new Date(2027, 0, 9, 0, 5));
  expect(onChange.mock.calls).toEqual([[value], [picked]]);
});
