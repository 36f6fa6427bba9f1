import { screen, type UserEventInstance } from '@testing-library/react-native';

/** Fills in and saves a new treatment, starting from the What-if cost screen. */
export async function addTreatment(
  user: UserEventInstance,
  name: string,
  cost: string,
  coverage: string,
) {
  await user.press(screen.getByRole('button', { name: 'Add treatment' }));
  await user.paste(screen.getByLabelText('Treatment'), name);
  await user.paste(screen.getByLabelText('Cost'), cost);
  await user.paste(screen.getByLabelText('Insurance covers'), coverage);
  await user.press(screen.getByRole('button', { name: 'Save' }));
}
