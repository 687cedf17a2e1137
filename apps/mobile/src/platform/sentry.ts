import { captureException, init, type ErrorEvent } from '@sentry/react-native';
import { Platform } from 'react-native';
import type { MonitoringService } from './platform-services';

function removePageUrl(event: ErrorEvent): ErrorEvent {
  // For a browser error without a stack, the SDK adds a frame whose filename is the page's URL.
  if (Platform.OS === 'web') {
    for (const { stacktrace } of event.exception?.values ?? []) {
      if (stacktrace)
        stacktrace.frames = stacktrace.frames?.filter(({ filename }) => filename?.endsWith('.js'));
    }
  }
  return { ...event, request: undefined };
}

export function startSentry(dsn: string): MonitoringService {
  init({
    dsn,
    sendDefaultPii: false,
    // Breadcrumbs and the page's URL can contain the tokens of reset and claim links.
    maxBreadcrumbs: 0,
    beforeSend: removePageUrl,
  });
  return { captureError: (error, tags) => void captureException(error, { tags }) };
}
