import { parseISO } from 'date-fns/parseISO';
import type * as HealthConnect from 'react-native-health-connect';
import type { HealthAccess, HealthStore } from '../services/healthStore';

/** Resolves to null when Health Connect is not installed or needs an update. */
async function initializeHealthConnect(): Promise<typeof HealthConnect | null> {
  const healthConnect = await import('react-native-health-connect');
  const status = await healthConnect.getSdkStatus();
  if (status !== healthConnect.SdkAvailabilityStatus.SDK_AVAILABLE) return null;
  return (await healthConnect.initialize()) ? healthConnect : null;
}

function getNutritionAccess(
  grantedPermissions: readonly { accessType: string; recordType: string }[],
): HealthAccess {
  const isGranted = grantedPermissions.some(
    ({ accessType, recordType }) => accessType === 'read' && recordType === 'Nutrition',
  );
  return isGranted ? 'granted' : 'denied';
}

export function createHealthConnectAdapter(): HealthStore {
  return {
    displayName: 'Health Connect',
    supportedDataTypes: ['dietarySugar'],

    async getAccess(dataType) {
      const healthConnect = dataType === 'dietarySugar' ? await initializeHealthConnect() : null;
      if (healthConnect === null) return 'unavailable';
      return getNutritionAccess(await healthConnect.getGrantedPermissions());
    },

    async requestAccess(dataType) {
      const healthConnect = dataType === 'dietarySugar' ? await initializeHealthConnect() : null;
      if (healthConnect === null) return 'unavailable';
      return getNutritionAccess(
        await healthConnect.requestPermission([{ accessType: 'read', recordType: 'Nutrition' }]),
      );
    },

    writeToothbrushingEvent: ({ id }) =>
      Promise.reject(new Error(`Health Connect has no toothbrushing record type: id=${id}`)),

    async readDailySugarTotals(startTime, endTime) {
      const healthConnect = await initializeHealthConnect();
      if (healthConnect === null) return [];
      const groups = await healthConnect.aggregateGroupByPeriod({
        recordType: 'Nutrition',
        timeRangeFilter: {
          operator: 'between',
          startTime: startTime.toISOString(),
          endTime: endTime.toISOString(),
        },
        timeRangeSlicer: { period: 'DAYS', length: 1 },
      });
      // A day without data is reported as 0 g, and `startTime` is a local time without a zone.
      return groups
        .filter(({ result }) => result.SUGAR_TOTAL.inGrams > 0)
        .map((group) => ({
          startTime: parseISO(group.startTime),
          grams: group.result.SUGAR_TOTAL.inGrams,
        }));
    },

    async openAccessSettings() {
      const healthConnect = await import('react-native-health-connect');
      healthConnect.openHealthConnectSettings();
    },
  };
}
