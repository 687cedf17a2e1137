import { filterDomainRows } from '@domain-manager/core/domains/filter-domain-rows';
import { formatCount } from '@domain-manager/core/text/format-count';
import { Fragment, type ReactNode } from 'react';
import { QueryBoundary } from '@/query/query-boundary';
import { Button } from '@/ui/button';
import { Row } from '@/ui/layout';
import { Section } from '@/ui/section';
import { Sheet } from '@/ui/sheet';
import { areFiltersEqual } from '../list/list-params';
import { useReplica } from '../replica/use-replica';
import { ExpirySection, type ExpirySectionProps } from './expiry-section';
import { FACETS, type Facet } from './facets';
import { OptionChips } from './option-chips';
import { useFacetOptions, type FilterControlProps } from './use-facet-options';

interface FilterSheetProps extends Omit<ExpirySectionProps, 'rows'> {
  onClose: () => void;
}

/** Every filter field, with the number of names that each option would match. Changes apply at once. */
export function FilterSheet({
  filter,
  isExpiryFixed,
  onChange,
  onClose,
}: FilterSheetProps): ReactNode {
  const { rows, syncQuery } = useReplica();
  return (
    <Sheet
      wide
      title="Filters"
      onClose={onClose}
      footer={
        <Row>
          <Button
            label="Reset"
            disabled={areFiltersEqual(filter, {})}
            onPress={() => onChange({})}
          />
          <Button
            fill
            variant="primary"
            label={
              rows
                ? `Show ${formatCount(filterDomainRows(rows, filter).length, 'name')}`
                : 'Show names'
            }
            onPress={onClose}
          />
        </Row>
      }
    >
      <QueryBoundary query={{ ...syncQuery, data: rows }}>
        {() =>
          FACETS.map((facet) => (
            <Fragment key={facet.key}>
              <FacetSection facet={facet} rows={rows} filter={filter} onChange={onChange} />
              {facet.key === 'status' && (
                <ExpirySection
                  rows={rows}
                  filter={filter}
                  isExpiryFixed={isExpiryFixed}
                  onChange={onChange}
                />
              )}
            </Fragment>
          ))
        }
      </QueryBoundary>
    </Sheet>
  );
}

function FacetSection({
  facet,
  rows,
  filter,
  onChange,
}: FilterControlProps & { facet: Facet }): ReactNode {
  const options = useFacetOptions(facet, rows, filter);
  const hasChoice =
    facet.type === 'list' || options.length > 1 || options.some((option) => option.isSelected);
  if (!hasChoice) return null;
  return (
    <Section title={facet.title}>
      <OptionChips
        title={facet.title}
        options={options}
        chipCount={facet.key === 'nameserver' ? 3 : undefined}
        onChange={onChange}
      />
    </Section>
  );
}
