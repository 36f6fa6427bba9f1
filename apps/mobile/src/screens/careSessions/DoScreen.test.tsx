import { act, screen } from '@testing-library/react-native';

import { buildCareSession, insertCareSessions } from '../../../dev/scenarios/seedCareSessions';
import { getButton, queryButton } from '../../../test/buttons';
import { listAllCareSessions } from '../../../test/createCareContext';
import { createRenderCounter } from '../../../test/createRenderCounter';
import { failStatements } from '../../../test/failStatements';
import { pickValue } from '../../../test/pickValue';
import { advanceTimeBySeconds, getWindow, relaunchApp, renderApp } from '../../../test/renderApp';
import { QuadrantRing } from './QuadrantRing';

let app;

const pressButton = (name) => app.user.press(getButton(name));
const checkStep = (name) => app.user.press(screen.getByRole('checkbox', { name }));

async function openDo(options) {
  app = await renderApp({ initialTab: 'Do', ...options });
}

/** Skips the ticks in between, which the controller's tests cover. */
async function runTimerFor(seconds) {
  await pressButton('Start');
  app.clock.advanceByMs((seconds - 1) * 1000);
  await advanceTimeBySeconds(1);
}

describe('the timer', () => {
  test('counts down and names the quadrant', async () => {
    await openDo();

    await runTimerFor(43);

    expect(screen.getByRole('timer')).toHaveTextContent('1:17Upper right');
  });

  test('counts overtime after 0:00', async () => {
    await openDo();

    await runTimerFor(125);

    expect(screen.getByText('+0:05')).toBeOnTheScreen();
  });

  test('shows 80 s left in the digits and the ring after 300 s in the background', async () => {
    await openDo();
    await runTimerFor(40);

    act(() => app.appLifecycle.setState('background'));
    await advanceTimeBySeconds(300);
    act(() => app.appLifecycle.setState('active'));

    const ring = screen.UNSAFE_getByType(QuadrantRing);
    expect(screen.getByRole('timer', { name: '1:20 left. Paused' })).toBeOnTheScreen();
    expect(ring.props.progress.get()).toBeCloseTo(40 / 120);
  });

  test('keeps running under a system prompt', async () => {
    await openDo();
    await runTimerFor(10);

    act(() => app.appLifecycle.setState('inactive'));

    expect(getButton('Pause')).toBeOnTheScreen();
  });

  test('pauses when another tab is opened', async () => {
    await openDo();
    await runTimerFor(10);

    await app.user.press(screen.getByRole('tab', { name: 'More' }));

    expect(app.careTimer.getSnapshot().phase).toBe('paused');
  });

  test('is one session in two windows', async () => {
    await openDo({ scenarios: ['twoWindows'] });

    await app.user.press(getWindow('main').getByRole('button', { name: 'Start' }));
    act(() => app.windowManager.setWindowState('main', 'closed'));
    await advanceTimeBySeconds(3);

    expect(getWindow('window-2').getByText('1:57')).toBeOnTheScreen();
  });

  test('re-renders only the dial, once a second', async () => {
    await openDo({ scenarios: ['careStreak'] });
    await runTimerFor(1);
    const outsideDialCounter = createRenderCounter(screen.root, screen.getByRole('timer'));
    const dialCounter = createRenderCounter(screen.getByRole('timer'));

    for (let sampleIndex = 0; sampleIndex < 20; sampleIndex += 1) {
      await advanceTimeBySeconds(0.25);
      outsideDialCounter.sample();
      dialCounter.sample();
    }

    expect([dialCounter.renderCount, outsideDialCounter.renderCount]).toEqual([5, 0]);
  });
});

describe('an interrupted session', () => {
  test('offers Resume, Finish and Discard after a kill', async () => {
    await openDo();
    await runTimerFor(43);

    await relaunchApp(app);

    expect(screen.getByText('1:17')).toBeOnTheScreen();
    expect(screen.getAllByRole('button', { name: /^(Resume|Finish|Discard)$/ })).toHaveLength(3);
  });

  test('offers only Finish and Discard after 30 minutes', async () => {
    await openDo({ scenarios: ['careInterrupted'] });

    await advanceTimeBySeconds(30 * 60);

    expect(queryButton('Resume')).toBeNull();
    expect(screen.getAllByRole('button', { name: /^(Finish|Discard)$/ })).toHaveLength(2);
  });

  test('is discarded after a confirmation', async () => {
    await openDo({ scenarios: ['careInterrupted'] });

    await pressButton('Discard');
    await pressButton('Discard session');

    expect(getButton('Start')).toBeOnTheScreen();
    expect(listAllCareSessions(app.database)).toEqual([]);
  });
});

