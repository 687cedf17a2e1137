const MAX_PAGE_SIZE = 1000;

export type FetchPage<Item> = (query: {
  limit: number;
  cursor?: string;
}) => Promise<{ items: Item[]; nextCursor: string | null }>;

export async function fetchAllItems<Item>(
  fetchPage: FetchPage<Item>,
  cursor?: string,
): Promise<Item[]> {
  const { items, nextCursor } = await fetchPage({ limit: MAX_PAGE_SIZE, cursor });
  return nextCursor === null ? items : items.concat(await fetchAllItems(fetchPage, nextCursor));
}
