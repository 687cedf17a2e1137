const countFormat = new Intl.NumberFormat('en-US');

/** Formats 10000 as "10,000", or as "10,000 names" when `singular` is "name". */
export function formatCount(count: number, singular?: string, plural = `${singular}s`): string {
  const digits = countFormat.format(count);
  return singular === undefined ? digits : `${digits} ${count === 1 ? singular : plural}`;
}
