import { DEFAULT_CURRENCY, MINOR_UNITS_PER_MAJOR_UNIT } from '@domain-manager/core/money/currency';
import { splitName } from '@domain-manager/core/names/display-name';
import { applyMarkup } from '@domain-manager/core/pricing/calculate-retail-price';
import { chunk, memoize, uniq } from 'es-toolkit';
import type { z } from 'zod';
import {
  BACKGROUND_CALL,
  type CheckOptions,
  type DomainCheck,
  type PurchaseOptions,
  type TldPrices,
} from '../../interfaces/registry';
import { createDomainCheck } from '../../interfaces/registry-results';
import {
  assertCostCovered,
  collectFulfilledValues,
  ProviderError,
  type Provider,
} from '../registry/provider';
import type { NamecomClient } from './client';
import { availabilitySchema, priceListSchema, pricingSchema } from './schemas';

const CHECK_BATCH_SIZE = 50;

/** A check quotes the minimum term without stating it. API 1.36.2 documents this one exception. */
const MIN_YEARS_BY_TLD = new Map([['ai', 2]]);

type Pricing = z.output<typeof pricingSchema>;
type Availability = z.output<typeof availabilitySchema>['results'][number];

function getMinYears(tld: string): number {
  return MIN_YEARS_BY_TLD.get(tld) ?? 1;
}

async function fetchPricing(
  client: NamecomClient,
  name: string,
  options: CheckOptions,
): Promise<Pricing> {
  const query = options.years ? { years: options.years } : undefined;
  return pricingSchema.parse(
    await client.sendRequest({ path: `/domains/${name}:getPricing`, query }, options),
  );
}

/**
 * Refuses a cost above `maxTotalMinor`. Returns the request's `purchasePrice` in dollars, which
 * Name.com requires for a premium name and expects to be omitted otherwise.
 */
export async function confirmPurchasePrice(
  client: NamecomClient,
  name: string,
  field: Exclude<keyof Pricing, 'premium'>,
  options: PurchaseOptions & CheckOptions = {},
): Promise<number | undefined> {
  const { premium, [field]: costMinor } = await fetchPricing(client, name, options);
  if (costMinor === null) throw new ProviderError('unsupported');
  assertCostCovered(costMinor, options.maxTotalMinor);
  return premium ? costMinor / MINOR_UNITS_PER_MAJOR_UNIT : undefined;
}

export function createPriceCommands(
  client: NamecomClient,
): Pick<Provider, 'checkDomains' | 'getTldPrices'> {
  const { markupPercent, username } = client.settings;

  function getPrice(costMinor: number | null, years = 1): number | null {
    return costMinor === null ? null : applyMarkup(costMinor, markupPercent, years);
  }

  async function fetchAvailability(
    domainNames: string[],
    options: CheckOptions,
  ): Promise<Availability[]> {
    const body = { domainNames, purchaseType: 'registration' };
    const reply = await client.sendRequest(
      { method: 'POST', path: '/domains:checkAvailability', body },
      options,
    );
    // Only the free-text reason tells a registry outage from a taken name.
    return availabilitySchema
      .parse(reply)
      .results.filter(({ reason }) => !/maintenance/i.test(reason ?? ''));
  }

  async function fetchPriceList(duration: number): Promise<TldPrices[]> {
    const pages = await client.fetchPages(
      { path: '/tldpricing', query: { duration } },
      BACKGROUND_CALL,
    );
    return pages
      .flatMap((page) => priceListSchema.parse(page).pricing)
      .flatMap(({ tld, ...entry }) => {
        const registerPriceMinor = getPrice(entry.registrationPrice, entry.duration);
        const renewPriceMinor = getPrice(entry.renewalPrice, entry.duration);
        if (!registerPriceMinor || !renewPriceMinor || getMinYears(tld) !== duration) return [];
        return {
          tld,
          registerPriceMinor,
          renewPriceMinor,
          transferPriceMinor: getPrice(entry.transferInPrice) ?? renewPriceMinor,
          restoreFeeMinor: getPrice(entry.domainRestorationPrice),
          currency: DEFAULT_CURRENCY,
        };
      });
  }

  return {
    async checkDomains(names, options = {}) {
      // Standard names of one extension cost the same, so they share one pricing request.
      const fetchSharedPricing = memoize(
        ({ domainName }: Availability) => fetchPricing(client, domainName, options),
        {
          getCacheKey: ({ domainName, purchasable, premium }) =>
            purchasable && !premium ? splitName(domainName).tld : domainName,
        },
      );

      async function quoteName(result: Availability): Promise<DomainCheck> {
        const minYears = getMinYears(splitName(result.domainName).tld);
        const { years = minYears, quoteRegistered } = options;
        const needsPricing = result.purchasable ? years !== minYears : quoteRegistered;
        const pricing = needsPricing
          ? await fetchSharedPricing(result)
          : { ...result, transferPrice: null };
        const isUnpriced = result.purchasable && pricing.purchasePrice === null;
        return {
          ...createDomainCheck(result.domainName, isUnpriced ? null : result.purchasable),
          premium: pricing.premium,
          price: getPrice(pricing.purchasePrice, years),
          renewPrice: getPrice(pricing.renewalPrice, years),
          transferPrice: getPrice(pricing.transferPrice),
        };
      }

      const batches = await collectFulfilledValues(
        chunk(names, CHECK_BATCH_SIZE).map((batch) => fetchAvailability(batch, options)),
      );
      return collectFulfilledValues(batches.flat().map(quoteName));
    },
    async getTldPrices(tlds) {
      const lists = await Promise.all(uniq(tlds.map(getMinYears)).map(fetchPriceList));
      return { registryId: username, prices: lists.flat().filter(({ tld }) => tlds.includes(tld)) };
    },
  };
}
