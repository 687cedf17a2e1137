import { notesSchema } from '@domain-manager/core/domains/domain-schemas';
import type { DomainAction } from '../changes/domain-action';
import { writeDomainFields } from '../write-domain-fields';
import { createValuePlanner } from './create-value-planner';

export const setNotesAction: DomainAction<{ notes: string }, string> = {
  name: 'set_notes',
  title: 'Notes',
  paramsSchema: notesSchema,
  apiTokenScope: 'domains',
  ignoresReservations: true,
  ...createValuePlanner<{ notes: string }, string, unknown>({
    getCurrentValue: (domain) => domain.notes,
    getRequestedValue: (params) => params.notes,
  }),
  applyChanges: (scope, changes) =>
    writeDomainFields(
      scope,
      changes.map(({ domain, after }) => ({ id: domain.id, notes: after })),
    ),
  describeValue: (notes) => notes || 'None',
};
