export interface ErrorReporter {
  captureError(error: unknown, tags: Record<string, string>): void;
  /** Sends buffered events before the process exits. */
  flushEvents(): Promise<void>;
}
