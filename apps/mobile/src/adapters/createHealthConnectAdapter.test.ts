import * as healthConnect from 'react-native-health-connect';
import { createHealthConnectAdapter } from './createHealthConnectAdapter';

jest.mock('react-native-health-connect', () => ({
  SdkAvailabilityStatus: { SDK_UNAVAILABLE: 1, SDK_AVAILABLE: 3 },
  getSdkStatus: jest.fn(),
  initialize: jest.fn(),
  requestPermission: jest.fn(),
  aggregateGroupByPeriod: jest.fn(),
}));

const adapter = createHealthConnectAdapter();

beforeEach(() => {
  jest.resetAllMocks();
  healthConnect.getSdkStatus.mockResolvedValue(healthConnect.SdkAvailabilityStatus.SDK_AVAILABLE);
  healthConnect.initialize.mockResolvedValue(true);
});

test('reports toothbrushing as unavailable', async () => {
  expect(await adapter.requestAccess('toothbrushing')).toBe('unavailable');
});

test('reports sugar as unavailable without Health Connect', async () => {
  healthConnect.getSdkStatus.mockResolvedValue(healthConnect.SdkAvailabilityStatus.SDK_UNAVAILABLE);

  expect(await adapter.requestAccess('dietarySugar')).toBe('unavailable');
});

test.each([
  ['granted', [{ accessType: 'read', recordType: 'Nutrition' }]],
  ['denied', []],
])('reports a %s nutrition permission', async (expectedAccess, grantedPermissions) => {
  healthConnect.requestPermission.mockResolvedValue(grantedPermissions);

  expect(await adapter.requestAccess('dietarySugar')).toBe(expectedAccess);
});

test('omits the 0 g total that stands for a day without data', async () => {
  healthConnect.aggregateGroupByPeriod.mockResolvedValue([
    { startTime: '2026-05-01T00:00', result: { SUGAR_TOTAL: { inGrams: 38 } } },
    { startTime: '2026-05-02T00:00', result: { SUGAR_TOTAL: { inGrams: 0 } } },
  ]);

  expect(await adapter.readDailySugarTotals(new Date(2026, 4, 1), new Date(2026, 4, 3))).toEqual([
    { startTime: new Date(2026, 4, 1), grams: 38 },
  ]);
});
