import { randomUUID } from 'node:crypto';
import { DEFAULT_CURRENCY, MINOR_UNITS_PER_MAJOR_UNIT } from '@domain-manager/core/money/currency';
import { splitName } from '@domain-manager/core/names/display-name';
import { applyMarkup } from '@domain-manager/core/pricing/calculate-retail-price';
import type { Element } from '@xmldom/xmldom';
import { chunk } from 'es-toolkit';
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
  isRefusal,
  ProviderError,
  type Provider,
} from '../registry/provider';
import type { EppClient } from './client';
import { createPeriodElement } from './commands';
import { readChecks, type EppCheck, type Fee, type FeeCommand } from './read-check';
import { createElement } from './xml';

function createFeeQuery(feeCommands: FeeCommand[], years?: number): Element {
  return createElement(
    'fee:check',
    createElement('fee:currency', DEFAULT_CURRENCY),
    ...feeCommands.map((name) => {
      const hasPeriod = years !== undefined && (name === 'create' || name === 'renew');
      return createElement('fee:command', { name }, hasPeriod && createPeriodElement('fee', years));
    }),
  );
}

async function sendCheck(
  client: EppClient,
  names: readonly string[],
  feeCommands: FeeCommand[],
  options?: CheckOptions,
): Promise<EppCheck[]> {
  const nameElements = names.map((name) => createElement('domain:name', name));
  const hasFees = await client.supportsService('fee', options);
  const { root } = await client.send(
    createElement('epp:check', createElement('domain:check', ...nameElements)),
    options,
    hasFees ? createFeeQuery(feeCommands, options?.years) : undefined,
  );
  return readChecks(root);
}

/** A registry refuses a whole batch for one unacceptable name, which is then omitted. */
async function checkBatch(
  client: EppClient,
  names: readonly string[],
  feeCommands: FeeCommand[],
  options?: CheckOptions,
): Promise<EppCheck[]> {
  try {
    return await sendCheck(client, names, feeCommands, options);
  } catch (error) {
    if (!isRefusal(error)) throw error;
    if (names.length === 1) return [];
    const checks = names.map((name) => checkBatch(client, [name], feeCommands, options));
    return (await Promise.all(checks)).flat();
  }
}

/**
 * Reads the current fee, refuses one above `maxTotalMinor`, and returns the extension that
 * acknowledges it. Some registries would bill a premium fee without any acknowledgement.
 */
export async function acknowledgeFee(
  client: EppClient,
  name: string,
  feeCommand: FeeCommand,
  options: PurchaseOptions & CheckOptions = {},
): Promise<Element | undefined> {
  if (!(await client.supportsService('fee', options))) return undefined;
  const [check] = await sendCheck(client, [name], [feeCommand], options);
  if (feeCommand === 'create' && !check?.available) throw new ProviderError('name_unavailable');
  const fee = check?.fees[feeCommand];
  if (!fee) throw new ProviderError('rejected', { userMessage: 'The registry quoted no price.' });
  assertCostCovered(fee.costMinor, options.maxTotalMinor);
  return createElement(
    feeCommand === 'restore' ? 'fee:update' : `fee:${feeCommand}`,
    createElement('fee:currency', DEFAULT_CURRENCY),
    createElement('fee:fee', (fee.costMinor / MINOR_UNITS_PER_MAJOR_UNIT).toFixed(2)),
  );
}

export function createPriceCommands(
  client: EppClient,
): Pick<Provider, 'checkDomains' | 'getTldPrices'> {
  const { markupPercent, checkBatchSize } = client.settings;

  function getYearlyPrice({ costMinor, years }: Fee): number {
    return applyMarkup(costMinor, markupPercent, years);
  }

  function getTotalPrice({ costMinor }: Fee): number {
    return applyMarkup(costMinor, markupPercent);
  }

  async function quoteBatch(names: string[], options?: CheckOptions): Promise<DomainCheck[]> {
    const hasFees = await client.supportsService('fee', options);
    const checks = await checkBatch(client, names, ['create', 'renew', 'transfer'], options);
    return checks.map(({ name, available, premium, fees }) => ({
      // Without its fee, the name could be a premium one offered at the standard price.
      ...createDomainCheck(name, available && hasFees && !fees.create ? null : available),
      premium,
      price: fees.create ? getYearlyPrice(fees.create) : null,
      renewPrice: fees.renew ? getYearlyPrice(fees.renew) : null,
      transferPrice: fees.transfer ? getTotalPrice(fees.transfer) : null,
    }));
  }

  function toTldPrices({
    name,
    fees: { create, renew, transfer, restore },
  }: EppCheck): TldPrices[] {
    if (!create || !renew || !transfer) return [];
    return [
      {
        tld: splitName(name).tld,
        registerPriceMinor: getYearlyPrice(create),
        renewPriceMinor: getYearlyPrice(renew),
        transferPriceMinor: getTotalPrice(transfer),
        restoreFeeMinor: restore ? getTotalPrice(restore) : null,
        currency: DEFAULT_CURRENCY,
      },
    ];
  }

  return {
    async checkDomains(names, options) {
      const batches = await collectFulfilledValues(
        chunk(names, checkBatchSize).map((batch) => quoteBatch(batch, options)),
      );
      return batches.flat();
    },
    async getTldPrices(tlds) {
      // EPP has no price list, but a random label is never premium.
      const names = tlds.map((tld) => `${randomUUID()}.${tld}`);
      const batches = await Promise.all(
        chunk(names, checkBatchSize).map((batch) =>
          checkBatch(client, batch, ['create', 'renew', 'transfer', 'restore'], BACKGROUND_CALL),
        ),
      );
      return { registryId: client.registrarId, prices: batches.flat().flatMap(toTldPrices) };
    },
  };
}
