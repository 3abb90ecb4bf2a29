export interface BackgroundTask {
  /** Sets the work that the system runs from time to time. Call it while the entry module loads. */
  register(runTask: () => Promise<void>): Promise<void>;
}
