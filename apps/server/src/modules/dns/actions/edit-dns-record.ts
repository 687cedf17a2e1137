import type { DnsRecord } from '@domain-manager/core/dns/dns-record';
import {
  findRecordConflict,
  MANAGED_RECORD_HINTS,
} from '@domain-manager/core/dns/find-record-conflict';
import { normalizeRecord } from '@domain-manager/core/dns/normalize-record';
import { planZoneChange, type ZonePlan } from '@domain-manager/core/dns/plan-zone-change';
import { partition } from 'es-toolkit';
import { z } from 'zod';
import type { StoredZone } from '../read-zones';
import { createRecordAction } from './create-record-action';

export interface RecordEdit {
  id: string;
  /** True if `id` is for a record that does not exist yet. */
  isNew?: boolean;
  /** Null deletes the record. */
  record: DnsRecord | null;
}

/** Unlike a bulk action, an edit refuses a duplicate instead of reporting it as already set. */
function planEdit(zone: StoredZone, { id, isNew, record }: RecordEdit): ZonePlan {
  const [removed, otherRecords] = partition(zone.records, (existing) => existing.id === id);
  if (!isNew && removed.length === 0) {
    return { ok: false, code: 'not_found', message: "We couldn't find this record." };
  }
  const managedBy = removed[0]?.managedBy;
  const conflict = managedBy
    ? `This record is managed for you. ${MANAGED_RECORD_HINTS[managedBy]}`
    : record && findRecordConflict(normalizeRecord(record, zone.origin).record, otherRecords);
  if (conflict) return { ok: false, code: 'dns_conflict', message: conflict };
  return planZoneChange(zone, { removed, added: record ? [{ ...record, id }] : [] });
}

export const editDnsRecordAction = createRecordAction<RecordEdit>({
  name: 'edit_dns_record',
  paramsSchema: z.never(),
  createPlanner: (edit) => (zone) => planEdit(zone, edit),
});
