import { fireEvent, screen } from '@testing-library/react-native';

import { getButton, queryButton } from '../../test/buttons';
import { advanceTimeBySeconds, renderApp } from '../../test/renderApp';

const WIDE_SIZE = { width: 700, height: 1000 };
const NARROW_SIZE = { width: 699, height: 1000 };

const renderMore = (windowSize = WIDE_SIZE) => renderApp({ initialTab: 'More', windowSize });

async function resizeWindow(size) {
  fireEvent(screen.getByTestId(/^window-/), 'layout', { nativeEvent: { layout: size } });
  await advanceTimeBySeconds(0);
}

async function typeVisitQuestion(user, text) {
  await user.press(getButton(/^Visit questions/));
  await user.press(getButton('Add question'));
  await user.paste(screen.getByLabelText('Question'), text);
}

async function renderLearn(windowSize) {
  const app = await renderApp({ initialTab: 'Record', windowSize });
  await app.user.press(getButton(/^Learn/));
  return app;
}

test('a wide More opens with its first row selected and shown beside the list', async () => {
  await renderMore();

  expect(screen.getByRole('button', { selected: true })).toHaveTextContent(/^Visit questions/);
  expect(screen.getByRole('heading', { name: 'Visit questions' })).toBeOnTheScreen();
});

test('a selected row replaces the detail pane, without a back button', async () => {
  const { user } = await renderMore();

  await user.press(getButton('Settings'));

  expect(screen.getByRole('button', { selected: true })).toHaveTextContent('Settings');
  expect(screen.getByRole('heading', { name: 'Appearance' })).toBeOnTheScreen();
  expect(queryButton('Back')).toBeNull();
});

test('a screen opened from the detail pane keeps the selection', async () => {
  const { user } = await renderMore();
  await user.press(getButton('Settings'));
  await user.press(getButton('Delete All'));

  expect(getButton('Settings')).toBeSelected();
});

test('a screen opened from the detail pane goes back within it', async () => {
  const { user } = await renderMore();
  await user.press(getButton('Settings'));
  await user.press(getButton('Delete All'));

  await user.press(getButton('Back'));

  expect(screen.getByRole('heading', { name: 'Appearance' })).toBeOnTheScreen();
});

test('selecting another row asks before it discards typed text', async () => {
  const { user } = await renderMore();
  await typeVisitQuestion(user, 'Is this a crack?');

  await user.press(getButton('Settings'));
  await user.press(getButton('Keep editing'));

  expect(screen.getByLabelText('Question')).toHaveDisplayValue('Is this a crack?');
});

test('discarding typed text opens the selected row', async () => {
  const { user } = await renderMore();
  await typeVisitQuestion(user, 'Is this a crack?');

  await user.press(getButton('Settings'));
  await user.press(getButton('Discard'));

  expect(getButton('Settings')).toBeSelected();
});

test.each([
  ['narrows', WIDE_SIZE, NARROW_SIZE],
  ['widens', NARROW_SIZE, WIDE_SIZE],
])('typed text stays on the screen when the window %s', async (_change, startSize, endSize) => {
  const { user } = await renderMore(startSize);
  await typeVisitQuestion(user, 'Is this a crack?');

  await resizeWindow(endSize);

  expect(screen.getByLabelText('Question')).toHaveDisplayValue('Is this a crack?');
});

test('after the window narrows, Back leads from the selected screen to the list', async () => {
  const { user } = await renderMore();
  await user.press(getButton('Settings'));
  await resizeWindow(NARROW_SIZE);
  expect(queryButton('What-if cost')).toBeNull();

  await user.press(getButton('Back'));

  expect(getButton('What-if cost')).toBeOnTheScreen();
  expect(screen.queryByRole('heading', { name: 'Visit questions' })).toBeNull();
});

test('a screen in the detail pane can open another tab', async () => {
  const { user } = await renderApp({
    scenarios: ['pro'],
    initialTab: 'More',
    windowSize: WIDE_SIZE,
  });
  await user.press(getButton(/^Pro/));
  await user.press(getButton(/^Year of care/));

  await user.press(getButton('Go to the timer'));

  expect(screen.getByRole('tab', { selected: true })).toHaveTextContent('Do');
});

test('pressing the More tab again asks before it discards typed text', async () => {
  const { user } = await renderMore();
  await typeVisitQuestion(user, 'Is this a crack?');

  await user.press(screen.getByRole('tab', { name: 'More' }));
  await advanceTimeBySeconds(1);

  expect(getButton('Keep editing')).toBeOnTheScreen();
});

test('a wide Learn shows the selected pack beside the list', async () => {
  const { user } = await renderLearn(WIDE_SIZE);

  await user.press(getButton(/^Mouth ulcers/));

  expect(screen.getByRole('button', { selected: true })).toHaveTextContent(/^Mouth ulcers/);
  expect(screen.getByRole('heading', { name: 'Mouth ulcers' })).toBeOnTheScreen();
});

test('the only back button of a wide Learn returns to Record', async () => {
  const { user } = await renderLearn(WIDE_SIZE);
  await user.press(getButton(/^Mouth ulcers/));

  await user.press(getButton('Back'));

  expect(screen.getByRole('heading', { name: 'Record' })).toBeOnTheScreen();
});

test('the search text of Learn survives a resize', async () => {
  const { user } = await renderLearn(NARROW_SIZE);
  await user.paste(screen.getByLabelText('Search topics'), 'canker');

  await resizeWindow(WIDE_SIZE);

  expect(screen.getByLabelText('Search topics')).toHaveDisplayValue('canker');
});
