import { quoteText, unquoteCharacterStrings } from '@domain-manager/core/dns/character-strings';
import {
  DEFAULT_TTL,
  type DnsRecord,
  type DnsRecordType,
} from '@domain-manager/core/dns/dns-record';
import { normalizeRecord } from '@domain-manager/core/dns/normalize-record';
import {
  joinRecordValue,
  splitRecordValue,
  type ValueFieldTexts,
} from '@domain-manager/core/dns/record-values';
import { z } from 'zod';

export interface RecordFormValues extends Required<ValueFieldTexts> {
  type: DnsRecordType;
  host: string;
  priority: string;
  ttl: string;
  /** Used only when a bulk update replaces TXT records. */
  valuePrefix: string;
}

/** Providers' instructions usually show a TXT value in quotes, which are not part of it. */
function parseTxtInput(text: string): string {
  return unquoteCharacterStrings(text) ?? text.trim();
}

/** Quotes a stored value that `parseTxtInput` would otherwise alter. */
function formatTxtInput(value: string): string {
  return value !== '' && parseTxtInput(value) === value ? value : quoteText(value);
}

export function getRecordFormValues(record?: DnsRecord): RecordFormValues {
  return {
    type: record?.type ?? 'A',
    host: record?.host ?? '',
    priority: String(record?.priority ?? 10),
    ttl: String(record?.ttl ?? DEFAULT_TTL),
    content: '',
    weight: '0',
    port: '',
    flags: '0',
    tag: 'issue',
    valuePrefix: '',
    ...(record && splitRecordValue(record.type, record.value)),
    ...(record?.type === 'TXT' && { content: formatTxtInput(record.value) }),
  };
}

/** Returns NaN unless `text` is a decimal integer; `Number` would read blank text as 0. */
export function parseIntegerText(text: string): number {
  return /^\d+$/.test(text.trim()) ? Number(text) : NaN;
}

/** Converts form values to a record, and reports each violated rule on the field that holds it. */
export function parseRecordForm(
  values: RecordFormValues,
  context: z.RefinementCtx,
  origin?: string,
): DnsRecord {
  const { type, host } = values;
  const content = type === 'TXT' ? parseTxtInput(values.content) : values.content;
  const { value, errors } = joinRecordValue(type, { ...values, content });
  if (values.content.trim() === '') errors.content ??= 'Enter the text.';

  const { record, issues } = normalizeRecord(
    {
      type,
      host,
      value,
      ttl: parseIntegerText(values.ttl),
      priority: parseIntegerText(values.priority),
    },
    origin,
  );
  const valueIssues = Object.entries(errors).map(([field, message]) => ({ field, message }));
  for (const { field, message } of [...valueIssues, ...issues]) {
    if (field !== 'value') context.addIssue({ code: 'custom', path: [field], message });
  }
  return record;
}

export const recordFormSchema = z.custom<RecordFormValues>();
