import { createFakeContext } from '../../../dev/fakes/createFakeContext';
import { addCostItem, changeCurrency, setCostItemIncluded, setInsuranceLimits } from './costEdits';
import { parseCoverageField } from './costFields';
import { getCostList } from './costRepository';
import { createAmountFormatter } from './createAmountFormatter';
import { formatCostEstimate } from './formatCostEstimate';

const CROWN = { name: 'Crown', costMinor: 20000, coveragePct: 50 };
let context;
const readCostList = () => getCostList(context.database, 'USD');

beforeEach(async () => {
  context = await createFakeContext();
});

test('changing USD to JPY keeps 200 as 200', () => {
  addCostItem(context, CROWN);
  setInsuranceLimits(context, { deductibleLeftMinor: 5000 });

  changeCurrency(context, 'JPY');

  expect(readCostList()).toMatchObject({
    plan: { currency: 'JPY', deductibleLeftMinor: 50, benefitLeftMinor: null },
    items: [{ currency: 'JPY', costMinor: 200 }],
  });
});

test('a list keeps its currency when the device’s changes', () => {
  addCostItem(context, CROWN);

  expect(getCostList(context.database, 'EUR').plan.currency).toBe('USD');
});

test.each(['🦷 Crown', 'تاج الأسنان', '<b>Crown</b>', "'; --"])(
  'the name %s is stored as typed',
  (name) => {
    addCostItem(context, { ...CROWN, name });

    expect(readCostList().items[0].name).toBe(name);
  },
);

test.each([
  { name: ' ' },
  { name: 'x'.repeat(81) },
  { costMinor: -1 },
  { costMinor: 1.5 },
  { coveragePct: 101 },
])('an item with %j is refused', (fields) => {
  expect(() => addCostItem(context, { ...CROWN, ...fields })).toThrow('Invalid cost item');
});

test.each([
  ['', 0],
  ['80', 80],
  ['80 %', 80],
  ['%80', 80],
  ['٥٠٪', 50],
  ['50.0', 50],
  ['101', undefined],
  ['-5', undefined],
  ['12.5', undefined],
])('the coverage "%s" is %s', (text, expectedPercent) => {
  expect(parseCoverageField(text).value).toBe(expectedPercent);
});

test('the shared text has every item, the totals and the notice', () => {
  addCostItem(context, CROWN);
  addCostItem(context, { name: 'Whitening', costMinor: 35000, coveragePct: 0 });
  setCostItemIncluded(context, readCostList().items[1].id, false);

  expect(formatCostEstimate(readCostList(), createAmountFormatter('USD', 'en-US')))
    .toBe(`What-if cost (USD)

• Crown: $200.00, 50% covered
• Whitening: $350.00, 0% covered (left out)

Total: $200.00
Insurance pays: $100.00
Estimated out-of-pocket: $100.00

Assumes no yearly limit.
An estimate from your own figures, not a quote.`);
});
