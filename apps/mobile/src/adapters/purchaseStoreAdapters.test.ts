import { requireNativeModule } from 'expo';
import * as iap from 'expo-iap';

import { createAppStoreAdapter } from './createAppStoreAdapter';
import { createPlayStoreAdapter } from './createPlayStoreAdapter';

jest.mock('expo', () => ({ requireNativeModule: jest.fn() }));
jest.mock('expo-iap', () => ({
  __esModule: true,
  fetchProducts: jest.fn(),
  finishTransaction: jest.fn(),
  getActiveSubscriptions: jest.fn(),
  getAvailablePurchases: jest.fn(),
  getPendingTransactionsIOS: jest.fn(),
  initConnection: jest.fn(),
  isUserCancelledError: ({ code }) => code === 'user-cancelled',
  purchaseErrorListener: jest.fn(),
  purchaseUpdatedListener: jest.fn(),
  requestPurchase: jest.fn(),
  restorePurchases: jest.fn(),
}));

const PRODUCT_ID = 'pro_yearly';

/** Returns a function that calls the listeners registered through `addListener`. */
function mockEvent(addListener) {
  const listeners = new Set();
  addListener.mockImplementation((listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return (event) => listeners.forEach((listener) => listener(event));
}

let emitPurchase;
let emitError;

beforeEach(() => {
  jest.resetAllMocks();
  emitPurchase = mockEvent(iap.purchaseUpdatedListener);
  emitError = mockEvent(iap.purchaseErrorListener);
  iap.initConnection.mockResolvedValue(true);
});

describe('the connection', () => {
  test('does not open before the first request', () => {
    const store = createAppStoreAdapter();
    store.subscribe(jest.fn());

    expect(iap.initConnection).not.toHaveBeenCalled();
  });

  test('opens once for concurrent requests', async () => {
    const store = createAppStoreAdapter();
    store.subscribe(jest.fn());

    await Promise.all([store.restorePurchases(), store.fetchProducts([PRODUCT_ID])]);

    expect(iap.initConnection).toHaveBeenCalledTimes(1);
  });

  test('is retried after a failure', async () => {
    const store = createPlayStoreAdapter();
    iap.initConnection.mockRejectedValueOnce(new Error('Billing is unavailable'));
    await expect(store.restorePurchases()).rejects.toThrow('Billing is unavailable');

    await store.restorePurchases();

    expect(iap.initConnection).toHaveBeenCalledTimes(2);
  });

  test('reports each purchase once after a retry', async () => {
    const store = createPlayStoreAdapter();
    const listener = jest.fn();
    store.subscribe(listener);
    iap.initConnection.mockRejectedValueOnce(new Error('Billing is unavailable'));
    await expect(store.restorePurchases()).rejects.toThrow('Billing is unavailable');

    await store.restorePurchases();
    emitPurchase({});

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('reports a dismissed sign-in during Restore as cancelled', async () => {
    iap.restorePurchases.mockRejectedValue({ code: 'user-cancelled' });

    expect(await createAppStoreAdapter().restorePurchases()).toBe('cancelled');
  });
});

describe('the App Store', () => {
  test('confirms a purchase in the caller’s window', async () => {
    const purchaseInWindow = jest.fn().mockResolvedValue('pending');
    requireNativeModule.mockReturnValue({ purchaseInWindow });

    expect(await createAppStoreAdapter().requestPurchase(PRODUCT_ID, 'right')).toBe('pending');
    expect(purchaseInWindow).toHaveBeenCalledWith(PRODUCT_ID, 'right');
  });

  test('reports the grace period of an expired subscription', async () => {
    const renewalInfoIOS = { willAutoRenew: true, gracePeriodExpirationDate: 2000 };
    iap.getActiveSubscriptions.mockResolvedValue([
      { productId: PRODUCT_ID, isActive: false, expirationDateIOS: 1000, renewalInfoIOS },
    ]);

    expect(await createAppStoreAdapter().listSubscriptions([PRODUCT_ID])).toMatchObject([
      { state: 'unpaid', expiresAtMs: 1000, gracePeriodEndsAtMs: 2000 },
    ]);
  });

  test('finishes the unfinished transactions', async () => {
    const purchase = { id: 'renewal' };
    iap.getPendingTransactionsIOS.mockResolvedValue([purchase]);

    await createAppStoreAdapter().finishPurchases();

    expect(iap.finishTransaction.mock.calls).toEqual([[{ purchase, isConsumable: false }]]);
  });
});

describe('Google Play', () => {
  const createOffer = (offerTokenAndroid, price, pricingPhaseList) => ({
    offerTokenAndroid,
    price,
    displayPrice: `$${price}`,
    pricingPhasesAndroid: { pricingPhaseList },
  });

  function buyWithResponse(respond) {
    iap.requestPurchase.mockImplementation(async () => respond());
    return createPlayStoreAdapter().requestPurchase(PRODUCT_ID, 'main');
  }

  beforeEach(() => {
    const subscriptionOffers = [createOffer('trial', 0, [{}, {}]), createOffer('base', 20, [{}])];
    iap.fetchProducts.mockResolvedValue([{ id: PRODUCT_ID, subscriptionOffers }]);
  });

  test('shows the price of the base plan', async () => {
    expect(await createPlayStoreAdapter().fetchProducts([PRODUCT_ID])).toEqual([
      { id: PRODUCT_ID, displayPrice: '$20', price: 20 },
    ]);
  });

  test.each(['purchased', 'pending'])('buys the base plan as %s', async (purchaseState) => {
    const result = await buyWithResponse(() =>
      emitPurchase({ productId: PRODUCT_ID, purchaseState }),
    );

    expect(result).toBe(purchaseState);
    expect(iap.requestPurchase.mock.calls[0][0].request.google.subscriptionOffers).toEqual([
      { sku: PRODUCT_ID, offerToken: 'base' },
    ]);
  });

  test('reports a dismissed sheet as cancelled', async () => {
    expect(await buyWithResponse(() => emitError({ code: 'user-cancelled' }))).toBe('cancelled');
  });

  test('rejects when the flow cannot start', async () => {
    const error = new Error('No activity');

    await expect(buyWithResponse(() => Promise.reject(error))).rejects.toBe(error);
  });

  test('does not list a pending payment as paid', async () => {
    iap.getAvailablePurchases.mockResolvedValue([
      { productId: PRODUCT_ID, purchaseState: 'pending' },
    ]);

    expect(await createPlayStoreAdapter().listSubscriptions([PRODUCT_ID])).toMatchObject([
      { state: 'pending' },
    ]);
  });

  test('acknowledges only paid purchases that are not acknowledged yet', async () => {
    const purchase = { purchaseState: 'purchased', isAcknowledgedAndroid: false };
    iap.getAvailablePurchases.mockResolvedValue([
      purchase,
      { purchaseState: 'purchased', isAcknowledgedAndroid: true },
      { purchaseState: 'pending', isAcknowledgedAndroid: false },
    ]);

    await createPlayStoreAdapter().finishPurchases();

    expect(iap.finishTransaction.mock.calls).toEqual([[{ purchase, isConsumable: false }]]);
  });
});
