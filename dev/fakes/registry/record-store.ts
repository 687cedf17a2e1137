import { groupBy } from 'es-toolkit';
import type pg from 'pg';
import { getPollTime, type NameRecord } from './name-record';

const EMPTY_RECORD_JSON = '{}';

interface Update {
  name: string;
  mutate(record: NameRecord): unknown;
  resolve(result: unknown): void;
  reject(error: unknown): void;
}

interface Row {
  name: string;
  version: number;
  record: string;
}

export interface RecordStore {
  /** `mutate` changes the record in place. It runs again if another process wrote first. */
  updateRecord<Result>(name: string, mutate: (record: NameRecord) => Result): Promise<Result>;
  findNamesToPoll(now: number): Promise<string[]>;
}

/** Concurrent updates share one SELECT and one upsert, which keeps bulk jobs cheap. */
export async function createRecordStore(pool: pg.Pool): Promise<RecordStore> {
  await pool.query(`
    CREATE TABLE IF NOT EXISTS fakes.registry_names (
      name text COLLATE "C" PRIMARY KEY,
      version integer NOT NULL,
      record text NOT NULL,
      poll_time bigint
    ) WITH (fillfactor = 45);
    CREATE INDEX IF NOT EXISTS registry_names_poll_time
      ON fakes.registry_names (poll_time) WHERE poll_time IS NOT NULL`);
  const queue: Update[] = [];
  let isFlushing = false;

  /** Returns the names whose `version` was still current. */
  async function writeRows(rows: (Row & { pollTime: number | null })[]): Promise<Set<string>> {
    if (rows.length === 0) return new Set();
    const result = await pool.query<{ name: string }>(
      `INSERT INTO fakes.registry_names AS stored
       SELECT input.*
       FROM set_config('synchronous_commit', 'off', true),
         unnest($1::text[], $2::int[], string_to_array($3, E'\\n'), $4::bigint[]) AS input
       ON CONFLICT (name) DO UPDATE
         SET version = excluded.version, record = excluded.record, poll_time = excluded.poll_time
         WHERE stored.version = excluded.version - 1
       RETURNING name`,
      [
        rows.map((row) => row.name),
        rows.map((row) => row.version + 1),
        rows.map((row) => row.record).join('\n'),
        rows.map((row) => row.pollTime),
      ],
    );
    return new Set(result.rows.map((row) => row.name));
  }

  async function applyUpdates(batch: Update[]): Promise<void> {
    const updatesByName = groupBy(batch, (update) => update.name);
    // A fixed order prevents deadlocks between processes.
    const names = Object.keys(updatesByName).sort();
    const { rows } = await pool.query<Row>(
      'SELECT name, version, record FROM fakes.registry_names WHERE name = ANY($1)',
      [names],
    );
    const rowsByName = new Map(rows.map((row) => [row.name, row]));
    const outcomes = names.map((name) => {
      const { version = 0, record: previousJson = EMPTY_RECORD_JSON } = rowsByName.get(name) ?? {};
      const updates = updatesByName[name] ?? [];
      const parsedRecord = JSON.parse(previousJson) as NameRecord;
      const results = updates.map((update) => update.mutate(parsedRecord));
      const record = JSON.stringify(parsedRecord);
      const pollTime = getPollTime(parsedRecord);
      return {
        name,
        version,
        record,
        pollTime,
        updates,
        results,
        changed: record !== previousJson,
      };
    });
    const writtenNames = await writeRows(outcomes.filter((outcome) => outcome.changed));
    for (const { name, changed, updates, results } of outcomes) {
      if (changed && !writtenNames.has(name)) queue.unshift(...updates);
      else updates.forEach((update, index) => update.resolve(results[index]));
    }
  }

  async function flushQueue(): Promise<void> {
    while (queue.length > 0) {
      const batch = queue.splice(0);
      await applyUpdates(batch).catch((error) => batch.forEach((update) => update.reject(error)));
    }
    isFlushing = false;
  }

  return {
    updateRecord: (name, mutate) =>
      new Promise((resolve, reject) => {
        queue.push({ name, mutate, resolve, reject });
        if (!isFlushing) setImmediate(flushQueue);
        isFlushing = true;
      }),
    async findNamesToPoll(now) {
      const { rows } = await pool.query<{ name: string }>(
        'SELECT name FROM fakes.registry_names WHERE poll_time <= $1 ORDER BY poll_time LIMIT 100',
        [now],
      );
      return rows.map((row) => row.name);
    },
  };
}
