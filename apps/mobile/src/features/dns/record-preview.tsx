import { formatRecordCount } from '@domain-manager/core/dns/describe-records';
import { getRecordKey, isMailRecord, type ZoneRecord } from '@domain-manager/core/dns/dns-record';
import { isEmptyChange, type ZonePlan } from '@domain-manager/core/dns/plan-zone-change';
import { useState, type ReactNode } from 'react';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Notice } from '@/ui/notice';
import { Section } from '@/ui/section';
import { RecordRow } from './record-row';

const PAGE_SIZE = 50;

interface RecordPreviewProps {
  /** Completed by the record count: "Adds 2 records". */
  verb: string;
  records: readonly ZoneRecord[];
}

export function RecordPreview({ verb, records }: RecordPreviewProps): ReactNode {
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  if (records.length === 0) return null;
  return (
    <Section title={`${verb} ${formatRecordCount(records.length)}`}>
      <Card divided>
        {records.slice(0, visibleCount).map((record) => (
          <RecordRow key={getRecordKey(record)} record={record} />
        ))}
      </Card>
      {records.length > visibleCount && (
        <Button label="Show more" onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)} />
      )}
    </Section>
  );
}

export function ZonePlanPreview({ plan }: { plan: ZonePlan }): ReactNode {
  if (!plan.ok) return <Notice tone="danger" message={plan.message} />;
  if (isEmptyChange(plan)) {
    return <Notice tone="success" message="These records are already in place." />;
  }
  return (
    <>
      {plan.removed.some(isMailRecord) && (
        <Notice tone="warning" message="Mail will stop arriving at your current mail provider." />
      )}
      <RecordPreview verb="Removes" records={plan.removed} />
      <RecordPreview verb="Adds" records={plan.added} />
    </>
  );
}
