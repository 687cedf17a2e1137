import { splitName } from '@domain-manager/core/names/display-name';
import { formatYears, type CartItemKind } from '@domain-manager/core/orders/order-types';
import { zip } from 'es-toolkit';
import type { Context } from '../../infrastructure/context';
import { groupByKind, type ItemQuote, type PriceQuote } from './item-kind';

export interface CartItemInput {
  name: string;
  kind: CartItemKind;
  years?: number;
}

export type QuotedItem = CartItemInput & PriceQuote;

export interface RejectedItem {
  name: string;
  code: string;
  message: string;
}

function checkTerm(quote: ItemQuote): ItemQuote {
  if (!quote.ok)
    return quote.code === 'invalid_years' ? { ...quote, code: 'validation_failed' } : quote;
  const { years, minYears, maxYears } = quote;
  if (years >= minYears && years <= maxYears) return quote;
  if (maxYears < minYears) {
    return {
      ok: false,
      code: 'term_limit_reached',
      message: 'This name is already paid as far ahead as its registry allows.',
    };
  }
  const terms = minYears === maxYears ? formatYears(minYears) : `${minYears} to ${maxYears} years`;
  return { ok: false, code: 'validation_failed', message: `Choose ${terms}.` };
}

/** Quotes `items`, whose names must be normalized and distinct. Both results keep their order. */
export async function quoteItems(
  context: Context,
  userId: string,
  items: CartItemInput[],
): Promise<{ quotedItems: QuotedItem[]; rejectedItems: RejectedItem[] }> {
  const quotesByName = new Map<string, ItemQuote>();
  await Promise.all(
    groupByKind(context, items).map(async ([itemKind, group]) => {
      const requests = group.map(({ name, years }) => ({ name, tld: splitName(name).tld, years }));
      const quotes = await itemKind.quoteItems(context, userId, requests);
      for (const [{ name }, quote] of zip(group, quotes)) quotesByName.set(name, checkTerm(quote));
    }),
  );

  const quotedItems: QuotedItem[] = [];
  const rejectedItems: RejectedItem[] = [];
  for (const { name, kind } of items) {
    const quote = quotesByName.get(name);
    if (quote?.ok) quotedItems.push({ ...quote, name, kind });
    else if (quote) rejectedItems.push({ name, code: quote.code, message: quote.message });
  }
  return { quotedItems, rejectedItems };
}
