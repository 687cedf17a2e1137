import { formatCount } from '@domain-manager/core/text/format-count';
import { Fragment, useState, type ReactElement, type ReactNode } from 'react';
import { PagedList } from '@/query/paged-list';
import { QueryBoundary } from '@/query/query-boundary';
import type { PagedQuery } from '@/query/use-paged-query';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Divider } from '@/ui/layout';
import { Section } from '@/ui/section';
import { Sheet } from '@/ui/sheet';
import { useTheme } from '@/ui/theme';

interface ItemListProps<Item> {
  title: string;
  query: PagedQuery<Item>;
  renderItem: (item: Item) => ReactElement;
}

/** Opens the whole list in a sheet. It is hidden when the first `visibleCount` items are all there is. */
export function SeeAllButton<Item extends { id: string }>({
  title,
  query,
  renderItem,
  visibleCount,
}: ItemListProps<Item> & { visibleCount: number }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const totalCount = query.data?.totalCount ?? 0;
  if (totalCount <= visibleCount) return null;
  return (
    <>
      <Button
        variant="link"
        label={`See all ${formatCount(totalCount)}`}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet wide title={title} scroll={false} onClose={() => setIsOpen(false)}>
          <PagedList
            query={query}
            renderItem={(item) => (
              <>
                {renderItem(item)}
                <Divider />
              </>
            )}
          />
        </Sheet>
      )}
    </>
  );
}

/** A section with the first items of a long list. */
export function ItemPreview<Item extends { id: string }>(props: ItemListProps<Item>): ReactNode {
  const { title, query, renderItem } = props;
  const visibleCount = useTheme().isDesktop ? 8 : 5;
  return (
    <Section title={title} action={<SeeAllButton {...props} visibleCount={visibleCount} />}>
      <QueryBoundary query={query}>
        {({ items }) => (
          <Card divided>
            {items.slice(0, visibleCount).map((item) => (
              <Fragment key={item.id}>{renderItem(item)}</Fragment>
            ))}
          </Card>
        )}
      </QueryBoundary>
    </Section>
  );
}
