import type { DomainFilter } from '@domain-manager/core/domains/domain-filter';
import { filterDomainRows } from '@domain-manager/core/domains/filter-domain-rows';
import { useState, type ReactNode } from 'react';
import { AdaptiveRow } from '@/ui/layout';
import { Section } from '@/ui/section';
import { TextField } from '@/ui/text-field';
import { areFiltersEqual, type ExpiryWindow } from '../list/list-params';
import { getExpiryRange, isCalendarDate } from './expiry-range';
import { OptionChips } from './option-chips';
import type { FilterControlProps } from './use-facet-options';

const PRESET_DAY_COUNTS = [7, 30, 90];

export interface ExpirySectionProps extends Omit<FilterControlProps, 'onChange'> {
  /** True if `filter.expiresBefore` is a fixed date, which selects no preset even if it equals one. */
  isExpiryFixed?: boolean;
  /** A preset passes `expiryWindow`. */
  onChange: (filter: DomainFilter, expiryWindow?: ExpiryWindow) => void;
}

export function ExpirySection({
  rows,
  filter,
  isExpiryFixed,
  onChange,
}: ExpirySectionProps): ReactNode {
  const options = PRESET_DAY_COUNTS.map((dayCount) => {
    const presetFilter = { ...filter, ...getExpiryRange(dayCount) };
    const isSelected = !isExpiryFixed && areFiltersEqual(presetFilter, filter);
    return {
      label: `Within ${dayCount} days`,
      count: rows && filterDomainRows(rows, presetFilter).length,
      isSelected,
      toggledFilter: isSelected ? { ...filter, expiresBefore: undefined } : presetFilter,
      expiresWithinDays: isSelected ? undefined : dayCount,
    };
  });
  function togglePreset(toggledFilter: DomainFilter): void {
    const option = options.find((candidate) => candidate.toggledFilter === toggledFilter);
    onChange(toggledFilter, { expiresWithinDays: option?.expiresWithinDays });
  }
  return (
    <Section title="Expiry">
      <OptionChips title="Expiry" options={options} onChange={togglePreset} />
      <AdaptiveRow align="flex-start">
        <DateField
          label="Expires from"
          value={filter.expiresAfter}
          onChange={(expiresAfter) => onChange({ ...filter, expiresAfter })}
        />
        <DateField
          label="Expires by"
          value={filter.expiresBefore}
          onChange={(expiresBefore) => onChange({ ...filter, expiresBefore })}
        />
      </AdaptiveRow>
    </Section>
  );
}

interface DateFieldProps {
  label: string;
  value: string | undefined;
  onChange: (date: string | undefined) => void;
}

/** Takes digits and inserts the hyphens. An incomplete date is no bound. */
function DateField({ label, value, onChange }: DateFieldProps): ReactNode {
  const [incompleteText, setIncompleteText] = useState('');
  const [isFocused, setIsFocused] = useState(false);
  const isInvalid = incompleteText.length >= (isFocused ? 10 : 1) && value === undefined;
  function handleChangeText(typedText: string): void {
    const digits = typedText.replace(/\D/g, '');
    const text = [digits.slice(0, 4), digits.slice(4, 6), digits.slice(6, 8)]
      .filter(Boolean)
      .join('-');
    setIncompleteText(isCalendarDate(text) ? '' : text);
    onChange(isCalendarDate(text) ? text : undefined);
  }
  return (
    <TextField
      fill
      label={label}
      placeholder="YYYY-MM-DD"
      inputMode="numeric"
      value={value?.slice(0, 10) ?? incompleteText}
      error={isInvalid ? 'Enter a date such as 2027-03-14.' : undefined}
      onChangeText={handleChangeText}
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
    />
  );
}
