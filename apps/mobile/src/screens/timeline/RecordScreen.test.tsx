import { act, fireEvent, screen } from '@testing-library/react-native';
import { FlashList } from '@shopify/flash-list';

import {
  buildCareSession,
  insertCareSessions,
  seedCareSessions,
} from '../../../dev/scenarios/seedCareSessions';
import { seedPhoto, seedPhotos } from '../../../dev/scenarios/seedPhotos';
import { getButton, queryButton } from '../../../test/buttons';
import { renderApp } from '../../../test/renderApp';
import { TIMELINE_PAGE_DAY_COUNT } from '../../domain/timeline/timelineRepository';

const renderRecord = (options) => renderApp({ initialTab: 'Record', ...options });
const queryDay = (name) => screen.queryByRole('heading', { name });

function seedPhotoAndSession(context) {
  seedPhoto(context, { note: 'Less bleeding' });
  insertCareSessions(context, [buildCareSession('2027-01-11')]);
}

function seedSparseYears(context) {
  const dates = ['2025-01-20', '2026-12-30', '2027-01-11'];
  insertCareSessions(
    context,
    dates.map((date) => buildCareSession(date)),
  );
}

async function jumpToOldestDay(user) {
  await user.press(getButton('Jump to a day'));
  await user.press(getButton('2025'));
  await user.press(getButton('January 20, 2025: Care'));
}

test('photos and sessions are listed under their days', async () => {
  await renderRecord({ prepare: seedPhotoAndSession });

  expect(
    screen
      .getAllByText(/^(Today|1 photo|“Less bleeding”|Yesterday|Care completed)$/)
      .map((text) => text.props.children),
  ).toEqual(['Today', '1 photo', '“Less bleeding”', 'Yesterday', 'Care completed']);
});

test('the Photos filter hides care sessions', async () => {
  const { user } = await renderRecord({ prepare: seedPhotoAndSession });

  await user.press(getButton('Photos'));

  expect(screen.getByText('1 photo')).toBeOnTheScreen();
  expect(screen.queryByText('Care completed')).toBeNull();
});

test('a photo saved while Record is open appears', async () => {
  const app = await renderRecord();

  await act(async () => seedPhoto(app));

  expect(screen.getByText('1 photo')).toBeOnTheScreen();
});

test('a day with many photos reveals them in steps', async () => {
  const { user } = await renderRecord({
    prepare: (context) => seedPhotos(context, Array(10).fill({})),
  });
  expect(screen.getAllByLabelText(/^Front photo/)).toHaveLength(6);

  await user.press(getButton('Show 4 more'));

  expect(screen.getAllByLabelText(/^Front photo/)).toHaveLength(10);
});

test('reaching the end of the list loads the next page', async () => {
  await renderRecord({ prepare: (context) => seedCareSessions(context, { dayCount: 100 }) });

  fireEvent(screen.UNSAFE_getByType(FlashList), 'endReached');

  expect(screen.UNSAFE_getByType(FlashList).props.data).toHaveLength(2 * TIMELINE_PAGE_DAY_COUNT);
});

test('the calendar jumps to a day of an earlier year', async () => {
  const { user } = await renderRecord({ prepare: seedSparseYears });

  await jumpToOldestDay(user);

  expect(queryDay('January 20, 2025')).toBeOnTheScreen();
  expect(queryDay('Yesterday')).toBeNull();
});

test.each(['Newer days', 'Back to latest'])('%s leads back from a jump', async (buttonName) => {
  const { user } = await renderRecord({ prepare: seedSparseYears });
  await jumpToOldestDay(user);

  await user.press(getButton(buttonName));

  expect(queryDay('Yesterday')).toBeOnTheScreen();
  expect(queryButton(buttonName)).toBeNull();
});

test('a jump to the latest day does not hide entries added later', async () => {
  const app = await renderRecord({ prepare: seedSparseYears });
  await app.user.press(getButton('Jump to a day'));
  await app.user.press(getButton('January 11, 2027: Care'));

  await act(async () => seedPhoto(app));

  expect(queryDay('Today')).toBeOnTheScreen();
});

test('only a day with sugar data shows a total', async () => {
  await renderRecord({ scenarios: ['timeline'] });

  expect(screen.getByText('Sugar 38 g')).toBeOnTheScreen();
  expect(screen.queryByText('Sugar 0 g')).toBeNull();
});

test('a wide window shows the calendar beside the timeline', async () => {
  await renderRecord({ prepare: seedSparseYears, windowSize: { width: 1024, height: 768 } });

  expect(getButton('January 11, 2027: Care')).toBeSelected();
  expect(queryDay('Yesterday')).toBeOnTheScreen();
});

test('the calendar of a wide window follows the timeline to another month', async () => {
  const windowSize = { width: 1024, height: 768 };
  const { user } = await renderRecord({ prepare: seedSparseYears, windowSize });
  await user.press(getButton('2025'));
  await user.press(getButton('January 20, 2025: Care'));

  await user.press(getButton('Back to latest'));

  expect(getButton('January 11, 2027: Care')).toBeSelected();
});

test('the calendar’s weeks start on the locale’s first weekday', async () => {
  const { user } = await renderRecord({
    prepare: ({ deviceInfo }) => void (deviceInfo.locale.firstWeekdayIndex = 1),
  });

  await user.press(getButton('Jump to a day'));

  const initials = screen.getAllByText(/^[MTWFS]$/, { includeHiddenElements: true });
  expect(initials.map(({ props }) => props.children).join('')).toContain('MTWTFSS');
});
