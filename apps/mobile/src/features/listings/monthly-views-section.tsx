import { formatCount } from '@domain-manager/core/text/format-count';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { api } from '@/api/client';
import { formatMonth } from '@/features/insights/format-figures';
import { ErrorBanner } from '@/query/query-boundary';
import { Column, Divider, Row } from '@/ui/layout';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';
import { createStyles } from '@/ui/theme';

/** Renders nothing until there are two months to compare. */
export function MonthlyViewsSection({ name }: { name: string }): ReactNode {
  const styles = useStyles();
  const query = useQuery({
    queryKey: ['domains', 'listing-views', name],
    queryFn: ({ signal }) =>
      api.get('/v1/domains/{name}/listing/views', { params: { path: { name } }, signal }),
  });
  const months = query.data?.items ?? [];
  const maxViewCount = Math.max(...months.map(({ viewCount }) => viewCount));
  if (months.length < 2 || maxViewCount === 0) return <ErrorBanner query={query} />;
  return (
    <>
      <Section title="Views by month" gap={6}>
        {months.map(({ month, viewCount }) => (
          <Row key={month}>
            <Text color="secondary" style={styles.month}>
              {formatMonth(month)}
            </Text>
            <Column fill>
              <View style={[styles.bar, { width: `${(100 * viewCount) / maxViewCount}%` }]} />
            </Column>
            <Text align="right" style={styles.count}>
              {formatCount(viewCount)}
            </Text>
          </Row>
        ))}
      </Section>
      <Divider />
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  month: { width: '26%' },
  count: { minWidth: '16%' },
  bar: { height: 8, borderRadius: 2, backgroundColor: colors.accent },
}));
