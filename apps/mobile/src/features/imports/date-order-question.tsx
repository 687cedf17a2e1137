import { DATE_ORDERS, parseDate } from '@domain-manager/core/imports/parse-date';
import type { ReactNode } from 'react';
import { formatUtcDay } from '@/ui/format-date';
import { RadioList } from '@/ui/radio-list';
import type { ImportControlProps } from './import-control-props';

const DESCRIPTIONS = { day_first: 'The day comes first', month_first: 'The month comes first' };

export function DateOrderQuestion({ preview, disabled, onChange }: ImportControlProps): ReactNode {
  const { ambiguousDate } = preview;
  if (ambiguousDate === null) return null;
  const options = DATE_ORDERS.flatMap((value) => {
    const date = parseDate(ambiguousDate, value);
    return date ? { value, label: formatUtcDay(date), description: DESCRIPTIONS[value] } : [];
  });
  return (
    <RadioList
      selectsOnFocus={false}
      label={`Which date is ${ambiguousDate}?`}
      hint="Your answer applies to every date in the file."
      options={options}
      value={preview.dateOrder}
      disabled={disabled}
      requiresNetwork
      onChange={(dateOrder) => onChange({ dateOrder })}
    />
  );
}
