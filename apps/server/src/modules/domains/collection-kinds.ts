export const GROUPS = { table: 'groups', field: 'groupId', noun: 'group', title: 'Group' } as const;

export const PORTFOLIOS = {
  table: 'portfolios',
  field: 'portfolioId',
  noun: 'portfolio',
  title: 'Portfolio',
} as const;

/** Groups and portfolios are two independent classifications with the same behaviour. */
export type CollectionKind = typeof GROUPS | typeof PORTFOLIOS;
