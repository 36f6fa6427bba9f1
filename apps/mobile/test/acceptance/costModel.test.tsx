import { screen } from '@testing-library/react-native';

import { addTreatment } from '../costItemActions';
import { renderApp } from '../renderApp';

test('200.00 at 50% and 100.00 at 0% cost 200.00 out of pocket', async () => {
  const { user } = await renderApp({ initialTab: 'More' });
  await user.press(screen.getByRole('button', { name: 'What-if cost' }));

  await addTreatment(user, 'Filling', '200.00', '50');
  await addTreatment(user, 'Whitening', '100.00', '0');

  expect(screen.getByLabelText('Estimated out-of-pocket: $200.00')).toBeOnTheScreen();
});