describe('finishing', () => {
  test('asks what was done when no step is checked', async () => {
    await openDo();
    await runTimerFor(120);

    await pressButton('Finish');
    await pressButton('Brushed and cleaned between teeth');

    expect(listAllCareSessions(app.database)).toMatchObject([{ status: 'completed' }]);
  });

  test('shows a partial session as an achievement, without a question', async () => {
    await openDo({ scenarios: ['careInterrupted'] });

    await pressButton('Finish');

    expect(screen.getByRole('heading', { name: 'Brushed' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Streak: 0 days')).toBeOnTheScreen();
  });

  test('lets a forgotten step be checked on the saved screen', async () => {
    await openDo({ scenarios: ['careStreak'] });
    await checkStep('Brush');
    await runTimerFor(120);
    await pressButton('Finish');

    await checkStep('Between teeth');

    expect(screen.getByLabelText('Streak: 9 days')).toBeOnTheScreen();
  });

  test('shows a failed save and keeps the session', async () => {
    await openDo({ scenarios: ['careInterrupted'] });
    failStatements(app.databaseDriver, 'insert');

    await pressButton('Finish');

    expect(screen.getByText(/out of storage/)).toBeOnTheScreen();
    expect(app.careTimer.getSnapshot()).toMatchObject({ phase: 'paused', elapsedSec: 43 });
  });
});

describe('preferences', () => {
  test('the rinse toggle is remembered', async () => {
    await openDo();

    await app.user.press(screen.getByRole('switch', { name: 'Optional rinse' }));
    await relaunchApp(app);

    expect(screen.getByRole('checkbox', { name: 'Rinse' })).toBeDisabled();
  });

  test('the mute button silences the cues', async () => {
    await openDo();

    await pressButton('Mute cues');
    await runTimerFor(30);

    expect(app.cuePlayer.playedCues).toEqual([]);
  });
});

describe('the 14-day list', () => {
  const seedSession = (context) => insertCareSessions(context, [buildCareSession('2027-01-11')]);

  async function openList(options) {
    await openDo({ prepare: seedSession, ...options });
    await pressButton('See list');
  }

  test('updates today and the streak at midnight', async () => {
    await openList({ currentTime: new Date(2027, 0, 12, 23, 59) });
    expect(screen.getByLabelText('Streak: 1 day')).toBeOnTheScreen();

    await advanceTimeBySeconds(60);

    expect(screen.getByLabelText('Streak: 0 days')).toBeOnTheScreen();
    expect(getButton('Add a session: Yesterday')).toBeOnTheScreen();
  });

  test('adds a session to an empty day', async () => {
    await openList();

    await pressButton('Add a session: Jan 10');
    await pressButton('Save');

    expect(screen.getByLabelText('Streak: 2 days')).toBeOnTheScreen();
  });

  test('explains why a future time is not saved', async () => {
    await openList();
    await pressButton('Add session');

    await pressButton(/^Time/);
    pickValue('Time', '22:00');
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/still to come/);
  });

  test('edits a session', async () => {
    await openList();

    await pressButton(/Care completed/);
    await pressButton(/Increase length/);
    await pressButton('Save');

    expect(screen.getByText('Brushed, between teeth · 2:10')).toBeOnTheScreen();
  });

  test('asks before dropping an edit', async () => {
    await openList();
    await pressButton(/Care completed/);
    await checkStep('Brush');

    await pressButton('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('deletes a session after a confirmation', async () => {
    await openList();

    await pressButton(/Care completed/);
    await pressButton('Delete session');
    await pressButton('Delete');

    expect(getButton('Add a session: Yesterday')).toBeOnTheScreen();
  });
});
