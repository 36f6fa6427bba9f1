import { act, render, screen } from '@testing-library/react-native';
import { readFileSync } from 'node:fs';
import { Pressable, TextInput, View } from 'react-native';
import { configureReanimatedLogger, ReanimatedLogLevel } from 'react-native-reanimated';

import { RootNavigator } from '../../src/navigation/RootNavigator';
import { findControlDefects } from '../accessibility/findControlDefects';
import { ROUTE_VISITS } from '../accessibility/routeVisits';
import { advanceTimeBySeconds, renderApp } from '../renderApp';

// Views have no native tag under Jest, so Reanimated warns that it cannot follow the scroll offset.
configureReanimatedLogger({ level: ReanimatedLogLevel.error });

/** Types do not exist at run time, so the keys of `RootStackParamList` are read from its source. */
function listDeclaredRouteNames() {
  const source = readFileSync(require.resolve('../../src/routeTypes.ts'), 'utf8');
  const [declaration] = source.match(/type RootStackParamList = \{.*?\n\};/s);
  return Array.from(declaration.matchAll(/^ {2}(\w+):/gm), ([, name]) => name);
}

/** The Android fakes have no system model by default, and so no Ask tab. */
const enableSystemModel = ({ systemModel }) => systemModel.setAvailable(true);

function getRootNavigation() {
  const navigator = screen.UNSAFE_getByType(RootNavigator);
  const [firstScreen] = navigator.findAll(({ props }) => props.route && props.navigation);
  return firstScreen.props.navigation;
}

test('every declared route has a visit', () => {
  expect(Object.keys(ROUTE_VISITS).sort()).toEqual(listDeclaredRouteNames().sort());
});

test.each(Object.entries(ROUTE_VISITS))(
  'every control of %s has a role, a label and its state',
  async (routeName, { scenarios, getParams }) => {
    const { database } = await renderApp({ scenarios });

    act(() => getRootNavigation().navigate(routeName, getParams?.(database)));
    await advanceTimeBySeconds(1);

    expect(getRootNavigation().getState().routes.at(-1).name).toBe(routeName);
    expect(findControlDefects()).toEqual([]);
  },
);

test.each([
  ['You', ['photos', 'spots']],
  ['Do', ['careStreak']],
  ['Record', ['timeline', 'spots']],
  ['Ask', ['askHistory']],
  ['More', ['modelPaused']],
])('every control of the wide %s tab has a role, a label and its state', async (tab, scenarios) => {
  await renderApp({
    scenarios,
    initialTab: tab,
    prepare: enableSystemModel,
    windowSize: { width: 1024, height: 1366 },
  });

  expect(screen.getByRole('tab', { name: tab })).toBeSelected();
  expect(findControlDefects()).toEqual([]);
});

test.each([
  ['a running session', 'Do', ['empty'], 'Start'],
  ['the calendar sheet', 'Record', ['timeline'], 'Jump to a day'],
  ['a confirmation dialog', 'Ask', ['askHistory'], /^Delete/],
])(
  'every control of %s has a role, a label and its state',
  async (_state, tab, scenarios, name) => {
    const { user } = await renderApp({ scenarios, initialTab: tab, prepare: enableSystemModel });

    await user.press(screen.getAllByRole('button', { name })[0]);

    expect(findControlDefects()).toEqual([]);
  },
);

test.each([
  ['has no role', <Pressable key="role" aria-label="Save" />],
  ['has no label', <TextInput key="label" />],
  ['has no state', <Pressable key="state" role="switch" aria-label="Sync" />],
  [
    'is inside another accessible view',
    <View key="nesting" accessible>
      <Pressable role="button" aria-label="Save" />
    </View>,
  ],
])('the check reports a control that %s', (problem, element) => {
  render(element);

  expect(findControlDefects()).toEqual([expect.stringContaining(problem)]);
});
