import type {
  DailySugarTotal,
  HealthAccess,
  HealthDataType,
  HealthStore,
  ToothbrushingEvent,
} from '../../src/services/healthStore';

export interface FakeHealthStore extends HealthStore {
  displayName: string;
  supportedDataTypes: HealthDataType[];
  access: Record<HealthDataType, HealthAccess>;
  /** The access that each type has after its system prompt. */
  promptResults: Record<HealthDataType, HealthAccess>;
  /** Every write, without deduplication, so that a repeated write is visible. */
  writtenEvents: ToothbrushingEvent[];
  sugarTotals: DailySugarTotal[];
}

/** Behaves like HealthKit until its fields are changed. */
export function createFakeHealthStore(): FakeHealthStore {
  const fake: FakeHealthStore = {
    displayName: 'Apple Health',
    supportedDataTypes: ['toothbrushing', 'dietarySugar'],
    access: { toothbrushing: 'notRequested', dietarySugar: 'notRequested' },
    promptResults: { toothbrushing: 'granted', dietarySugar: 'unknown' },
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
