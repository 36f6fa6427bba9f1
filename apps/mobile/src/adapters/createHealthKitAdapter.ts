import type * as HealthKit from '@kingstinct/react-native-healthkit';
import { Linking } from 'react-native';
import type { HealthAccess, HealthDataType, HealthStore } from '../services/healthStore';

const TOOTHBRUSHING = 'HKCategoryTypeIdentifierToothbrushingEvent';
const DIETARY_SUGAR = 'HKQuantityTypeIdentifierDietarySugar';

function loadHealthKit(): Promise<typeof HealthKit> {
  return import('@kingstinct/react-native-healthkit');
}

async function getAccess(dataType: HealthDataType): Promise<HealthAccess> {
  const healthKit = await loadHealthKit();
  if (!healthKit.isHealthDataAvailable()) return 'unavailable';

  if (dataType === 'dietarySugar') {
    const status = await healthKit.getRequestStatusForAuthorization({ toRead: [DIETARY_SUGAR] });
    return status === healthKit.AuthorizationRequestStatus.unnecessary ? 'unknown' : 'notRequested';
  }

  const status = healthKit.authorizationStatusFor(TOOTHBRUSHING);
  if (status === healthKit.AuthorizationStatus.sharingAuthorized) return 'granted';
  return status === healthKit.AuthorizationStatus.sharingDenied ? 'denied' : 'notRequested';
}

export function createHealthKitAdapter(): HealthStore {
  return {
    displayName: 'Apple Health',
    supportedDataTypes: ['toothbrushing', 'dietarySugar'],
    getAccess,

    async requestAccess(dataType) {
      const healthKit = await loadHealthKit();
      if (!healthKit.isHealthDataAvailable()) return 'unavailable';
      // The resolved boolean means that the prompt was handled, not that access was granted.
      await healthKit.requestAuthorization(
        dataType === 'toothbrushing' ? { toShare: [TOOTHBRUSHING] } : { toRead: [DIETARY_SUGAR] },
      );
      return getAccess(dataType);
    },

    async writeToothbrushingEvent({ id, startTime, endTime }) {
      const healthKit = await loadHealthKit();
      const sample = await healthKit.saveCategorySample(
        TOOTHBRUSHING,
        healthKit.CategoryValueNotApplicable.notApplicable,
        startTime,
        endTime,
        // The library passes keys through unchanged. Its types suggest `HKSyncIdentifier`, but these
        // two HealthKit constants keep their prefix, and only they make a retry replace the sample.
        { HKMetadataKeySyncIdentifier: id, HKMetadataKeySyncVersion: 1 },
      );
      if (sample === undefined) throw new Error(`HealthKit saved no sample: id=${id}`);
    },

    async readDailySugarTotals(startTime, endTime) {
      const healthKit = await loadHealthKit();
      const statistics = await healthKit.queryStatisticsCollectionForQuantity(
        DIETARY_SUGAR,
        ['cumulativeSum'],
        startTime,
        { day: 1 },
        { unit: 'g', filter: { date: { startDate: startTime, endDate: endTime } } },
      );
      return statistics.flatMap(({ startDate, sumQuantity }) =>
        startDate && sumQuantity ? [{ startTime: startDate, grams: sumQuantity.quantity }] : [],
      );
    },

    async openAccessSettings() {
      await Linking.openURL('x-apple-health://');
    },
  };
}
