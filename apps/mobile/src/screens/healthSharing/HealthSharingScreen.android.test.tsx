import { screen } from '@testing-library/react-native';

import { renderApp } from '../../../test/renderApp';

async function openHealthSharing() {
  const { user } = await renderApp({ initialTab: 'More', scenarios: ['healthDenied'] });
  await user.press(screen.getByRole('button', { name: /^Health sharing/ }));
  return user;
}

test('toothbrushing is unavailable', async () => {
  await openHealthSharing();

  expect(screen.queryByRole('switch', { name: /^Brushing/ })).toBeNull();
  expect(screen.getByText(/^Unavailable/)).toBeOnTheScreen();
});

test('denied sugar stays off with an explanation', async () => {
  const user = await openHealthSharing();

  await user.press(screen.getByRole('switch', { name: /^Dietary sugar/ }));

  expect(screen.getByRole('switch', { name: /^Dietary sugar/ })).not.toBeChecked();
  expect(screen.getByRole('alert')).toHaveTextContent(/Access wasn’t allowed/);
});
