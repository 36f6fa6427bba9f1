import * as healthKit from '@kingstinct/react-native-healthkit';
import { createHealthKitAdapter } from './createHealthKitAdapter';

jest.mock('@kingstinct/react-native-healthkit', () => ({
  AuthorizationStatus: { notDetermined: 0, sharingDenied: 1, sharingAuthorized: 2 },
  AuthorizationRequestStatus: { unknown: 0, shouldRequest: 1, unnecessary: 2 },
  CategoryValueNotApplicable: { notApplicable: 0 },
  isHealthDataAvailable: jest.fn(),
  authorizationStatusFor: jest.fn(),
  getRequestStatusForAuthorization: jest.fn(),
  requestAuthorization: jest.fn(),
  saveCategorySample: jest.fn(),
  queryStatisticsCollectionForQuantity: jest.fn(),
}));

const adapter = createHealthKitAdapter();
const event = { id: 'session-1', startTime: new Date(0), endTime: new Date(120_000) };

beforeEach(() => {
  jest.resetAllMocks();
  healthKit.isHealthDataAvailable.mockReturnValue(true);
  healthKit.requestAuthorization.mockResolvedValue(true);
});

test.each([
  ['toothbrushing', { toShare: ['HKCategoryTypeIdentifierToothbrushingEvent'] }],
  ['dietarySugar', { toRead: ['HKQuantityTypeIdentifierDietarySugar'] }],
])('requests %s alone', async (dataType, expectedRequest) => {
  await adapter.requestAccess(dataType);

  expect(healthKit.requestAuthorization.mock.calls).toEqual([[expectedRequest]]);
});

test('reports a denied write although the request resolved to true', async () => {
  healthKit.authorizationStatusFor.mockReturnValue(healthKit.AuthorizationStatus.sharingDenied);

  expect(await adapter.requestAccess('toothbrushing')).toBe('denied');
});

test.each([
  ['unnecessary', 'unknown'],
  ['shouldRequest', 'notRequested'],
])('maps the read request status %s to %s', async (status, expectedAccess) => {
  healthKit.getRequestStatusForAuthorization.mockResolvedValue(
    healthKit.AuthorizationRequestStatus[status],
  );

  expect(await adapter.getAccess('dietarySugar')).toBe(expectedAccess);
});

test('reports a device without health data as unavailable', async () => {
  healthKit.isHealthDataAvailable.mockReturnValue(false);

  expect(await adapter.requestAccess('toothbrushing')).toBe('unavailable');
});

test('keys a toothbrushing sample by the event id', async () => {
  healthKit.saveCategorySample.mockResolvedValue({});

  await adapter.writeToothbrushingEvent(event);

  expect(healthKit.saveCategorySample).toHaveBeenCalledWith(
    'HKCategoryTypeIdentifierToothbrushingEvent',
    0,
    event.startTime,
    event.endTime,
    { HKMetadataKeySyncIdentifier: 'session-1', HKMetadataKeySyncVersion: 1 },
  );
});

test('rejects when HealthKit returns no sample', async () => {
  await expect(adapter.writeToothbrushingEvent(event)).rejects.toThrow('id=session-1');
});

test('omits days that have no sugar sum', async () => {
  healthKit.queryStatisticsCollectionForQuantity.mockResolvedValue([
    { startDate: new Date(2026, 4, 1), sumQuantity: { quantity: 38.2, unit: 'g' } },
    { startDate: new Date(2026, 4, 2) },
  ]);

  expect(await adapter.readDailySugarTotals(new Date(2026, 4, 1), new Date(2026, 4, 3))).toEqual([
    { startTime: new Date(2026, 4, 1), grams: 38.2 },
  ]);
});
