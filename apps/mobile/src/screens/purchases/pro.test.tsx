import { act, screen } from '@testing-library/react-native';

import { seedCareSessions } from '../../../dev/scenarios/seedCareSessions';
import { getWindow, renderApp } from '../../../test/renderApp';

const pressButton = ({ user }, name) => user.press(screen.getByRole('button', { name }));

async function openPro(scenarios = ['empty']) {
  const app = await renderApp({ scenarios, initialTab: 'More' });
  await pressButton(app, /^Pro/);
  return app;
}

async function openReport(scenarios) {
  const app = await renderApp({ scenarios, initialTab: 'More' });
  await pressButton(app, /^Visit questions/);
  await pressButton(app, /^Visit report/);
  return app;
}

async function openCharts(scenarios, prepare?) {
  const app = await renderApp({ scenarios, prepare, initialTab: 'Do' });
  await pressButton(app, /^Year of care/);
  return app;
}

describe('the Pro screen', () => {
  test('buys the selected plan', async () => {
    const app = await openPro();

    await app.user.press(screen.getByRole('radio', { name: /Monthly/ }));
    await pressButton(app, 'Buy for $2.99 a month');

    expect(screen.getByText('Pro is active')).toBeVisible();
    expect(screen.getByText('Monthly plan')).toBeVisible();
  });

  test.each([
    ['purchaseCancelled', /Purchase canceled/],
    ['purchasePending', 'Your purchase is pending'],
    ['purchaseFailed', 'The purchase didn’t go through'],
  ])('explains %s', async (scenario, expectedText) => {
    const app = await openPro([scenario]);

    await pressButton(app, /^Buy/);

    expect(screen.getByText(expectedText)).toBeVisible();
  });

  test('says when there is nothing to restore', async () => {
    await pressButton(await openPro(), 'Restore');

    expect(screen.getByText('Nothing to restore')).toBeVisible();
  });

  test('shows the prices once an unavailable store is back', async () => {
    const app = await openPro(['storeUnavailable']);
    expect(screen.queryByRole('button', { name: /^Buy/ })).toBeNull();

    app.purchaseStore.availability = 'available';
    await pressButton(app, 'Try again');

    expect(screen.getByRole('button', { name: 'Buy for $19.99 a year' })).toBeVisible();
  });

  test('asks a subscriber in the grace period to update the payment method', async () => {
    await openPro(['proGracePeriod']);

    expect(screen.getByText(/update your payment method in the App Store/)).toBeVisible();
  });

  test('links a subscriber to the store’s subscription settings', async () => {
    const app = await openPro(['pro']);

    await app.user.press(screen.getByRole('link', { name: 'Manage subscription' }));

    expect(app.linkOpener.openedUrls).toEqual(['https://apps.apple.com/account/subscriptions']);
  });

  test('confirms the purchase in the window that asked for it', async () => {
    const app = await renderApp({ scenarios: ['twoWindows'], initialTab: 'More' });
    const windowId = 'window-2';

    await app.user.press(getWindow(windowId).getByRole('button', { name: /^Pro/ }));
    await pressButton(app, /^Buy/);

    expect(app.purchaseStore.purchaseRequests).toEqual([{ productId: 'pro_yearly', windowId }]);
  });
});

test('the store is first asked after the first-run notice', async () => {
  const app = await renderApp({
    scenarios: [],
    prepare: ({ purchaseStore }) => purchaseStore.deliverSubscription(),
  });
  expect(app.settings.getSnapshot().proActive).toBe(false);

  await pressButton(app, 'I understand');

  expect(app.settings.getSnapshot().proActive).toBe(true);
});

test('a lapse hides no data', async () => {
  const app = await renderApp({ scenarios: ['pro', 'photos', 'careStreak'], initialTab: 'Record' });
  const listLabels = () =>
    screen
      .getAllByLabelText(/./)
      .map(({ props }) => props.accessibilityLabel ?? props['aria-label']);
  const labelsWithPro = listLabels();

  await act(async () => app.purchaseStore.deliverSubscription({ state: 'unpaid' }));

  expect(app.settings.getSnapshot().proActive).toBe(false);
  expect(labelsWithPro).toContainEqual(expect.stringMatching(/Front photo/));
  expect(listLabels()).toEqual(labelsWithPro);
});

