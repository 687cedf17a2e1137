import { useSession } from '@/api/session';
import { createDomainPagesQuery } from '@/features/domains/list/domain-pages-query';
import { parseListParams } from '@/features/domains/list/list-params';
import { createEarlyQueryClient } from '@/query/early-query-client';

/** Requests the first page if `url` opens the Domains list, so that the first render has its rows. */
export async function prefetchDomainList(url: URL): Promise<void> {
  const { user } = useSession.getState();
  if (!user || !['/', '/domains'].includes(url.pathname)) return;
  const { filter, sort } = parseListParams(Object.fromEntries(url.searchParams));
  await createEarlyQueryClient(user.id).prefetchInfiniteQuery(createDomainPagesQuery(filter, sort));
}
