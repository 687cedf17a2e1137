import { formatMoney } from '@domain-manager/core/money/format-money';
import type { FastifyInstance, FastifyReply } from 'fastify';
import { findCardBehavior } from '../../fixtures/cards';
import { completeProfileSetup, type CardOptions } from './cards';
import { submitCheckout } from './checkouts';
import { HOSTED_PAGE_PATH, type GatewayState } from './gateway-state';
import { CancelLink, CardFields, sendHostedPage } from './hosted-pages';
import { settlePayment } from './payments';
import { completeOnboarding } from './payouts';

const INVALID_CARD_MESSAGE = 'Enter one of the test cards below, and its expiry as MM/YY.';

type Form = Partial<Record<string, string>>;

interface PageRequest {
  state: GatewayState;
  ref: string;
  /** Null for a GET request. */
  form: Form | null;
  reply: FastifyReply;
}

function parseCardForm({ cardNumber = '', expiry = '' }: Form): CardOptions | null {
  const behavior = findCardBehavior(cardNumber);
  const match = /^(0?[1-9]|1[0-2])\s*\/\s*(\d\d)$/.exec(expiry.trim());
  if (!behavior || !match) return null;
  return { behavior, expiryMonth: Number(match[1]), expiryYear: 2000 + Number(match[2]) };
}

async function handleSetupPage({ state, ref, form, reply }: PageRequest): Promise<FastifyReply> {
  const setup = await state.store.get('setup', ref);
  const card = form && parseCardForm(form);
  if (card) {
    await completeProfileSetup(state, ref, card);
    return reply.redirect(setup.successUrl, 303);
  }
  return sendHostedPage(
    reply,
    'Add a card',
    <>
      <CardFields submitLabel="Save card" error={form ? INVALID_CARD_MESSAGE : undefined} />
      <CancelLink url={setup.cancelUrl} />
    </>,
  );
}

async function handleCheckoutPage({ state, ref, form, reply }: PageRequest): Promise<FastifyReply> {
  const checkout = await state.store.get('checkout', ref);
  const isCard = checkout.method === 'card';
  const card = form && (isCard ? parseCardForm(form) : {});
  let error = form ? INVALID_CARD_MESSAGE : undefined;
  if (card) {
    const outcome = await submitCheckout(state, ref, card);
    if (outcome === 'expired') return reply.redirect(checkout.cancelUrl, 303);
    if (outcome === 'completed') {
      const { paymentRef = '' } = await state.store.get('checkout', ref);
      return reply.redirect(
        isCard ? checkout.successUrl : `${state.pageUrl}/actions/${paymentRef}`,
        303,
      );
    }
    error = 'Your card was declined.';
  }
  const amount = formatMoney(checkout.amountMinor, checkout.currency);
  return sendHostedPage(
    reply,
    checkout.description,
    <>
      {isCard ? (
        <CardFields submitLabel={`Pay ${amount}`} error={error} />
      ) : (
        <button>Pay {amount} by bank transfer</button>
      )}
      <CancelLink url={checkout.cancelUrl} />
    </>,
  );
}

async function handleActionPage({ state, ref, form, reply }: PageRequest): Promise<FastifyReply> {
  const payment = await state.store.get('payment', ref);
  const returnUrl = payment.returnUrl ?? state.pageUrl;
  if (form) {
    await settlePayment(state, ref, form.decline ? 'declined' : 'succeeded');
    return reply.redirect(returnUrl, 303);
  }
  const amount = formatMoney(payment.amountMinor, payment.currency);
  const isBankTransfer = payment.behavior === 'bank_transfer';
  return sendHostedPage(
    reply,
    isBankTransfer ? `Bank transfer of ${amount}` : `Confirm your payment of ${amount}`,
    <>
      <button>{isBankTransfer ? 'Send the transfer' : 'Approve payment'}</button>
      {!isBankTransfer && (
        <button name="decline" value="true">
          Refuse payment
        </button>
      )}
      <CancelLink url={returnUrl} />
    </>,
  );
}

async function handleOnboardingPage({
  state,
  ref,
  form,
  reply,
}: PageRequest): Promise<FastifyReply> {
  const account = await state.store.get('payout_account', ref);
  if (!form)
    return sendHostedPage(reply, 'Set up payouts', <button>Use a test bank account</button>);
  await completeOnboarding(state, ref);
  return reply.redirect(account.returnUrl ?? state.pageUrl, 303);
}

const PAGE_HANDLERS = {
  setups: handleSetupPage,
  checkouts: handleCheckoutPage,
  actions: handleActionPage,
  onboarding: handleOnboardingPage,
};

export function registerHostedPageRoutes(app: FastifyInstance, state: GatewayState): void {
  for (const [segment, handlePage] of Object.entries(PAGE_HANDLERS)) {
    app.route<{ Params: { ref: string }; Body: Form | undefined }>({
      method: ['GET', 'POST'],
      url: `${HOSTED_PAGE_PATH}/${segment}/:ref`,
      handler(request, reply) {
        const form = request.method === 'POST' ? (request.body ?? {}) : null;
        return handlePage({ state, ref: request.params.ref, form, reply });
      },
    });
  }
}
