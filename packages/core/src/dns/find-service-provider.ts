import { BUILT_IN_TEMPLATES, type DomainService } from './built-in-templates';
import { APEX_HOST, isMailRecord, type ZoneRecord } from './dns-record';
import { selectReplacedWebRecords } from './web-records';

/**
 * Returns the provider to which the owner's own records point `service`: a built-in template's
 * name, or else the first target. Undefined when no record sets the service up.
 */
export function findServiceProvider(
  records: readonly ZoneRecord[],
  service: DomainService,
): string | undefined {
  const serviceRecords =
    service === 'website'
      ? selectReplacedWebRecords(records)
      : records.filter((record) => record.host === APEX_HOST && isMailRecord(record));
  const template = BUILT_IN_TEMPLATES.find(
    (candidate) =>
      candidate.service === service &&
      candidate.targetSuffixes?.some((suffix) =>
        serviceRecords.some(({ value }) => value.endsWith(suffix)),
      ),
  );
  return template?.name ?? serviceRecords[0]?.value;
}
