export interface Clock {
  getCurrentTime(): Date;
  /** Milliseconds from an arbitrary origin. Unaffected by changes to the wall clock. */
  getMonotonicMs(): number;
}
