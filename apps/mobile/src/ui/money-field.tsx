import { formatMajorUnits, formatMoney } from '@domain-manager/core/money/format-money';
import { parseMajorUnits } from '@domain-manager/core/money/parse-major-units';
import { useState, type ReactNode } from 'react';
import { TextField, type TextFieldProps } from './text-field';

export interface MoneyFieldProps extends Omit<
  TextFieldProps,
  'value' | 'onChange' | 'onChangeText'
> {
  currency: string;
  /** Minor units. Null for blank text and NaN for malformed text, which no schema accepts. */
  value: number | null;
  onChange: (amountMinor: number | null) => void;
}

function parseAmount(text: string): number | null {
  return text.trim() === '' ? null : (parseMajorUnits(text) ?? NaN);
}

function formatAmount(amountMinor: number | null): string {
  return amountMinor == null || Number.isNaN(amountMinor)
    ? ''
    : formatMajorUnits(amountMinor, { omitZeroFraction: true });
}

export function MoneyField({
  currency,
  value,
  onChange,
  error,
  ...props
}: MoneyFieldProps): ReactNode {
  const [typedText, setTypedText] = useState('');
  return (
    <TextField
      inputMode="decimal"
      prefix={formatMoney(0, currency).replace(/[\d.\s]/g, '')}
      {...props}
      value={Object.is(parseAmount(typedText), value) ? typedText : formatAmount(value)}
      error={error && Number.isNaN(value) ? 'Enter an amount such as 1250 or 1,250.50.' : error}
      onChangeText={(text) => {
        setTypedText(text);
        onChange(parseAmount(text));
      }}
    />
  );
}
