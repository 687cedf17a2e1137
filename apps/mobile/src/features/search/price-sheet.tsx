import { DEFAULT_CURRENCY } from '@domain-manager/core/money/currency';
import { formatMoney } from '@domain-manager/core/money/format-money';
import type { ReactNode } from 'react';
import { Button } from '@/ui/button';
import { Checkbox } from '@/ui/checkbox';
import { Chip } from '@/ui/chip';
import { Row } from '@/ui/layout';
import { Section } from '@/ui/section';
import { Sheet } from '@/ui/sheet';
import { updateSearchFilters, useSearchStore } from './search-store';

const MAX_PRICES_MINOR = [null, 1000, 2000, 5000, 10_000, 50_000, 250_000];
const SORT_OPTIONS = [
  { sort: 'relevance', label: 'Popularity' },
  { sort: 'priceMinor', label: 'First price' },
  { sort: 'renewPriceMinor', label: 'Renewal price' },
] as const;

export function describeMaxPrice(maxPriceMinor: number): string {
  return `Up to ${formatMoney(maxPriceMinor, DEFAULT_CURRENCY, { omitZeroFraction: true })}`;
}

export function PriceSheet({ onClose }: { onClose: () => void }): ReactNode {
  const filter = useSearchStore();
  return (
    <Sheet
      title="Price"
      onClose={onClose}
      footer={<Button variant="primary" label="Show names" onPress={onClose} />}
    >
      <Section title="First price">
        <Row gap={6} wrap>
          {MAX_PRICES_MINOR.map((maxPriceMinor) => (
            <Chip
              key={maxPriceMinor}
              label={maxPriceMinor === null ? 'Any' : describeMaxPrice(maxPriceMinor)}
              selected={filter.maxPriceMinor === maxPriceMinor}
              onPress={() => updateSearchFilters({ maxPriceMinor })}
            />
          ))}
        </Row>
      </Section>
      <Section title="Sort by">
        <Row gap={6} wrap>
          {SORT_OPTIONS.map(({ sort, label }) => (
            <Chip
              key={sort}
              label={label}
              selected={filter.sort === sort}
              onPress={() => updateSearchFilters({ sort })}
            />
          ))}
        </Row>
      </Section>
      <Checkbox
        label="Hide premium and marketplace names"
        description="Their prices are set by the registry or a seller, and are usually higher."
        value={filter.hidePremium}
        onChange={(hidePremium) => updateSearchFilters({ hidePremium })}
      />
    </Sheet>
  );
}
