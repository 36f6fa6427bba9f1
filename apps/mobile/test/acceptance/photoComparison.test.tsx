import { screen } from '@testing-library/react-native';

import { renderApp } from '../renderApp';

test('a second photo appears beside the previous one, each with its date', async () => {
  const { user } = await renderApp({ scenarios: ['onePhoto'] });

  await user.press(screen.getByRole('button', { name: 'Add photo' }));
  await user.press(await screen.findByRole('button', { name: 'Take photo' }));
  await user.press(await screen.findByRole('button', { name: 'Save photo' }));

  const photos = await screen.findAllByRole('button', { name: /^Front photo/ });
  expect(photos).toHaveLength(2);
  expect(photos[0]).toHaveAccessibleName('Front photo, December 22, 2026');
  expect(photos[1]).toHaveAccessibleName('Front photo, January 12, 2027');
  expect(screen.getByRole('radio', { name: /^Older photo/ })).toHaveTextContent(/Dec 22/);
  expect(screen.getByRole('radio', { name: /^Newer photo/ })).toHaveTextContent(/Today/);
});
