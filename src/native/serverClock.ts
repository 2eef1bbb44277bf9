export interface ServerClock {
  /** Returns the phone's time minus the true time, or rejects if that cannot be measured. */
  measureOffsetMs(): Promise<number>;
}
