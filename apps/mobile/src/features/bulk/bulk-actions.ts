import { registrantBulkAction } from '@/features/contacts/registrant-bulk-action';
import { costsBulkAction } from '@/features/costs/costs-bulk-action';
import { dnsBulkActions } from '@/features/dns/bulk/dns-bulk-actions';
import { decisionBulkAction } from '@/features/insights/queue/decision-bulk-action';
import { saleBulkActions } from '@/features/listings/bulk/sale-bulk-actions';
import { collectionBulkActions } from './actions/collection-actions';
import { nameserversBulkAction } from './actions/nameservers-action';
import { notesBulkAction } from './actions/notes-action';
import { toggleBulkActions } from './actions/toggle-actions';
import type { BulkAction } from './bulk-action';

export const BULK_ACTIONS: BulkAction[] = [
  nameserversBulkAction,
  ...toggleBulkActions,
  decisionBulkAction,
  registrantBulkAction,
  ...dnsBulkActions,
  ...collectionBulkActions,
  notesBulkAction,
  costsBulkAction,
  ...saleBulkActions,
];

export function findBulkAction(name: string | undefined): BulkAction | undefined {
  return BULK_ACTIONS.find((action) => action.name === name);
}
