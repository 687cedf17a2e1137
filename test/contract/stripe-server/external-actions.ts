import { CARD_FIXTURES } from '../../../dev/fixtures/cards';
import { failIntent, succeedIntent } from './payment-endpoints';

/** What customers and banks do outside the API. The stand-in has methods of the same names. */
export function createExternalActions(state) {
  function createPaymentMethod(
    customer,
    { behavior = 'approve', expiryMonth = 12, expiryYear = 2049 } = {},
  ) {
    const { brand, number } = CARD_FIXTURES[behavior];
    const card = {
      brand,
      last4: number.slice(-4),
      exp_month: expiryMonth,
      exp_year: expiryYear,
      funding: 'credit',
    };
    const { id } = state.insert('pm', 'payment_method', {
      type: 'card',
      customer,
      card,
      billing_details: {},
    });
    state.cardBehaviors.set(id, behavior);
    return id;
  }

  async function completeSession(session, fields) {
    Object.assign(session, { ...fields, status: 'complete', url: null });
    await state.emitEvent('checkout.session.completed', session);
  }

  async function updateObject(objectType, id, fields, eventType) {
    await state.emitEvent(eventType, Object.assign(state.get(objectType, id), fields));
  }

  return {
    async completeProfileSetup(sessionId, cardOptions) {
      const session = state.get('checkout.session', sessionId);
      const intent = state.insert('seti', 'setup_intent', {
        payment_method: createPaymentMethod(session.customer, cardOptions),
        payment_method_types: ['card'],
        status: 'succeeded',
        usage: 'off_session',
      });
      await completeSession(session, { setup_intent: intent.id });
    },

    async submitCheckout(sessionId, cardOptions) {
      const session = state.get('checkout.session', sessionId);
      if (session.status === 'expired') return 'expired';
      const { amount_total: amount, currency, customer } = session;
      const intent = state.insert('pi', 'payment_intent', {
        ...state.sessionIntentData.get(sessionId),
        amount,
        currency,
        customer,
      });
      if (session.payment_method_types.includes('card')) {
        intent.status = 'requires_capture';
        intent.payment_method = createPaymentMethod(
          intent.setup_future_usage ? customer : null,
          cardOptions,
        );
        if (intent.capture_method !== 'manual') await succeedIntent(state, intent);
      } else {
        intent.status = 'requires_action';
        intent.next_action = {
          type: 'display_bank_transfer_instructions',
          display_bank_transfer_instructions: {
            type: 'us_bank_transfer',
            hosted_instructions_url: `${state.url}/hosted/${intent.id}`,
          },
        };
      }
      await completeSession(session, { payment_intent: intent.id });
      return 'completed';
    },

    async settlePayment(intentId, status = 'succeeded') {
      const intent = state.get('payment_intent', intentId);
      if (status === 'succeeded') await succeedIntent(state, intent);
      else await failIntent(state, intent, { code: 'payment_intent_authentication_failure' });
    },

    settleRefund: (id, status) =>
      updateObject(
        'refund',
        id,
        { status },
        status === 'failed' ? 'refund.failed' : 'refund.updated',
      ),

    async openDispute(intentId) {
      const { amount, currency, latest_charge: charge } = state.get('payment_intent', intentId);
      const dispute = state.insert('du', 'dispute', {
        amount,
        currency,
        charge,
        payment_intent: intentId,
        status: 'needs_response',
        reason: 'fraudulent',
        is_charge_refundable: false,
        balance_transactions: [],
        enhanced_eligibility_types: [],
        evidence: { enhanced_evidence: {} },
        evidence_details: {
          enhanced_eligibility: {},
          has_evidence: false,
          past_due: false,
          submission_count: 0,
          submission_method: 'not_submitted',
        },
      });
      await state.emitEvent('charge.dispute.created', dispute);
      return dispute.id;
    },

    closeDispute: (id, status, fields) =>
      updateObject('dispute', id, { status, ...fields }, 'charge.dispute.closed'),

    completeOnboarding: (id) =>
      updateObject(
        'account',
        id,
        { payouts_enabled: true, capabilities: { transfers: 'active' } },
        'account.updated',
      ),
  };
}
