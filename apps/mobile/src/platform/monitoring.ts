import type { MonitoringService } from './platform-services';

/** Without `dsn` the Sentry SDK is never loaded. With one, it loads as a separate chunk. */
export function createMonitoring(dsn: string | undefined): MonitoringService {
  if (!dsn) return { captureError: () => undefined };
  const startedService = import('./sentry').then(
    ({ startSentry }) => startSentry(dsn),
    (error: unknown) => console.warn('Failed to load the Sentry SDK', error),
  );
  return {
    captureError: (error, tags) =>
      void startedService.then((service) => service?.captureError(error, tags)),
  };
}
