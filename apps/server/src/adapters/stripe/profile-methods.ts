import type Stripe from 'stripe';
import type { GatewayBillingDetails, PaymentGateway } from '../../interfaces/payment-gateway';
import { convertCard, getExpandedObject, getSessionUrl } from './convert-objects';
import { ignoreRejection } from './stripe-errors';

type ProfileMethods = Pick<
  PaymentGateway,
  'saveProfile' | 'getProfileSetup' | 'updateProfile' | 'deleteProfile'
>;

/** An empty string unsets a field. */
function convertBillingDetails({ name, address }: GatewayBillingDetails): {
  name: string;
  address: Stripe.AddressParam;
} {
  return {
    name,
    address: {
      line1: address.line1,
      line2: address.line2 ?? '',
      city: address.city,
      state: address.region ?? '',
      postal_code: address.postalCode ?? '',
      country: address.countryCode,
    },
  };
}

/** Each profile is a Customer with one card, which Checkout collects in `setup` mode. */
export function createProfileMethods(stripe: Stripe): ProfileMethods {
  return {
    async saveProfile({ idempotencyKey, email, billingDetails, successUrl, cancelUrl }) {
      const customer = await stripe.customers.create(
        { email, ...convertBillingDetails(billingDetails) },
        { idempotencyKey: `${idempotencyKey}:customer` },
      );
      const session = await stripe.checkout.sessions.create(
        {
          mode: 'setup',
          customer: customer.id,
          allowed_payment_method_types: ['card'],
          success_url: successUrl,
          cancel_url: cancelUrl,
        },
        { idempotencyKey },
      );
      return { setupRef: session.id, url: getSessionUrl(session) };
    },

    async getProfileSetup(setupRef) {
      const session = await stripe.checkout.sessions.retrieve(setupRef, {
        expand: ['setup_intent.payment_method'],
      });
      if (session.status !== 'complete')
        return { status: session.status === 'expired' ? 'expired' : 'open' };
      return {
        status: 'completed',
        card: convertCard(session, getExpandedObject(session.setup_intent, 'setup_intent')),
      };
    },

    async updateProfile({ customerRef, paymentMethodRef }, billingDetails) {
      const details = convertBillingDetails(billingDetails);
      await stripe.customers.update(customerRef, details);
      await stripe.paymentMethods.update(paymentMethodRef, { billing_details: details });
    },

    async deleteProfile({ paymentMethodRef }) {
      await stripe.paymentMethods.detach(paymentMethodRef).catch(ignoreRejection);
    },
  };
}
