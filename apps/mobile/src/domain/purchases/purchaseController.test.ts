import { millisecondsInDay } from 'date-fns/constants';

import { createFakeContext } from '../../../dev/fakes/createFakeContext';
import { flushPromises } from '../../../test/flushPromises';
import { createSharedState } from '../../createSharedState';
import { createPurchaseController } from './purchaseController';

async function launchApp(previousContext?) {
  const context = await createFakeContext(previousContext);
  const purchases = createPurchaseController(context);
  purchases.start();
  await flushPromises();
  return { ...context, purchases, isProActive: () => context.settings.getSnapshot().proActive };
}

async function launchWithPro() {
  const context = await createFakeContext();
  context.purchaseStore.deliverSubscription();
  return launchApp(context);
}

/** The grace period has one day left. */
async function launchInGracePeriod() {
  const app = await launchWithPro();
  const gracePeriodEndsAtMs = app.clock.getCurrentTime().getTime() + millisecondsInDay;
  app.purchaseStore.deliverSubscription({ state: 'unpaid', gracePeriodEndsAtMs });
  await flushPromises();
  return app;
}

async function returnToForeground({ appLifecycle }) {
  appLifecycle.setState('background');
  appLifecycle.setState('active');
  await flushPromises();
}

describe('buying', () => {
  test('a purchase turns Pro on', async () => {
    const app = await launchApp();

    expect(await app.purchases.buyPlan('pro_monthly', 'main')).toBe('purchased');

    expect(app.isProActive()).toBe(true);
    expect(app.purchases.getSnapshot().entitlement).toMatchObject({ productId: 'pro_monthly' });
  });

  test('a purchase is finished', async () => {
    const app = await launchApp();

    expect(await app.purchases.buyPlan('pro_monthly', 'main')).toBe('purchased');

    expect(app.purchaseStore.hasUnfinishedPurchase).toBe(false);
  });

  test.each(['cancelled', 'pending', 'failed'])('a %s purchase leaves Pro off', async (result) => {
    const app = await launchApp();
    app.purchaseStore.purchaseResult = result;

    expect(await app.purchases.buyPlan('pro_yearly', 'main')).toBe(result);

    expect(app.isProActive()).toBe(false);
  });

  test('a failed purchase leaves Pro on', async () => {
    const app = await launchWithPro();
    app.purchaseStore.purchaseResult = 'failed';

    await app.purchases.buyPlan('pro_monthly', 'main');

    expect(app.isProActive()).toBe(true);
  });

  test('a purchase that the store does not list yet turns Pro on', async () => {
    const app = await launchApp();
    app.purchaseStore.requestPurchase = async () => 'purchased';

    await app.purchases.buyPlan('pro_yearly', 'main');

    expect(app.isProActive()).toBe(true);
  });

  test('a purchase that the store does not list yet outlasts the return from its sheet', async () => {
    const app = await launchApp();
    app.purchaseStore.requestPurchase = async () => 'purchased';
    await app.purchases.buyPlan('pro_yearly', 'main');

    await returnToForeground(app);

    expect(app.isProActive()).toBe(true);
  });

  test('a purchase that the store still does not list a day later lapses', async () => {
    const app = await launchApp();
    app.purchaseStore.requestPurchase = async () => 'purchased';
    await app.purchases.buyPlan('pro_yearly', 'main');

    app.clock.advanceByMs(millisecondsInDay);
    await returnToForeground(app);

    expect(app.isProActive()).toBe(false);
  });

  test('a purchase that could not be finished is finished on the next return', async () => {
    const app = await launchApp();
    const finishPurchases = jest.spyOn(app.purchaseStore, 'finishPurchases');
    finishPurchases.mockRejectedValue(new Error('Billing service disconnected'));
    await app.purchases.buyPlan('pro_yearly', 'main');
    finishPurchases.mockRestore();

    await returnToForeground(app);

    expect(app.purchaseStore.hasUnfinishedPurchase).toBe(false);
  });

  test('a query that started before the purchase does not revoke it', async () => {
    const app = await launchApp();
    let resolveQuery;
    jest
      .spyOn(app.purchaseStore, 'listSubscriptions')
      .mockReturnValueOnce(new Promise((resolve) => (resolveQuery = resolve)));
    await returnToForeground(app);

    await app.purchases.buyPlan('pro_yearly', 'main');
    resolveQuery([]);
    await flushPromises();

    expect(app.isProActive()).toBe(true);
  });

  test('a second window cannot start a purchase while one is open', async () => {
    const app = await launchApp();
    app.purchaseStore.purchaseResult = 'unanswered';

    void app.purchases.buyPlan('pro_yearly', 'left');
    await app.purchases.buyPlan('pro_yearly', 'right');
    await flushPromises();

    expect(app.purchaseStore.purchaseRequests).toEqual([
      { productId: 'pro_yearly', windowId: 'left' },
    ]);
  });
});

