import type pg from 'pg';
import type { Clock } from '@domain-manager/server/interfaces/clock';

/** Real time plus a stored offset. */
export interface FakeClock extends Clock {
  setTime(time: Date): Promise<void>;
}

export async function createFakeClock(pool: pg.Pool): Promise<FakeClock> {
  await pool.query('CREATE TABLE IF NOT EXISTS fakes.clock AS SELECT 0::bigint AS offset_ms');
  const { rows } = await pool.query<{ offset_ms: number }>('SELECT offset_ms FROM fakes.clock');
  let offsetMs = rows[0]?.offset_ms ?? 0;
  return {
    now: () => new Date(Date.now() + offsetMs),
    async setTime(time) {
      offsetMs = time.getTime() - Date.now();
      await pool.query('UPDATE fakes.clock SET offset_ms = $1', [offsetMs]);
    },
  };
}
