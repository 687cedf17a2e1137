import { replySchema, revisedOfferSchema } from '@domain-manager/core/inquiries/inquiry-schemas';
import { parseMajorUnits } from '@domain-manager/core/money/parse-major-units';
import { z } from 'zod';
import type { Context } from '../../infrastructure/context';
import type { Api } from '../../infrastructure/http/api';
import {
  acceptCounter,
  acceptsOffers,
  addBuyerMessage,
  addOffer,
  getOpenCounter,
  runBuyerAction,
  unsubscribeBuyer,
} from '../inquiries/buyer-actions';
import { getCheckoutUrl, getThreadUrl } from '../inquiries/buyer-links';
import { findOpenLink } from '../inquiries/checkout-links';
import { getInquiryByToken, listMessages, type Inquiry } from '../inquiries/inquiry-rows';
import { getListing } from '../inquiries/listing-rows';
import { findConfirmedSale } from '../sales/sale-rows';
import { EMPTY_FORM, formValuesSchema, handleForm, sendPage, type FormState } from './forms';
import { renderThreadPage } from './pages/thread-page';

const params = z.object({ token: z.string() });

export function registerThreadRoutes(api: Api, context: Context): void {
  const { runAsSystem } = context.database;

  function loadInquiry(token: string): Promise<Inquiry> {
    return runAsSystem((transaction) => getInquiryByToken(transaction, token));
  }

  function loadThreadPage(token: string, form: FormState): Promise<string> {
    return runAsSystem(async (transaction) => {
      const inquiry = await getInquiryByToken(transaction, token);
      const link = await findOpenLink(transaction, inquiry.id);
      return renderThreadPage({
        inquiry,
        form,
        threadUrl: getThreadUrl(context, inquiry),
        messages: await listMessages(transaction, inquiry),
        counter: getOpenCounter(inquiry, context.clock.now()),
        checkoutUrl: link && getCheckoutUrl(context, link),
        canOffer: acceptsOffers(await getListing(transaction, inquiry.listingId), inquiry),
        hasPurchase: (await findConfirmedSale(transaction, inquiry.id)) !== undefined,
      });
    });
  }

  api.get('/buyer/threads/:token', { schema: { params } }, async (request, reply) =>
    sendPage(reply, await loadThreadPage(request.params.token, EMPTY_FORM)),
  );

  api.post(
    '/buyer/threads/:token',
    { schema: { params, body: formValuesSchema } },
    ({ params: { token }, body }, reply) =>
      handleForm(reply, {
        values: body,
        render: (form) => loadThreadPage(token, form),
        submit: async () =>
          runBuyerAction(context, (await loadInquiry(token)).id, async (transaction, inquiry) => {
            if (body.amount.trim()) {
              const offer = revisedOfferSchema.parse({
                ...body,
                offerMinor: parseMajorUnits(body.amount),
              });
              await addOffer(context, transaction, inquiry, offer);
            } else {
              await addBuyerMessage(context, transaction, inquiry, {
                body: replySchema.parse(body).message,
              });
            }
            return getThreadUrl(context, inquiry);
          }),
      }),
  );

  api.post(
    '/buyer/threads/:token/accept',
    { schema: { params, body: z.object({ amountMinor: z.coerce.number() }) } },
    ({ params: { token }, body }, reply) =>
      handleForm(reply, {
        render: (form) => loadThreadPage(token, form),
        submit: async () =>
          runBuyerAction(context, (await loadInquiry(token)).id, async (transaction, inquiry) =>
            getCheckoutUrl(
              context,
              await acceptCounter(context, transaction, inquiry, body.amountMinor),
            ),
          ),
      }),
  );

  api.post('/buyer/threads/:token/unsubscribe', { schema: { params } }, async (request, reply) => {
    const inquiry = await loadInquiry(request.params.token);
    await runAsSystem((transaction) => unsubscribeBuyer(transaction, inquiry.id));
    return reply.redirect(getThreadUrl(context, inquiry), 303);
  });
}
