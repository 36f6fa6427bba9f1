import { createFakeContext } from '../../../dev/fakes/createFakeContext';
import { flushPromises } from '../../../test/flushPromises';
import { createPurchaseController } from './purchaseController';

let context;
let purchases;

beforeEach(async () => {
  context = await createFakeContext();
  purchases = createPurchaseController(context);
  purchases.start();
  await flushPromises();
});

describe('plans', () => {
  test('show the store’s prices and the yearly saving, rounded down', async () => {
    expect(await purchases.fetchPlans()).toEqual([
      { productId: 'pro_yearly', name: 'Yearly', priceText: '$19.99 a year', savingsPct: 44 },
      { productId: 'pro_monthly', name: 'Monthly', priceText: '$2.99 a month', savingsPct: null },
    ]);
  });

  test('show an exact saving without a rounding error', async () => {
    context.purchaseStore.products = [
      { id: 'pro_monthly', displayPrice: '¥500', price: 500 },
      { id: 'pro_yearly', displayPrice: '¥4,800', price: 4800 },
    ];

    expect((await purchases.fetchPlans())[0].savingsPct).toBe(20);
  });

  test('are unavailable when the store knows no product', async () => {
    context.purchaseStore.products = [];

    await expect(purchases.fetchPlans()).rejects.toThrow('no product');
  });
});
