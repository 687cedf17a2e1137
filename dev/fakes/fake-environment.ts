import type pg from 'pg';
import type { Clock } from '@domain-manager/server/interfaces/clock';

/** A stand-in keeps its state in the schema `fakes`, so that it survives a restart. */
export interface FakeEnvironment {
  pool: pg.Pool;
  clock: Clock;
  publicUrl: string;
}
