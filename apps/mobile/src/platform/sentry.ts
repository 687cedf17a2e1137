import { captureException, init } from '@sentry/react-native';
import type { MonitoringService } from './platform-services';

export function startSentry(dsn: string): MonitoringService {
  init({
    dsn,
    sendDefaultPii: false,
    // Breadcrumbs and request URLs can contain the tokens of reset and claim links.
    maxBreadcrumbs: 0,
    beforeSend: (event) => ({ ...event, request: undefined }),
  });
  return { captureError: (error, tags) => void captureException(error, { tags }) };
}
