import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';

import { DatePickerAdapter } from './DatePickerAdapter';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const createProps = () => ({
  label: 'Date',
  mode: 'date',
  value: new Date(2027, 0, 12),
  accentColor: '#0B6660',
  isDark: false,
  onChange: jest.fn(),
  onDismiss: jest.fn(),
});

beforeEach(() => jest.clearAllMocks());

test('a re-render does not reopen the dialog', () => {
  const { rerender } = render(<DatePickerAdapter {...createProps()} />);

  rerender(<DatePickerAdapter {...createProps()} />);

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

test('a confirmed dialog reports its value and is dismissed', () => {
  const props = createProps();
  render(<DatePickerAdapter {...props} />);

  DateTimePickerAndroid.open.mock.calls[0][0].onValueChange({}, new Date(2027, 0, 3));

  expect(props.onChange).toHaveBeenCalledWith(new Date(2027, 0, 3));
  expect(props.onDismiss).toHaveBeenCalledTimes(1);
});

test('a cancelled dialog reports no value', () => {
  const props = createProps();
  render(<DatePickerAdapter {...props} />);

  DateTimePickerAndroid.open.mock.calls[0][0].onDismiss();

  expect(props.onChange).not.toHaveBeenCalled();
  expect(props.onDismiss).toHaveBeenCalledTimes(1);
});

test('unmounting closes the dialog', () => {
  render(<DatePickerAdapter {...createProps()} />).unmount();

  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
});
