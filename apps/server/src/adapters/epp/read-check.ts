import { DEFAULT_CURRENCY, MINOR_UNITS_PER_MAJOR_UNIT } from '@domain-manager/core/money/currency';
import type { Element } from '@xmldom/xmldom';
import { sumBy } from 'es-toolkit';
import { findElement, findElements, findText, getElementText, readBoolean } from './xml';

const MONTHS_PER_YEAR = 12;

export type FeeCommand = 'create' | 'renew' | 'transfer' | 'restore';

export interface Fee {
  /** For the whole period. */
  costMinor: number;
  years: number;
}

export interface EppCheck {
  name: string;
  available: boolean;
  premium: boolean;
  fees: Partial<Record<FeeCommand, Fee>>;
}

function readFee(command: Element): Fee | undefined {
  const amounts = findElements(command, 'fee:fee');
  const costMinor = sumBy(amounts, (amount) =>
    Math.round(Number.parseFloat(getElementText(amount)) * MINOR_UNITS_PER_MAJOR_UNIT),
  );
  if (amounts.length === 0 || !Number.isSafeInteger(costMinor) || costMinor < 0) return undefined;
  const period = findElement(command, 'fee:period');
  const length = period ? Number(getElementText(period)) : 1;
  if (!Number.isSafeInteger(length) || length < 1) return undefined;
  return {
    costMinor,
    years: period?.getAttribute('unit') === 'm' ? length / MONTHS_PER_YEAR : length,
  };
}

/** Reads a domain check with RFC 8748 fees. Fees in another currency are omitted. */
export function readChecks(root: Element): EppCheck[] {
  const checks = new Map<string, EppCheck>();
  for (const element of findElements(findElement(root, 'domain:chkData'), 'domain:name')) {
    const name = getElementText(element).toLowerCase();
    const available = readBoolean(element, 'avail') === true;
    checks.set(name, { name, available, premium: false, fees: {} });
  }

  const isOurCurrency = findText(root, 'fee:currency') === DEFAULT_CURRENCY;
  // Some servers send one fee:cd per command instead of one per name.
  for (const entry of findElements(root, 'fee:cd')) {
    const check = checks.get(findText(entry, 'fee:objID')?.toLowerCase() ?? '');
    if (!check) continue;
    const hasStandardClass =
      (findText(entry, 'fee:class') ?? 'standard').toLowerCase() === 'standard';
    for (const command of findElements(entry, 'fee:command')) {
      const fee = readFee(command);
      if (!fee || !isOurCurrency) continue;
      check.fees[command.getAttribute('name') as FeeCommand] = fee;
      check.premium ||= !hasStandardClass;
    }
  }
  return [...checks.values()];
}
