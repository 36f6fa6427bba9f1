export type HealthDataType = 'toothbrushing' | 'dietarySugar';

/** `unknown` is the result of a read request on iOS, which does not reveal the user's choice. */
export type HealthAccess = 'granted' | 'denied' | 'unknown' | 'notRequested' | 'unavailable';

export interface ToothbrushingEvent {
  /** Idempotency key: a second write with the same `id` adds no sample. */
  id: string;
  startTime: Date;
  endTime: Date;
}

export interface DailySugarTotal {
  /** Local midnight at the start of the day. */
  startTime: Date;
  grams: number;
}

export interface HealthStore {
  /** The store's name as users know it. */
  readonly displayName: string;
  readonly supportedDataTypes: readonly HealthDataType[];
  /** Never prompts. */
  getAccess(dataType: HealthDataType): Promise<HealthAccess>;
  /** Prompts for `dataType` alone. */
  requestAccess(dataType: HealthDataType): Promise<HealthAccess>;
  writeToothbrushingEvent(event: ToothbrushingEvent): Promise<void>;
  /** Both arguments are local midnights; `endTime` is exclusive. Days without data are omitted. */
  readDailySugarTotals(startTime: Date, endTime: Date): Promise<DailySugarTotal[]>;
  /** Opens the system screen where access is changed. */
  openAccessSettings(): Promise<void>;
}
