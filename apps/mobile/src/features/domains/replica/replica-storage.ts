import type { DomainRow } from '@domain-manager/core/domains/domain-row';
import { applyReplicaUpdate, type ReplicaUpdate } from '@domain-manager/core/domains/replica';
import type { AccountStorage } from '@/query/account-storage';
import { encodeSnapshot } from './encode-snapshot';

const SNAPSHOT_KEY = 'replica-snapshot';
const LOG_KEY = 'replica-log';
const MAX_DELTA_COUNT = 25;
const MAX_DELTA_ROW_COUNT = 20_000;

/** The deltas since a stored snapshot. A change to one domain rewrites only this record. */
interface ReplicaLog {
  /** Identifies the snapshot that `deltas` follow. Another browser tab may have replaced it. */
  snapshotCursor: string;
  deltas: ReplicaUpdate[];
  syncedAt: number;
}

export interface Replica extends ReplicaLog {
  cursor: string;
  rows: readonly DomainRow[];
}

type StoredSnapshot = ReplicaUpdate & { syncedAt: number };

/** Applies `update`. `snapshot` is set when the stored snapshot must be replaced. */
export function advanceReplica(
  previous: Replica | null,
  update: ReplicaUpdate,
  syncedAt: number,
): { replica: Replica; snapshot?: ReplicaUpdate } {
  const { cursor } = update;
  const rows = applyReplicaUpdate(previous?.rows ?? [], update);
  if (previous && !update.isSnapshot) {
    const deltas = rows === previous.rows ? previous.deltas : [...previous.deltas, update];
    const deltaRowCount = deltas
      .flatMap((delta) => delta.segments)
      .reduce((count, segment) => count + segment.names.length, 0);
    if (deltas.length <= MAX_DELTA_COUNT && deltaRowCount <= MAX_DELTA_ROW_COUNT) {
      return { replica: { ...previous, cursor, rows, deltas, syncedAt } };
    }
  }
  return {
    replica: { cursor, rows, snapshotCursor: cursor, deltas: [], syncedAt },
    snapshot: update.isSnapshot ? update : encodeSnapshot(rows, cursor),
  };
}

export async function saveReplica(
  storage: AccountStorage,
  { snapshotCursor, deltas, syncedAt }: Replica,
  snapshot?: ReplicaUpdate,
): Promise<void> {
  await Promise.all([
    snapshot &&
      storage.setItem(
        SNAPSHOT_KEY,
        JSON.stringify({ ...snapshot, syncedAt } satisfies StoredSnapshot),
      ),
    storage.setItem(
      LOG_KEY,
      JSON.stringify({ snapshotCursor, deltas, syncedAt } satisfies ReplicaLog),
    ),
  ]);
}

/** A log of another snapshot is ignored: the next sync then fetches everything since the stored one. */
export async function loadReplica(storage: AccountStorage): Promise<Replica | null> {
  const [snapshotJson, logJson] = await Promise.all([
    storage.getItem(SNAPSHOT_KEY),
    storage.getItem(LOG_KEY),
  ]);
  if (snapshotJson === null) return null;
  const snapshot = JSON.parse(snapshotJson) as StoredSnapshot;
  const log = JSON.parse(logJson ?? 'null') as ReplicaLog | null;
  const { deltas, syncedAt } =
    log?.snapshotCursor === snapshot.cursor ? log : { deltas: [], syncedAt: snapshot.syncedAt };
  return {
    snapshotCursor: snapshot.cursor,
    deltas,
    syncedAt,
    cursor: (deltas.at(-1) ?? snapshot).cursor,
    rows: [snapshot, ...deltas].reduce(applyReplicaUpdate, []),
  };
}
