import { screen } from '@testing-library/react-native';

import { addTreatment } from '../../../test/costItemActions';
import { failStatements } from '../../../test/failStatements';
import { renderApp } from '../../../test/renderApp';
import { getCostList } from '../../domain/costEstimate/costRepository';

async function openCostEstimate(scenario = 'costEstimate') {
  const app = await renderApp({ initialTab: 'More', scenarios: [scenario] });
  const pressButton = (name) => app.user.press(screen.getByRole('button', { name }));
  await pressButton('What-if cost');
  return { ...app, pressButton };
}

const getOutOfPocket = (amount) => screen.getByLabelText(`Estimated out-of-pocket: ${amount}`);

test('an ambiguous amount is explained and nothing is saved', async () => {
  const { user, database } = await openCostEstimate('empty');

  await addTreatment(user, 'Crown', '1.999', '50');

  expect(screen.getByRole('alert')).toHaveTextContent(/thousands or decimals/);
  expect(getCostList(database, 'USD').items).toEqual([]);
});

test('a failed save is shown and keeps the form', async () => {
  const { user, databaseDriver } = await openCostEstimate('empty');
  failStatements(databaseDriver, 'insert');

  await addTreatment(user, 'Crown', '200', '50');

  expect(screen.getByText('Couldn’t save')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Crown', { includeHiddenElements: true })).toBeOnTheScreen();
});

test('switching an item out lowers the estimate', async () => {
  const { user } = await openCostEstimate();

  await user.press(screen.getByRole('switch', { name: 'Include Crown' }));

  expect(getOutOfPocket('$110.00')).toBeOnTheScreen();
});

test('the toast undoes a deletion', async () => {
  const { pressButton } = await openCostEstimate();
  await pressButton(/^Crown/);
  await pressButton('Delete treatment');

  await pressButton('Undo');

  expect(getOutOfPocket('$710.00')).toBeOnTheScreen();
});

test('a yearly benefit replaces the no-limit note with its own line', async () => {
  const { user, pressButton } = await openCostEstimate();
  await pressButton(/^Assumes no yearly limit/);
  await user.paste(screen.getByLabelText('Yearly benefit left'), '500');

  await pressButton('Save');

  expect(getOutOfPocket('$1,040.00')).toBeOnTheScreen();
  expect(screen.getByText('Over your yearly benefit')).toBeOnTheScreen();
  expect(screen.queryByText(/Assumes no yearly limit/)).toBeNull();
});

test('changing the currency keeps the amounts', async () => {
  const { user, pressButton } = await openCostEstimate();
  await pressButton(/^Currency/);
  await user.paste(screen.getByLabelText('Search currencies'), 'yen');

  await user.press(screen.getByRole('radio', { name: /Japanese Yen/ }));

  expect(getOutOfPocket('¥710')).toBeOnTheScreen();
});

test('changing the currency says that amounts are not converted', async () => {
  const { user, pressButton } = await openCostEstimate();
  await pressButton(/^Currency/);
  await user.paste(screen.getByLabelText('Search currencies'), 'yen');

  await user.press(screen.getByRole('radio', { name: /Japanese Yen/ }));

  expect(screen.getByText(/not converted/)).toBeOnTheScreen();
});

test('the list is shared as text', async () => {
  const { pressButton, shareSheet } = await openCostEstimate();

  await pressButton('Share as text');

  expect(shareSheet.sharedTexts).toEqual([
    expect.stringContaining('Estimated out-of-pocket: $710.00'),
  ]);
});
