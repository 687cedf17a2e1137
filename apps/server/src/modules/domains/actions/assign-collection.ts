import { z } from 'zod';
import { createNotFoundError } from '../../../infrastructure/http/problem';
import type { DomainAction } from '../changes/domain-action';
import { GROUPS, PORTFOLIOS, type CollectionKind } from '../collection-kinds';
import { writeDomainFields } from '../write-domain-fields';
import { createValuePlanner } from './create-value-planner';

type Params = Record<string, string | null | undefined>;
/** Includes the name, so that the history stays readable after a deletion. */
type Collection = { id: string; name: string } | null;
type CollectionById = Map<string | null | undefined, Collection>;

function createAssignAction({
  table,
  field,
  noun,
  title,
}: CollectionKind): DomainAction<Params, Collection, CollectionById> {
  return {
    name: `assign_${noun}`,
    title,
    paramsSchema: z.object({
      [field]: z.uuid().toLowerCase().nullable(),
      // Names the collection in the list of jobs, also after its deletion.
      label: z.string().max(100).optional(),
    }),
    apiTokenScope: 'domains',
    ignoresReservations: true,
    async loadState({ transaction, userId }) {
      const collections = await transaction
        .selectFrom(table)
        .select(['id', 'name'])
        .where('userId', '=', userId)
        .execute();
      return new Map(collections.map((collection) => [collection.id, collection]));
    },
    ...createValuePlanner<Params, Collection, CollectionById>({
      getCurrentValue: (domain, collectionById) => collectionById.get(domain[field]) ?? null,
      getRequestedValue(params, collectionById) {
        const collection = params[field] === null ? null : collectionById.get(params[field]);
        if (collection === undefined) throw createNotFoundError(noun);
        return collection;
      },
      areEqual: (left, right) => left?.id === right?.id,
      checkChange: (change, _domain, collectionById) =>
        change.after === null || collectionById.has(change.after.id)
          ? change
          : { outcome: 'refused', code: 'not_found', message: `Its earlier ${noun} was deleted.` },
    }),
    applyChanges: (scope, changes) =>
      writeDomainFields(
        scope,
        changes.map(({ domain, after }) => ({ id: domain.id, [field]: after?.id ?? null })),
      ),
    describeValue: (collection) => collection?.name ?? 'None',
  };
}

export const assignGroupAction = createAssignAction(GROUPS);
export const assignPortfolioAction = createAssignAction(PORTFOLIOS);