describe('a pending purchase', () => {
  test('turns Pro on when it is approved', async () => {
    const app = await launchApp();
    app.purchaseStore.purchaseResult = 'pending';
    await app.purchases.buyPlan('pro_yearly', 'main');

    app.purchaseStore.deliverSubscription();
    await flushPromises();

    expect(app.isProActive()).toBe(true);
    expect(app.purchases.getSnapshot().isPending).toBe(false);
  });

  test('turns Pro on when it arrives after a restart', async () => {
    const context = await createFakeContext();
    context.purchaseStore.purchaseResult = 'pending';
    await createPurchaseController(context).buyPlan('pro_yearly', 'main');
    context.purchaseStore.deliverSubscription();

    const app = await launchApp(context);

    expect(app.isProActive()).toBe(true);
  });

  test('is finished when it arrives after a restart', async () => {
    const context = await createFakeContext();
    context.purchaseStore.purchaseResult = 'pending';
    await createPurchaseController(context).buyPlan('pro_yearly', 'main');
    context.purchaseStore.deliverSubscription();

    const app = await launchApp(context);

    expect(app.purchaseStore.hasUnfinishedPurchase).toBe(false);
  });

  test('that the store lists is shown', async () => {
    const app = await launchApp();

    app.purchaseStore.deliverSubscription({ state: 'pending' });
    await flushPromises();

    expect(app.purchases.getSnapshot().isPending).toBe(true);
  });

  test('that the store lists grants nothing', async () => {
    const app = await launchApp();

    app.purchaseStore.deliverSubscription({ state: 'pending' });
    await flushPromises();

    expect(app.isProActive()).toBe(false);
  });

  test('that the store stops listing is no longer shown', async () => {
    const app = await launchApp();
    app.purchaseStore.deliverSubscription({ state: 'pending' });
    await flushPromises();

    app.purchaseStore.subscriptions = [];
    await returnToForeground(app);

    expect(app.purchases.getSnapshot().isPending).toBe(false);
  });
});

describe('restoring', () => {
  test('finds a subscription from another device', async () => {
    const app = await launchApp();
    app.purchaseStore.restorableSubscriptions = (await launchWithPro()).purchaseStore.subscriptions;

    expect(await app.purchases.restorePurchases()).toBe('restored');
    expect(app.isProActive()).toBe(true);
  });

  test('reports that there is nothing to restore', async () => {
    const app = await launchApp();

    expect(await app.purchases.restorePurchases()).toBe('nothingToRestore');
  });

  test('reports an empty answer while offline as a failure', async () => {
    const app = await launchApp();
    app.networkMonitor.setConnectionType('offline');

    expect(await app.purchases.restorePurchases()).toBe('failed');
  });

  test('reports an unavailable store as a failure', async () => {
    const app = await launchApp();
    app.purchaseStore.availability = 'unavailable';

    expect(await app.purchases.restorePurchases()).toBe('failed');
  });
});

describe('an active subscription', () => {
  test('outlasts a store that cannot be reached', async () => {
    const app = await launchWithPro();
    app.purchaseStore.availability = 'unavailable';

    expect((await launchApp(app)).isProActive()).toBe(true);
  });

  test('outlasts an empty answer while offline', async () => {
    const app = await launchWithPro();
    app.networkMonitor.setConnectionType('offline');
    app.purchaseStore.subscriptions = [];

    await returnToForeground(app);

    expect(app.isProActive()).toBe(true);
  });

  test('stays on during the grace period', async () => {
    const app = await launchInGracePeriod();

    expect(app.purchases.getSnapshot().entitlement.status).toBe('gracePeriod');
    expect(app.isProActive()).toBe(true);
  });

  test('ends with the grace period', async () => {
    const app = await launchInGracePeriod();

    app.clock.advanceByMs(millisecondsInDay);
    await returnToForeground(app);

    expect(app.isProActive()).toBe(false);
  });

  test('that lapses is still known as expired after a restart', async () => {
    const app = await launchWithPro();
    app.purchaseStore.subscriptions = [];
    await returnToForeground(app);

    expect((await launchApp(app)).purchases.getSnapshot().hasExpired).toBe(true);
  });

  test('is read again from the store after Delete All', async () => {
    const app = createSharedState(await launchWithPro());

    await app.dataDeletion.startDeletion({ shouldRemoveModels: false });
    await flushPromises();

    expect(app.settings.getSnapshot().proActive).toBe(true);
  });
});
