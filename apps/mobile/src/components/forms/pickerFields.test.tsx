import { render, screen, userEvent } from '@testing-library/react-native';

import { createFakeContext } from '../../../dev/fakes/createFakeContext';
import { pickValue } from '../../../test/pickValue';
import { SharedStateContext } from '../../appWindow/sharedState';
import { DateField } from './DateField';
import { TimeField } from './TimeField';

async function openField(field) {
  const context = await createFakeContext();
  context.clock.setCurrentTime(new Date(2027, 0, 12, 8, 12));
  render(<SharedStateContext value={context}>{field}</SharedStateContext>);
  await userEvent.press(screen.getByRole('button', { name: field.props.label }));
}

test('a date field reports the picked day as a local date', async () => {
  const onChange = jest.fn();
  await openField(
    <DateField label="Date" value="2027-01-03" maxDate="2027-01-12" onChange={onChange} />,
  );

  pickValue('Date', '2027-01-12');

  expect(onChange).toHaveBeenCalledWith('2027-01-12');
});

test('an empty date field offers today', async () => {
  const onChange = jest.fn();
  await openField(<DateField label="Next visit" value={null} onChange={onChange} />);

  await userEvent.press(screen.getByRole('button', { name: 'Use today' }));

  expect(onChange).toHaveBeenCalledWith('2027-01-12');
});

test('a time field reports the picked hour and minute', async () => {
  const onChange = jest.fn();
  await openField(<TimeField label="Time" value={{ hour: 8, minute: 0 }} onChange={onChange} />);

  pickValue('Time', '21:45');

  expect(onChange).toHaveBeenCalledWith({ hour: 21, minute: 45 });
});
