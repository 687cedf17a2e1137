import type { Selectable, SelectQueryBuilder } from 'kysely';
import type { DB, Domains } from '../../infrastructure/database/schema.generated';

export type Domain = Omit<Selectable<Domains>, 'changeXid'>;

/** The fields that can change during a row's life. */
export type DomainFields = Omit<
  Domain,
  'id' | 'userId' | 'name' | 'unicodeName' | 'tld' | 'dnsZoneId' | 'updatedAt'
>;

export type DomainUpdate = { id: string } & Partial<DomainFields>;

export type DomainQuery<Row = object> = SelectQueryBuilder<DB, 'domains', Row>;
