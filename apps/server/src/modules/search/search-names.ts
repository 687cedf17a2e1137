import { splitName } from '@domain-manager/core/names/display-name';
import { chunk } from 'es-toolkit';
import PQueue from 'p-queue';
import type { Context } from '../../infrastructure/context';
import { groupByProvider } from '../tlds/group-by-provider';
import { findTlds } from '../tlds/read-tlds';
import { findLocalResults } from './find-local-results';
import { createSearchResult, type SearchResult } from './search-result';

/** One screen of results, which a provider answers in one round trip. */
const FIRST_BATCH_SIZE = 10;
const BATCH_SIZE = 50;
/** Keeps a provider's connections busy, while concurrent searches still interleave. */
const CONCURRENT_BATCH_COUNT = 2;

interface SearchRequest {
  userId: string;
  names: readonly string[];
  /** Stops further registry checks. */
  signal: AbortSignal;
  onResults(results: SearchResult[]): void;
}

function getTld(name: string): string {
  return splitName(name).tld;
}

/**
 * Reports results as they arrive. Each provider's names are checked separately and in order, so a
 * slow provider delays only its own. A name whose extension has no provider gets no result.
 */
export async function searchNames(
  { database, registry }: Context,
  { userId, names, signal, onResults }: SearchRequest,
): Promise<void> {
  const { tlds, localResults } = await database.runAsSystem(async (transaction) => {
    const tlds = await findTlds(transaction, names.map(getTld));
    return { tlds, localResults: await findLocalResults(transaction, userId, names, tlds) };
  });
  if (localResults.size > 0) onResults([...localResults.values()]);

  async function checkBatch(batch: string[]): Promise<void> {
    if (signal.aborted) return;
    const checks = await registry.checkDomains(batch, { priority: 'search' });
    onResults(
      checks.flatMap((check) => {
        const tld = tlds.get(getTld(check.name));
        return tld ? [createSearchResult(check, tld)] : [];
      }),
    );
  }

  const remoteNames = names.filter((name) => !localResults.has(name));
  await Promise.all(
    [...groupByProvider(registry, remoteNames, getTld).values()].map((group) => {
      const batches = [
        group.slice(0, FIRST_BATCH_SIZE),
        ...chunk(group.slice(FIRST_BATCH_SIZE), BATCH_SIZE),
      ];
      const queue = new PQueue({ concurrency: CONCURRENT_BATCH_COUNT });
      return queue.addAll(batches.map((batch) => () => checkBatch(batch)));
    }),
  );
}
