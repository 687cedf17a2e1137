import { z } from 'zod';
import { commaSeparatedSchema, positiveIntegerSchema } from '../../infrastructure/configuration';

export const accountSettings = z
  .object({
    SIGN_UP_ENABLED: z.stringbool().default(true),
    AUTH_REQUEST_LIMIT_PER_ADDRESS: positiveIntegerSchema.default(60),
    RECENT_AUTHENTICATION_MINUTES: positiveIntegerSchema.default(15),
    RECOVERY_HOLD_HOURS: positiveIntegerSchema.default(72),
    CSP_CONNECT_ORIGINS: commaSeparatedSchema.default(['https://*.sentry.io']),
  })
  .transform((variables) => ({
    isSignUpEnabled: variables.SIGN_UP_ENABLED,
    authRequestLimitPerAddress: variables.AUTH_REQUEST_LIMIT_PER_ADDRESS,
    recentAuthenticationMinutes: variables.RECENT_AUTHENTICATION_MINUTES,
    recoveryHoldHours: variables.RECOVERY_HOLD_HOURS,
    /** Other origins that the web app may send requests to. */
    connectOrigins: variables.CSP_CONNECT_ORIGINS,
  }));
