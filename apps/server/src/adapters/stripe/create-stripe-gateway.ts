import Stripe from 'stripe';
import type { PaymentGateway } from '../../interfaces/payment-gateway';
import { createChargeMethods } from './charge-methods';
import { createCheckoutMethods } from './checkout-methods';
import { createEventMethods } from './event-methods';
import { createPayoutMethods } from './payout-methods';
import { createProfileMethods } from './profile-methods';
import type { StripeSettings } from './stripe-settings';

export function createStripeGateway(settings: StripeSettings): PaymentGateway {
  const { hostname, port, protocol } = settings.apiUrl;
  const isSecure = protocol === 'https:';
  const stripe = new Stripe(settings.secretKey, {
    host: hostname,
    port: port || (isSecure ? 443 : 80),
    protocol: isSecure ? 'https' : 'http',
    timeout: settings.timeoutMs,
    maxNetworkRetries: 1,
    telemetry: false,
  });
  return {
    limits: { minChargeMinor: 50, maxChargeMinor: 99_999_999 },
    ...createProfileMethods(stripe),
    ...createChargeMethods(stripe),
    ...createCheckoutMethods(stripe, settings),
    ...createPayoutMethods(stripe),
    ...createEventMethods(stripe, settings),
    async checkCredentials() {
      await stripe.paymentIntents.list({ limit: 1 });
    },
  };
}
