import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';
import DatePicker from '../../../src/adapters/DatePicker.js';
import { setPhoneTimeZone } from '../../support/timeZone.js';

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
    setPhoneTimeZone('America/Los_Angeles');
  });

  test('the bounds cover their whole local day', () => {
    render(<DatePicker {...props} minimumDate="2024-02-29" maximumDate="2025-09-03" />);

    expect(nativePicker.mock.lastCall[0]).toMatchObject({
      value: new Date('2025-09-03T12:00:00-07:00'),
      minimumDate: new Date('2024-02-29T00:00:00-08:00'),
      maximumDate: new Date('2025-09-03T23:59:59-07:00'),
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

    nativePicker.mock.lastCall[0].onValueChange({}, new Date('2025-01-31T23:30:00-08:00'));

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
