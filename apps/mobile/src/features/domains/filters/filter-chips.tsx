import type { DomainFilter } from '@domain-manager/core/domains/domain-filter';
import { filterDomainRows } from '@domain-manager/core/domains/filter-domain-rows';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useCollectionNames } from '@/features/collections/collection-queries';
import { Chip } from '@/ui/chip';
import { EXPIRY_WARNING_DAYS } from '../describe-domain';
import type { ExpiryWindow } from '../list/list-params';
import { describeExpiryRange, getExpiryRange } from './expiry-range';
import { FACETS, getSelectedValues, getValueLabel, type Facet } from './facets';
import { OptionMenu } from './option-chips';
import { useFacetOptions, type FilterControlProps } from './use-facet-options';

interface FilterChipsProps extends Omit<FilterControlProps, 'onChange'> {
  onChangeFields: (fields: DomainFilter, expiryWindow?: ExpiryWindow) => void;
}

const MENU_FACETS = FACETS.filter(
  ({ key }) => key === 'tld' || key === 'groupId' || key === 'status',
);

/** One removable chip for each field that is set, other than the name. */
export function ActiveFilterChips({
  filter,
  expiresWithinDays,
  onChangeFields,
}: Omit<FilterChipsProps, 'rows'> & ExpiryWindow): ReactNode {
  const collectionNames = useCollectionNames();
  const chips = FACETS.flatMap((facet): { label: string; clearedFields: DomainFilter }[] => {
    const labels = getSelectedValues(facet, filter).map((value) =>
      getValueLabel(facet, value, collectionNames),
    );
    if (labels.length === 0) return [];
    const prefix = facet.type === 'boolean' || facet.key === 'tld' ? '' : `${facet.title}: `;
    return [{ label: prefix + labels.join(', '), clearedFields: { [facet.key]: undefined } }];
  });
  const expiryLabel = describeExpiryRange(filter, expiresWithinDays);
  if (expiryLabel)
    chips.push({
      label: expiryLabel,
      clearedFields: { expiresAfter: undefined, expiresBefore: undefined },
    });
  return chips.map(({ label, clearedFields }) => (
    <Chip
      key={label}
      selected
      label={label}
      accessibilityLabel={`Remove filter ${label}`}
      trailingIcon={X}
      onPress={() => onChangeFields(clearedFields)}
    />
  ));
}

/** The most used ways to narrow the current matches, with their counts. Empty ones are omitted. */
export function SuggestedFilterChips({
  rows,
  filter,
  onChangeFields,
}: FilterChipsProps): ReactNode {
  if (!rows) return null;
  const matchingRows = filterDomainRows(rows, filter);
  const suggestions = [
    {
      label: 'Expiring',
      fields: getExpiryRange(EXPIRY_WARNING_DAYS),
      expiryWindow: { expiresWithinDays: EXPIRY_WARNING_DAYS },
      isSet: Boolean(filter.expiresBefore ?? filter.expiresAfter),
    },
    { label: 'For sale', fields: { forSale: true }, isSet: filter.forSale !== undefined },
    { label: 'Unlocked', fields: { locked: false }, isSet: filter.locked !== undefined },
  ].filter(({ isSet }) => !isSet);
  return (
    <>
      {suggestions.map(({ label, fields, expiryWindow }) => {
        const count = filterDomainRows(matchingRows, { status: filter.status, ...fields }).length;
        return (
          count > 0 && (
            <Chip
              key={label}
              label={label}
              count={count}
              onPress={() => onChangeFields(fields, expiryWindow)}
            />
          )
        );
      })}
      {MENU_FACETS.map((facet) => (
        <FacetMenu
          key={facet.key}
          facet={facet}
          rows={rows}
          filter={filter}
          onChangeFields={onChangeFields}
        />
      ))}
    </>
  );
}

function FacetMenu({
  facet,
  rows,
  filter,
  onChangeFields,
}: FilterChipsProps & { facet: Facet }): ReactNode {
  const options = useFacetOptions(facet, rows, filter);
  if (options.length < 2) return null;
  return (
    <OptionMenu
      title={facet.title}
      options={options}
      onChange={(toggledFilter) => onChangeFields({ [facet.key]: toggledFilter[facet.key] })}
    />
  );
}
