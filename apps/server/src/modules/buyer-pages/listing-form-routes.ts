import { offerSchema } from '@domain-manager/core/inquiries/inquiry-schemas';
import { currencySchema } from '@domain-manager/core/money/money-schemas';
import { parseMajorUnits } from '@domain-manager/core/money/parse-major-units';
import { nameParamsSchema } from '@domain-manager/core/names/name-schema';
import { z } from 'zod';
import type { Context } from '../../infrastructure/context';
import type { Api } from '../../infrastructure/http/api';
import { ProblemError } from '../../infrastructure/http/problem';
import { submitOffer } from '../inquiries/buyer-actions';
import { getThreadUrl } from '../inquiries/buyer-links';
import { getActiveListing } from '../inquiries/listing-rows';
import { getListingPageUrl } from '../listings/listing';
import { findTermsRestriction, getListedTerms } from '../sales/checkout/checkout';
import { startLinkPayment } from '../sales/checkout/link-payments';
import { startPurchase } from '../sales/checkout/start-purchase';
import { EMPTY_FORM, formValuesSchema, handleForm, sendPage, type FormState } from './forms';
import { renderBuyPage } from './pages/buy-page';
import { renderOfferPage } from './pages/offer-page';

const params = nameParamsSchema;
const buyerSchema = offerSchema.pick({ email: true });
const purchaseFormSchema = formValuesSchema.extend({
  priceMinor: z.coerce.number(),
  currency: currencySchema,
  leaseMonthCount: z.coerce.number().optional(),
});

/** The targets of a landing page's offer form, "Buy now" and "Start lease". */
export function registerListingFormRoutes(api: Api, context: Context): void {
  const { runAsSystem } = context.database;

  async function loadOfferPage(name: string, form: FormState): Promise<string> {
    const { currency, minOfferMinor } = await runAsSystem((transaction) =>
      getActiveListing(transaction, name),
    );
    return renderOfferPage({ name, currency, minOfferMinor, form });
  }

  function loadBuyPage(name: string, isLease: boolean, form: FormState): Promise<string> {
    return runAsSystem(async (transaction) => {
      const listing = await getActiveListing(transaction, name);
      const terms = getListedTerms(listing, isLease);
      if (!terms)
        throw new ProblemError(404, 'not_found', "This name isn't offered on these terms.");
      const restriction = await findTermsRestriction(context, transaction, listing, terms);
      return renderBuyPage(context, {
        name,
        terms,
        isExternal: listing.isExternal,
        restriction: restriction?.message,
        form,
      });
    });
  }

  api.get('/market/:name/offer', { schema: { params } }, async (request, reply) =>
    sendPage(reply, await loadOfferPage(request.params.name, EMPTY_FORM)),
  );

  api.post(
    '/market/:name/offer',
    { schema: { params, body: formValuesSchema } },
    ({ params: { name }, body, ip }, reply) =>
      handleForm(reply, {
        values: body,
        render: (form) => loadOfferPage(name, form),
        async submit() {
          if (body.website) return getListingPageUrl(context, name);
          const offer = offerSchema.parse({ ...body, offerMinor: parseMajorUnits(body.amount) });
          return getThreadUrl(context, await submitOffer(context, { ...offer, name, address: ip }));
        },
      }),
  );

  for (const isLease of [false, true]) {
    const path = `/market/:name/${isLease ? 'lease' : 'buy'}`;

    api.get(path, { schema: { params } }, async (request, reply) =>
      sendPage(reply, await loadBuyPage(request.params.name, isLease, EMPTY_FORM)),
    );

    api.post(
      path,
      { schema: { params, body: purchaseFormSchema } },
      ({ params: { name }, body, ip }, reply) =>
        handleForm(reply, {
          values: body,
          render: (form) => loadBuyPage(name, isLease, form),
          async submit() {
            const { priceMinor, currency, leaseMonthCount = null } = body;
            const terms = { priceMinor, currency, leaseMonthCount };
            const checkout = await startPurchase(context, {
              ...buyerSchema.parse(body),
              name,
              address: ip,
              terms,
            });
            return (await startLinkPayment(context, checkout)).url;
          },
        }),
    );
  }
}
