import { fireEvent, screen } from '@testing-library/react-native';
import { configureReanimatedLogger, ReanimatedLogLevel } from 'react-native-reanimated';

import { advanceTimeBySeconds, getWindow, renderApp } from '../../../test/renderApp';
import { listOpenQuestions } from '../../domain/visitQuestions/visitQuestionRepository';

// Views have no native tag under Jest, so Reanimated warns that it cannot follow the scroll offset.
configureReanimatedLogger({ level: ReanimatedLogLevel.error });

const QUESTION = 'Do I need a night guard?';

async function openVisitQuestions(scenarios = ['visitQuestions']) {
  const app = await renderApp({ initialTab: 'More', scenarios });
  const pressButton = (name, scope = screen) => app.user.press(scope.getByRole('button', { name }));
  const windows = app.windowManager.listWindowIds().map(getWindow);
  for (const appWindow of windows) await pressButton(/^Visit questions/, appWindow);
  return { ...app, pressButton, windows };
}

describe('one window', () => {
  test('a question over the limit is kept in full and not saved', async () => {
    const { user, pressButton, database } = await openVisitQuestions(['empty']);
    await pressButton('Add question');
    await user.paste(screen.getByLabelText('Question'), 'x'.repeat(302));

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Shorten this by 2 characters.');
    expect(screen.getByLabelText('Question')).toHaveDisplayValue('x'.repeat(302));
    expect(listOpenQuestions(database)).toEqual([]);
  });

  test('closing the editor with typed text asks first', async () => {
    const { user, pressButton } = await openVisitQuestions(['empty']);
    await pressButton('Add question');
    await user.paste(screen.getByLabelText('Question'), 'Unsaved');

    await pressButton('Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('a saved urgent question links to urgent help', async () => {
    const { user, pressButton } = await openVisitQuestions(['empty']);
    await pressButton('Add question');
    await user.paste(screen.getByLabelText('Question'), 'Why is my face swollen?');
    await pressButton('Save');

    await pressButton('When to get urgent help');

    expect(screen.getByRole('heading', { name: 'Get emergency help now' })).toBeOnTheScreen();
  });

  test('a suggestion moves to the list', async () => {
    const { pressButton } = await openVisitQuestions(['empty']);

    await pressButton(/^Add: Can I have a written estimate/);

    expect(screen.getByRole('checkbox', { name: /written estimate/ })).not.toBeChecked();
    expect(
      screen.queryByRole('button', { name: /^Add: Can I have a written estimate/ }),
    ).toBeNull();
  });

  test('an accessibility action moves a question', async () => {
    const { database } = await openVisitQuestions();

    fireEvent(screen.getByRole('button', { name: QUESTION }), 'accessibilityAction', {
      nativeEvent: { actionName: 'moveUp' },
    });
    await advanceTimeBySeconds(0);

    expect(listOpenQuestions(database)[1].text).toBe(QUESTION);
  });

  test('the header button undoes several edits in a row', async () => {
    const { user, pressButton, database } = await openVisitQuestions();
    await user.press(screen.getByRole('checkbox', { name: /night guard/ }));
    await user.press(screen.getByRole('checkbox', { name: /molar/ }));

    await pressButton('Undo last change');
    await pressButton('Undo last change');

    expect(listOpenQuestions(database)).toHaveLength(3);
  });

  test('the list is shared with the visit date', async () => {
    const { pressButton, shareSheet } = await openVisitQuestions();

    await pressButton('Share as text');

    expect(shareSheet.sharedTexts).toEqual([
      expect.stringContaining('Next visit: February 2, 2027'),
    ]);
  });
});

describe('two windows with the same question open', () => {
  async function saveTextThenAnswer() {
    const app = await openVisitQuestions(['visitQuestions', 'twoWindows']);
    const [firstWindow, secondWindow] = app.windows;
    for (const appWindow of app.windows) await app.pressButton(QUESTION, appWindow);
    await app.user.paste(firstWindow.getByLabelText('Question'), 'Which night guard?');
    await app.user.paste(secondWindow.getByLabelText('Dentist’s answer'), 'A fitted one.');
    for (const appWindow of app.windows) await app.pressButton('Save', appWindow);
    return { ...app, firstWindow, secondWindow };
  }

  test('edits to different fields both survive', async () => {
    const { firstWindow } = await saveTextThenAnswer();

    expect(firstWindow.getByRole('button', { name: /Which night guard\?/ })).toHaveTextContent(
      /A fitted one\./,
    );
  });

  test('undo says why it leaves the other window’s edit', async () => {
    const { pressButton, firstWindow, secondWindow } = await saveTextThenAnswer();

    await pressButton('Undo', firstWindow);

    expect(firstWindow.getByText(/changed in another window/)).toBeOnTheScreen();
    expect(secondWindow.getByText('A fitted one.')).toBeOnTheScreen();
  });
});