describe('the visit report', () => {
  test('leads a free user to Pro', async () => {
    const app = await openReport(['photos']);

    await pressButton(app, 'See Pro');

    expect(screen.getByRole('button', { name: /^Buy/ })).toBeVisible();
  });

  test('prints what is checked', async () => {
    const app = await openReport(['pro', 'visitQuestions', 'costEstimate']);

    await app.user.press(screen.getByRole('checkbox', { name: /^Questions/ }));
    await app.user.press(screen.getByRole('checkbox', { name: /^Cost plan/ }));
    await pressButton(app, 'Share or print PDF');

    const [{ html }] = app.pdfRenderer.requests;
    expect(html).toContain('Crown');
    expect(html).not.toContain('night guard');
  });

  test('prints the photo that was chosen', async () => {
    const app = await openReport(['pro', 'photos']);

    await pressButton(app, /^Change Front photo, December 22/);
    await pressButton(app, /^Front photo, December 1,/);
    await pressButton(app, 'Share or print PDF');

    expect(app.pdfRenderer.requests[0].html).toContain('Photo of Dec 1, 2026');
  });

  test('cannot be shared with nothing checked', async () => {
    const app = await openReport(['pro', 'onePhoto']);

    await app.user.press(screen.getByRole('checkbox', { name: 'Front' }));

    expect(screen.getByRole('button', { name: 'Share or print PDF' })).toBeDisabled();
  });

  test('is not shared after the user has switched to another tab', async () => {
    const windowSize = { width: 1024, height: 768 };
    const app = await renderApp({
      scenarios: ['pro', 'visitQuestions'],
      initialTab: 'More',
      windowSize,
    });
    const { renderPdf } = app.pdfRenderer;
    let finishRendering;
    const rendering = new Promise((resolve) => (finishRendering = resolve));
    app.pdfRenderer.renderPdf = (...args) => rendering.then(() => renderPdf(...args));
    await pressButton(app, /^Visit report/);
    await pressButton(app, 'Share or print PDF');

    await app.user.press(screen.getByRole('tab', { name: /^Do/ }));
    await act(async () => finishRendering());

    expect(app.pdfRenderer.requests).toHaveLength(1);
    expect(app.shareSheet.sharedFiles).toEqual([]);
  });

  test('shows a failure', async () => {
    const app = await openReport(['pro', 'visitQuestions']);
    app.pdfRenderer.behavior = 'fail';

    await pressButton(app, 'Share or print PDF');

    expect(screen.getByText('Couldn’t make the report')).toBeVisible();
  });
});

describe('the year of care', () => {
  test('shows a free user the preview and no chart', async () => {
    await openCharts(['careStreak']);

    expect(screen.getByRole('button', { name: 'See Pro' })).toBeVisible();
    expect(screen.queryByText('Sessions per week')).toBeNull();
  });

  test('shows a chart as a list', async () => {
    const app = await openCharts(['pro', 'careStreak']);

    await pressButton(app, 'Show sessions per week as a list');

    expect(screen.getByLabelText('From Jan 10, 2027: 4 sessions in 2 days')).toBeVisible();
  });

  test('does not count a day as missed before "My day ends at"', async () => {
    await openCharts(['pro'], (context) => {
      context.clock.setCurrentTime(new Date(2027, 0, 12, 1));
      context.settings.update({ dayStartHour: 3 });
      seedCareSessions(context, { dayCount: 5, endDate: '2027-01-10' });
    });

    expect(screen.getByRole('img', { name: 'Days with care: 5 of 5 days' })).toBeVisible();
  });

  test('goes back to the first year and no further', async () => {
    const app = await openCharts(['pro', 'careYear']);

    await pressButton(app, 'Earlier year');

    expect(screen.getByText('February 2025 – January 2026')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Earlier year' })).toBeDisabled();
  });
});
