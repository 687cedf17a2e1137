import { DEFAULT_CURRENCY } from '@domain-manager/core/money/currency';
import type { ReactNode } from 'react';
import { CURRENCY_OPTIONS } from '@/ui/currency-options';
import { Select } from '@/ui/select';
import { TextField } from '@/ui/text-field';
import type { ImportControlProps } from './import-control-props';

interface ImportSettingsProps extends ImportControlProps {
  registrar: string;
  onChangeRegistrar: (registrar: string) => void;
}

export function ImportSettings({
  preview,
  disabled,
  onChange,
  registrar,
  onChangeRegistrar,
}: ImportSettingsProps): ReactNode {
  const hasAmounts = preview.columns.some(({ field }) => field?.endsWith('Minor'));
  return (
    <>
      {preview.sheets.length > 1 && (
        <Select
          label="Worksheet"
          options={preview.sheets.map((value) => ({ value, label: value }))}
          value={preview.sheet ?? undefined}
          disabled={disabled}
          requiresNetwork
          onChange={(sheet) => onChange({ sheet, columns: undefined, dateOrder: undefined })}
        />
      )}
      <TextField
        label="Registrar (optional)"
        hint="For rows that don't name one."
        value={registrar}
        onChangeText={onChangeRegistrar}
      />
      {hasAmounts && (
        <Select
          label="Currency"
          hint="For amounts that don't name one."
          options={CURRENCY_OPTIONS}
          value={preview.currency ?? DEFAULT_CURRENCY}
          disabled={disabled}
          requiresNetwork
          onChange={(currency) => onChange({ currency })}
        />
      )}
    </>
  );
}
