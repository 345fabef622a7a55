export interface CrashReporter {
  /** For an error that the app caught. One that nothing catches is reported by itself. */
  report(error: unknown): void;
}
