import {
  addDnsRecordParamsSchema,
  deleteDnsRecordParamsSchema,
  replaceDnsRecordParamsSchema,
} from '@domain-manager/core/dns/dns-record-schema';
import { planZoneChange, selectRecords } from '@domain-manager/core/dns/plan-zone-change';
import {
  planZoneImport,
  type ZoneImport,
} from '@domain-manager/core/dns/zone-file/plan-zone-import';
import { z } from 'zod';
import { createRecordAction } from './create-record-action';

export const addDnsRecordAction = createRecordAction({
  name: 'add_dns_record',
  paramsSchema: addDnsRecordParamsSchema,
  createPlanner:
    ({ record }) =>
    (zone) =>
      planZoneChange(zone, { removed: [], added: [record] }),
});

export const replaceDnsRecordAction = createRecordAction({
  name: 'replace_dns_record',
  paramsSchema: replaceDnsRecordParamsSchema,
  createPlanner:
    ({ record, valuePrefix }) =>
    (zone) =>
      planZoneChange(zone, {
        removed: selectRecords(zone, { ...record, valuePrefix }),
        added: [record],
      }),
});

export const deleteDnsRecordAction = createRecordAction({
  name: 'delete_dns_record',
  paramsSchema: deleteDnsRecordParamsSchema,
  createPlanner: (selector) => (zone) =>
    planZoneChange(zone, { removed: selectRecords(zone, selector), added: [] }),
});

export const importZoneAction = createRecordAction<ZoneImport>({
  name: 'import_zone',
  paramsSchema: z.never(),
  createPlanner: (zoneImport) => (zone) => planZoneImport(zone, zoneImport),
});
