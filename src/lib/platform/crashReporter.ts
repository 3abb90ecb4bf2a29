export interface CrashReporter {
  /** Nothing is sent until this is called with `true`. */
  setEnabled(isEnabled: boolean): void;
  reportError(error: unknown): void;
}
