import { screen } from '@testing-library/react-native';

import { advanceTimeBySeconds } from './renderApp';

export function getButton(name) {
  return screen.getByRole('button', { name });
}

export function queryButton(name) {
  return screen.queryByRole('button', { name });
}

/** Presses each named button in turn, letting the work that it starts finish. */
export async function pressButtons({ user }, ...names) {
  for (const name of names) {
    await user.press(await screen.findByRole('button', { name }));
    await advanceTimeBySeconds(0);
  }
}
