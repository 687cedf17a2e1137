import { useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { api } from '@/api/client';
import { QueryBoundary } from '@/query/query-boundary';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { ListRow } from '@/ui/list-row';
import { Section } from '@/ui/section';
import { Skeleton } from '@/ui/skeleton';
import { Text } from '@/ui/text';
import { DsRecordSheet, type DsRecord } from './ds-record-sheet';

export function DsRecordsSection({ domain: { name } }: { domain: { name: string } }): ReactNode {
  const [sheet, setSheet] = useState<{ record?: DsRecord }>();
  const query = useQuery({
    queryKey: ['domains', 'ds-records', name],
    queryFn: ({ signal }) =>
      api.get('/v1/domains/{name}/ds-records', { params: { path: { name } }, signal }),
    meta: { persist: true },
  });
  if (query.data?.unavailableReason && query.data.records.length === 0) return null;
  return (
    <Section
      title="DNSSEC"
      action={
        query.data?.unavailableReason === null && (
          <Button
            variant="link"
            label="Add DS record"
            requiresNetwork
            onPress={() => setSheet({})}
          />
        )
      }
    >
      <QueryBoundary
        query={query}
        skeleton={<Skeleton rowCount={1} />}
        offlineState="DS records load when you are connected again."
      >
        {({ records }) => (
          <>
            <Text variant="base" color="secondary">
              {records.length > 0
                ? 'On. Delete the DS records before you move to another DNS provider.'
                : 'Off. If your DNS provider gives you a DS record, add it here to protect the name against forged answers.'}
            </Text>
            {records.length > 0 && (
              <Card divided>
                {records.map((record) => (
                  <ListRow
                    key={record.digest}
                    title={`Key tag ${record.keyTag}, algorithm ${record.algorithm}`}
                    subtitle={
                      <Text variant="mono" color="secondary" numberOfLines={1}>
                        {record.digest}
                      </Text>
                    }
                    onPress={() => setSheet({ record })}
                  />
                ))}
              </Card>
            )}
            {sheet && (
              <DsRecordSheet
                name={name}
                records={records}
                record={sheet.record}
                onClose={() => setSheet(undefined)}
              />
            )}
          </>
        )}
      </QueryBoundary>
    </Section>
  );
}
