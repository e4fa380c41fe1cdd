import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';
import DatePicker from '../../../src/adapters/DatePicker.js';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const props = { value: '2025-09-03', onChange: jest.fn(), onClose: jest.fn() };

beforeEach(jest.clearAllMocks);

describe.each([
  ['ios', DateTimePicker],
  ['android', DateTimePickerAndroid.open],
])('on %s', (platform, nativePicker) => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', platform);
  });

  test('the bounds cover their whole local day', () => {
    render(<DatePicker {...props} minimumDate="2024-02-29" maximumDate="2025-09-03" />);

    expect(nativePicker.mock.lastCall[0]).toMatchObject({
      value: new Date(2025, 8, 3, 12),
      minimumDate: new Date(2024, 1, 29),
      maximumDate: new Date(2025, 8, 3, 23, 59, 59, 999),
    });
  });

  test('an omitted bound stays undefined', () => {
    render(<DatePicker {...props} />);

    expect(nativePicker.mock.lastCall[0]).toMatchObject({
      minimumDate: undefined,
      maximumDate: undefined,
    });
  });

  test('onChange receives the local calendar date', () => {
    render(<DatePicker {...props} />);

    nativePicker.mock.lastCall[0].onValueChange({}, new Date(2025, 0, 31, 23, 30));

    expect(props.onChange).toHaveBeenCalledWith('2025-01-31');
  });
});

describe('the Android dialog', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
  });

  test.each(['onValueChange', 'onDismiss'])('calls onClose after %s', (callbackName) => {
    render(<DatePicker {...props} />);

    DateTimePickerAndroid.open.mock.lastCall[0][callbackName]({}, new Date(2025, 0, 31));

    expect(props.onClose).toHaveBeenCalledTimes(1);
  });

  test('is not reopened when a callback changes', () => {
    const { rerender } = render(<DatePicker {...props} />);

    rerender(<DatePicker {...props} onChange={jest.fn()} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  test('is dismissed on unmount', () => {
    const { unmount } = render(<DatePicker {...props} />);

    unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  });
});
