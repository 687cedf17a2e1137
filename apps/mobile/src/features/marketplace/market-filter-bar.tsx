import { SALE_METHOD_LABELS, SALE_METHODS } from '@domain-manager/core/listings/listing';
import { MINOR_UNITS_PER_MAJOR_UNIT } from '@domain-manager/core/money/currency';
import type { MarketFilter } from '@domain-manager/core/sales/market-filter-schema';
import { formatCount } from '@domain-manager/core/text/format-count';
import { TLD_CODES } from '@domain-manager/core/tlds/tld-codes';
import type { ReactNode } from 'react';
import { ChipBar } from '@/ui/chip';
import { CURRENCY_OPTIONS } from '@/ui/currency-options';
import { Select, type SelectOption } from '@/ui/select';

const ANY_OPTION = { value: undefined, label: 'Any' };

const TLD_OPTIONS = [ANY_OPTION, ...TLD_CODES.map((value) => ({ value, label: `.${value}` }))];
const METHOD_OPTIONS = [
  ANY_OPTION,
  ...SALE_METHODS.map((value) => ({ value, label: SALE_METHOD_LABELS[value] })),
];
const CURRENCY_FILTER_OPTIONS = [ANY_OPTION, ...CURRENCY_OPTIONS];
const PRICE_OPTIONS = [
  ANY_OPTION,
  ...[250, 500, 1000, 2500, 5000, 10_000].map((amount) => ({
    value: amount * MINOR_UNITS_PER_MAJOR_UNIT,
    label: `Up to ${formatCount(amount)}`,
  })),
];
const SORT_OPTIONS: SelectOption<MarketFilter['sort']>[] = [
  { value: undefined, label: 'Newest' },
  { value: 'priceMinor', label: 'Lowest price' },
  { value: '-priceMinor', label: 'Highest price' },
  { value: 'nameLength', label: 'Shortest' },
  { value: 'name', label: 'A to Z' },
];

interface MarketFilterBarProps {
  filter: MarketFilter;
  onChange: (filter: MarketFilter) => void;
}

export function MarketFilterBar({ filter, onChange }: MarketFilterBarProps): ReactNode {
  function renderSelect<Field extends keyof MarketFilter>(
    field: Field,
    label: string,
    options: SelectOption<MarketFilter[Field]>[],
  ): ReactNode {
    return (
      <Select
        variant="chip"
        label={label}
        options={options}
        value={filter[field]}
        onChange={(value) => onChange({ ...filter, [field]: value })}
      />
    );
  }
  return (
    <ChipBar>
      {renderSelect('tld', 'Extension', TLD_OPTIONS)}
      {renderSelect('maxPriceMinor', 'Price', PRICE_OPTIONS)}
      {renderSelect('sort', 'Sort', SORT_OPTIONS)}
      {renderSelect('method', 'Way to buy', METHOD_OPTIONS)}
      {renderSelect('currency', 'Currency', CURRENCY_FILTER_OPTIONS)}
    </ChipBar>
  );
}
