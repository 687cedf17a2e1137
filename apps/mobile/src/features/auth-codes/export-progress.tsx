import { formatCount } from '@domain-manager/core/text/format-count';
import { useQuery } from '@tanstack/react-query';
import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { api } from '@/api/client';
import { useCsvExport } from '@/features/exports/use-csv-export';
import { QueryBoundary } from '@/query/query-boundary';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';
import { ProgressBar } from '@/ui/progress-bar';
import { Skeleton } from '@/ui/skeleton';
import { Text } from '@/ui/text';

const POLL_INTERVAL_MS = 700;

export function ExportProgress({
  id,
  downloadToken,
}: {
  id: string;
  downloadToken: string;
}): ReactNode {
  const params = { path: { id } };
  const query = useQuery({
    queryKey: ['auth-code-exports', id],
    queryFn: ({ signal }) => api.get('/v1/auth-code-exports/{id}', { params, signal }),
    refetchInterval: ({ state: { data } }) =>
      data && data.processedCount < data.totalCount ? POLL_INTERVAL_MS : false,
  });
  const downloadCsv = useCsvExport('auth-codes.csv', (options) =>
    api.post('/v1/auth-code-exports/{id}/download', {
      ...options,
      params,
      body: { downloadToken },
    }),
  );

  return (
    <QueryBoundary query={query} skeleton={<Skeleton rowCount={2} />}>
      {({ totalCount, processedCount, failedCount }) => (
        <>
          <Text role="status" weight="medium">
            {formatCount(processedCount - failedCount)} of {formatCount(totalCount, 'code')} ready
          </Text>
          <ProgressBar
            label="Auth codes"
            value={processedCount}
            failedValue={failedCount}
            max={totalCount}
          />
          {failedCount > 0 && (
            <Notice
              tone="warning"
              message={`${formatCount(failedCount, 'name has', 'names have')} no code. The file says why.`}
            />
          )}
          <Text color="secondary">
            Anyone with this file can transfer the names that are unlocked. Delete it when you are
            done.
          </Text>
          <Button
            variant="primary"
            icon={Download}
            label="Download CSV"
            requiresNetwork
            disabled={processedCount < totalCount}
            loading={downloadCsv.isPending}
            onPress={() => downloadCsv.mutate()}
          />
        </>
      )}
    </QueryBoundary>
  );
}
