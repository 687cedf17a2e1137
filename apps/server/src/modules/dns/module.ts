import { noop } from 'es-toolkit';
import type { ServerModule } from '../../infrastructure/server-module';
import { nameserverChangeGuards, nameserverChangeHooks } from '../domains/actions/set-nameservers';
import { domainActions } from '../domains/changes/domain-action';
import { usageDetectors } from '../domains/changes/usage-detector';
import { domainTransitionHooks } from '../domains/domain-transitions';
import { applyDnsTemplateAction } from './actions/apply-dns-template';
import { editDnsRecordAction } from './actions/edit-dns-record';
import {
  addDnsRecordAction,
  deleteDnsRecordAction,
  importZoneAction,
  replaceDnsRecordAction,
} from './actions/record-actions';
import { setDsRecordsAction } from './actions/set-ds-records';
import { setForwardingAction } from './actions/set-forwarding';
import { registerDsRecordRoutes } from './ds-record-routes';
import { refuseSignedDomains } from './ds-records';
import { findUsage } from './find-usage';
import { lookUpUsage } from './look-up-usage';
import { registerRecordRoutes } from './record-routes';
import { deleteExpiredZones, releaseZones } from './release-zones';
import { dnsSettings } from './settings';
import {
  clearDsRecords,
  enqueueZonePublications,
  importDsRecords,
  publishZone,
} from './sync-with-registry';
import { clearDsRecordsTask, importDsRecordsTask, publishZoneTask } from './tasks';
import { registerTemplateRoutes } from './template-routes';
import { storeZoneAuthority } from './zone-authority';
import { registerZoneExportRoutes } from './zone-export-routes';
import { zonePreviewer } from './zone-previewer';
import { registerZoneRoutes } from './zone-routes';

const actions = [
  addDnsRecordAction,
  replaceDnsRecordAction,
  deleteDnsRecordAction,
  applyDnsTemplateAction,
  setForwardingAction,
  editDnsRecordAction,
  importZoneAction,
  setDsRecordsAction,
];

export const dnsModule: ServerModule = {
  settings: [dnsSettings],
  routes: [
    registerRecordRoutes,
    registerZoneRoutes,
    registerZoneExportRoutes,
    registerTemplateRoutes,
    registerDsRecordRoutes,
  ],
  tasks: [
    publishZoneTask.createHandler(publishZone),
    importDsRecordsTask.createHandler(importDsRecords),
    clearDsRecordsTask.createHandler(clearDsRecords),
  ],
  schedules: [{ name: 'delete_expired_zones', cron: '17 * * * *', run: deleteExpiredZones }],
  extensions: [
    ...actions.map((action) => domainActions.provide(action)),
    usageDetectors.provide({ findUsage, lookUpUsage }),
    nameserverChangeGuards.provide(refuseSignedDomains),
    nameserverChangeHooks.provide(enqueueZonePublications),
    domainTransitionHooks.provide(releaseZones),
    zonePreviewer,
  ],
  async start(context) {
    await storeZoneAuthority(context);
    return noop;
  },
};
