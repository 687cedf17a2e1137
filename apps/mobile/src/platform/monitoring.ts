import type { MonitoringService } from './platform-services';

/** Without `dsn` the Sentry SDK is never loaded. With one, it loads as a separate chunk. */
export function createMonitoring(dsn: string | undefined): MonitoringService {
  if (!dsn) return { captureError: () => undefined };

  const loadedSdk = import('@sentry/react-native').then(
    (sentry) => {
      sentry.init({
        dsn,
        sendDefaultPii: false,
        // Breadcrumbs and request URLs can contain the tokens of reset and claim links.
        maxBreadcrumbs: 0,
        beforeSend: (event) => ({ ...event, request: undefined }),
      });
      return sentry;
    },
    (error: unknown) => console.warn('Failed to load the Sentry SDK', error),
  );

  return {
    captureError: (error, tags) =>
      void loadedSdk.then((sentry) => sentry?.captureException(error, { tags })),
  };
}
