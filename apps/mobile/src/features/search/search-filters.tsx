import { TLD_CODES } from '@domain-manager/core/tlds/tld-codes';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { Chip, ChipBar } from '@/ui/chip';
import { describeTlds, ExtensionSheet } from './extension-sheet';
import { describeMaxPrice, PriceSheet } from './price-sheet';
import { updateSearchFilters, useSearchStore } from './search-store';
import { useTldsQuery } from './tld-queries';

export function SearchFilters(): ReactNode {
  const { tlds, availableOnly, maxPriceMinor, hidePremium, sort } = useSearchStore();
  const tldCount = useTldsQuery().data?.length ?? TLD_CODES.length;
  const [openSheet, setOpenSheet] = useState<'extensions' | 'price' | null>(null);
  return (
    <ChipBar>
      <Chip
        label={tlds.length === 0 ? `All ${tldCount} extensions` : describeTlds(tlds)}
        selected
        trailingIcon={ChevronDown}
        onPress={() => setOpenSheet('extensions')}
      />
      <Chip
        label="Available only"
        selected={availableOnly}
        onPress={() => updateSearchFilters({ availableOnly: !availableOnly })}
      />
      <Chip
        label={maxPriceMinor === null ? 'Price' : describeMaxPrice(maxPriceMinor)}
        selected={maxPriceMinor !== null || hidePremium || sort !== 'relevance'}
        trailingIcon={ChevronDown}
        onPress={() => setOpenSheet('price')}
      />
      {openSheet === 'extensions' && <ExtensionSheet onClose={() => setOpenSheet(null)} />}
      {openSheet === 'price' && <PriceSheet onClose={() => setOpenSheet(null)} />}
    </ChipBar>
  );
}
