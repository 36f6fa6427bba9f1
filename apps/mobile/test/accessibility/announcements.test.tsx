import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { listAskItems } from '../../src/domain/ask/askRepository';
import { getButton } from '../buttons';
import { advanceTimeBySeconds, renderApp } from '../renderApp';

const announce = jest.mocked(AccessibilityInfo.announceForAccessibility);
const listAnnouncements = () => announce.mock.calls.map(([message]) => message);

/** Renders after each step, as the phone does. One long step would skip the states in between. */
async function runForSeconds(seconds, stepSeconds = 1) {
  for (let elapsed = 0; elapsed < seconds; elapsed += stepSeconds) {
    await advanceTimeBySeconds(stepSeconds);
  }
}

beforeEach(() => announce.mockClear());

test('the timer announces each quadrant and its end, and not the seconds', async () => {
  const { user } = await renderApp({ initialTab: 'Do' });

  await user.press(getButton('Start'));
  await runForSeconds(130, 5);

  expect(listAnnouncements()).toEqual([
    'Upper left',
    'Upper right',
    'Lower right',
    'Lower left',
    'Time’s up',
  ]);
});

test('a download announces its states, and its progress in quarters', async () => {
  const { user } = await renderApp({ initialTab: 'More' });
  await user.press(getButton(/^Models/));

  await user.press(getButton('Download, Vision model'));
  await runForSeconds(15);

  expect(listAnnouncements()).toEqual([
    'Vision model: Downloading',
    'Vision model: Downloading, 25%',
    'Vision model: Downloading, 50%',
    'Vision model: Downloading, 75%',
    'Vision model: Checking the download',
    'Vision model: Ready',
  ]);
});

test('a failed download announces its cause', async () => {
  const { user } = await renderApp({ initialTab: 'More', scenarios: ['diskFull'] });
  await user.press(getButton(/^Models/));

  await user.press(getButton('Download, Vision model'));
  await runForSeconds(2);

  expect(listAnnouncements().at(-1)).toMatch(/^Not enough storage/);
});

test('a streamed answer is announced once, when it is complete', async () => {
  const { user, database } = await renderApp({ initialTab: 'Ask', scenarios: ['ask'] });

  await user.press(getButton('Why do gums bleed?'));
  await runForSeconds(5, 0.25);

  const [{ answer }] = listAskItems(database, 1);
  expect(listAnnouncements()).toEqual(['Writing…', answer]);
});

test('saved answers are not announced', async () => {
  await renderApp({ initialTab: 'Ask', scenarios: ['askHistory'] });

  expect(listAnnouncements()).toEqual([]);
});

test('a reading announces its steps and its end, and not the streamed text', async () => {
  const { user } = await renderApp({ scenarios: ['readingReady'] });

  await user.press(getButton(/^Read this photo/));
  await runForSeconds(10, 0.25);

  expect(listAnnouncements().slice(-3)).toEqual([
    'Step 1 of 2: looking at the photo…',
    'Step 2 of 2: writing a description…',
    'The reading has ended',
  ]);
});

test('an urgent symptom is announced as it is typed', async () => {
  const { user } = await renderApp({ initialTab: 'Record' });
  await user.press(getButton(/^Learn/));

  await user.paste(screen.getByLabelText('Search topics'), 'My face is swollen');

  expect(listAnnouncements()).toEqual([expect.stringMatching(/^This may need urgent help/)]);
});
