import { act, screen } from '@testing-library/react-native';

import { seedPhoto } from '../../dev/scenarios/seedPhotos';
import { renderApp } from '../../test/renderApp';
import { addVisitQuestion } from '../domain/visitQuestions/visitQuestionEdits';

function countQueriesOfWrite(app) {
  const writeRow = () => act(() => void addVisitQuestion(app, { text: 'Do I need a crown?' }));
  return app.databaseDriver.countQueries(writeRow).queryCount;
}

test('a write runs no query of a tab that the user has left', async () => {
  const app = await renderApp({ scenarios: ['timeline'], initialTab: 'Do' });
  const initialQueryCount = countQueriesOfWrite(app);

  await app.user.press(screen.getByRole('tab', { name: 'Record' }));
  await app.user.press(screen.getByRole('tab', { name: 'Do' }));

  expect(countQueriesOfWrite(app)).toBe(initialQueryCount);
});

test('a tab shows a write that was made while it was not selected', async () => {
  const app = await renderApp({ initialTab: 'Record' });
  await app.user.press(screen.getByRole('tab', { name: 'Do' }));
  act(() => void seedPhoto(app, { note: 'Sore gum' }));

  await app.user.press(screen.getByRole('tab', { name: 'Record' }));

  expect(screen.getByText(/Sore gum/)).toBeVisible();
});
