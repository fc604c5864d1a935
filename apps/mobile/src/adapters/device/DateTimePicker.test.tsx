import SystemPicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DateTimePicker } from './DateTimePicker';

jest.mock('react-native-localize', () => ({ uses24HourClock: () => true }));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn(async () => true) },
}));

const selectedDate = new Date(2027, 0, 15);

function createPicker(onChange = jest.fn()) {
  return (
    <DateTimePicker
      mode="date"
      value={new Date(2027, 0, 10)}
      colorScheme="dark"
      onChange={onChange}
      onDismiss={jest.fn()}
    />
  );
}

beforeEach(() => jest.clearAllMocks());

test('a selection reaches the latest onChange', () => {
  const onChange = jest.fn();
  render(createPicker()).rerender(createPicker(onChange));
  const picker = Platform.select({ ios: SystemPicker, android: DateTimePickerAndroid.open });

  jest.mocked(picker).mock.lastCall[0].onValueChange({}, selectedDate);

  expect(onChange).toHaveBeenCalledWith(selectedDate);
});

if (Platform.OS === 'android') {
  test('a second render does not reopen the dialog', () => {
    render(createPicker()).rerender(createPicker());

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });
}
