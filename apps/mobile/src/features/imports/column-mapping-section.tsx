import {
  PORTFOLIO_FIELD_LABELS,
  PORTFOLIO_FIELDS,
  type PortfolioField,
} from '@domain-manager/core/imports/portfolio-fields';
import { formatCount } from '@domain-manager/core/text/format-count';
import type { ReactNode } from 'react';
import { Card } from '@/ui/card';
import { AdaptiveRow, Column } from '@/ui/layout';
import { Section } from '@/ui/section';
import { Select } from '@/ui/select';
import { Text } from '@/ui/text';
import type { ImportControlProps } from './import-control-props';

const FIELD_OPTIONS = [
  { value: null, label: "Don't import" },
  ...PORTFOLIO_FIELDS.map((value) => ({ value, label: PORTFOLIO_FIELD_LABELS[value] })),
];

export function ColumnMappingSection({
  preview,
  disabled,
  onChange,
}: ImportControlProps): ReactNode {
  const { columns, contactColumnCount } = preview;

  /** Takes `field` away from the column that had it. */
  function assignField(columnIndex: number, field: PortfolioField | null): void {
    const pairs = columns
      .filter((column) => column.field && column.field !== field && column.index !== columnIndex)
      .map((column) => `${column.field}:${column.index}`);
    onChange({ columns: (field ? [...pairs, `${field}:${columnIndex}`] : pairs).join() });
  }

  return (
    <Section title="Columns" description="Correct any that we matched wrongly.">
      <Card divided>
        {columns.map(({ index, header, example, field }) => {
          const title = header || `Column ${index + 1}`;
          return (
            <AdaptiveRow key={index} gap={12} padding={12}>
              <Column gap={2} style={{ flex: 0.7 }}>
                <Text weight="medium" numberOfLines={2}>
                  {title}
                </Text>
                <Text variant="caption" color="secondary" numberOfLines={1}>
                  {field === 'authCode' ? 'Hidden' : example || 'Empty'}
                </Text>
              </Column>
              <Select
                fill
                hideLabel
                label={`Import ${title} as`}
                options={FIELD_OPTIONS}
                value={field}
                disabled={disabled}
                requiresNetwork
                onChange={(nextField) => assignField(index, nextField)}
              />
            </AdaptiveRow>
          );
        })}
      </Card>
      {contactColumnCount > 0 && (
        <Text variant="caption" color="secondary">
          {formatCount(contactColumnCount, 'column')} of contact details will not be saved.
        </Text>
      )}
    </Section>
  );
}
