import type { DeviceInfo } from '../../src/services/deviceInfo';
import type {
  DailySugarTotal,
  HealthAccess,
  HealthDataType,
  HealthStore,
  ToothbrushingEvent,
} from '../../src/services/healthStore';

export interface FakeHealthStore extends HealthStore {
  access: Record<HealthDataType, HealthAccess>;
  /** The access that each type has after its system prompt. */
  promptResults: Record<HealthDataType, HealthAccess>;
  /** Every write, without deduplication, so that a repeated write is visible. */
  writtenEvents: ToothbrushingEvent[];
  sugarTotals: DailySugarTotal[];
}

/** Behaves like HealthKit on iOS and like Health Connect on Android. */
export function createFakeHealthStore(platform: DeviceInfo['platform'] = 'ios'): FakeHealthStore {
  const isHealthKit = platform === 'ios';
  const fake: FakeHealthStore = {
    displayName: isHealthKit ? 'Apple Health' : 'Health Connect',
    supportedDataTypes: isHealthKit ? ['toothbrushing', 'dietarySugar'] : ['dietarySugar'],
    access: isHealthKit
      ? { toothbrushing: 'notRequested', dietarySugar: 'notRequested' }
      : { toothbrushing: 'unavailable', dietarySugar: 'denied' },
    promptResults: isHealthKit
      ? { toothbrushing: 'granted', dietarySugar: 'unknown' }
      : { toothbrushing: 'unavailable', dietarySugar: 'granted' },
    writtenEvents: [],
    sugarTotals: [],

    getAccess: (dataType) => Promise.resolve(fake.access[dataType]),
    requestAccess(dataType) {
      fake.access[dataType] = fake.promptResults[dataType];
      return Promise.resolve(fake.access[dataType]);
    },
    writeToothbrushingEvent(event) {
      fake.writtenEvents.push(event);
      return Promise.resolve();
    },
    readDailySugarTotals: (startTime, endTime) =>
      Promise.resolve(
        fake.sugarTotals.filter(
          (total) => total.startTime >= startTime && total.startTime < endTime,
        ),
      ),
    openAccessSettings: () => Promise.resolve(),
  };
  return fake;
}
