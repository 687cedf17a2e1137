import type { ErrorReporter } from '../interfaces/error-reporter';

/** Returns undefined without a DSN, in which case the SDK is not loaded. */
export async function createSentryErrorReporter(
  dsn: string | undefined,
): Promise<ErrorReporter | undefined> {
  if (!dsn) return undefined;
  const sentry = await import('@sentry/node');
  // The default integrations attach URLs, request bodies and SQL, which can contain secrets.
  sentry.init({
    dsn,
    defaultIntegrations: false,
    integrations: [sentry.linkedErrorsIntegration(), sentry.onUncaughtExceptionIntegration()],
    skipOpenTelemetrySetup: true,
    registerEsmLoaderHooks: false,
  });
  return {
    captureError(error, tags) {
      sentry.captureException(error, { tags });
    },
    async flushEvents() {
      await sentry.flush(2000);
    },
  };
}
