import { screen } from '@testing-library/react-native';

import { advanceTimeBySeconds } from '../renderApp';

/** Presses each named button in turn, letting the work that it starts finish. */
export async function pressButtons({ user }, ...names) {
  for (const name of names) {
    await user.press(await screen.findByRole('button', { name }));
    await advanceTimeBySeconds(0);
  }
}
