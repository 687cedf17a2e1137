import { formatMoney } from '@domain-manager/core/money/format-money';
import { toDisplayName } from '@domain-manager/core/names/display-name';
import { formatCount } from '@domain-manager/core/text/format-count';
import type { TransferList } from '@domain-manager/core/transfers/parse-transfer-list';
import type { TransferPair } from '@domain-manager/core/transfers/transfer-schemas';
import CircleX from 'lucide-react-native/icons/circle-x';
import type { ReactNode } from 'react';
import type { ApiResponse } from '@/api/api-response';
import { StepLabel } from '@/features/bulk/step-label';
import { Badge } from '@/ui/badge';
import { Button } from '@/ui/button';
import { DomainName } from '@/ui/domain-name';
import { FooterActions } from '@/ui/footer-actions';
import { Icon } from '@/ui/icon';
import { KeyValueRow } from '@/ui/key-value-row';
import { Column } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Screen } from '@/ui/screen';
import { StatTiles } from '@/ui/stat-tiles';
import { Text } from '@/ui/text';
import { TrailingColumn } from '@/ui/trailing-column';
import { VirtualList } from '@/ui/virtual-list';
import { useCreateTransfers } from '../transfer-queries';

export interface TransferPreview extends Pick<TransferList, 'rejectedRows'> {
  rows: TransferPair[];
  /** In the order of `rows`. */
  quotes: ApiResponse<'post', '/v1/transfers/quotes'>;
}

type ReadyEntry = TransferPair & { totalMinor: number; premium: boolean };
type ExcludedEntry = { title: string; reason: string };

function splitEntries({ rows, rejectedRows, quotes }: TransferPreview): {
  readyEntries: ReadyEntry[];
  excludedEntries: ExcludedEntry[];
} {
  const readyEntries: ReadyEntry[] = [];
  const excludedEntries = rejectedRows.map(({ line, reason }) => ({
    title: `Line ${line}`,
    reason,
  }));
  for (const [index, { name, authCode }] of rows.entries()) {
    const { totalMinor = null, premium = false, unavailableReason } = quotes.items[index] ?? {};
    if (totalMinor !== null) readyEntries.push({ name, authCode, totalMinor, premium });
    else excludedEntries.push({ title: toDisplayName(name), reason: unavailableReason ?? '' });
  }
  return { readyEntries, excludedEntries };
}

function EntryRow({
  entry,
  currency,
}: {
  entry: ReadyEntry | ExcludedEntry;
  currency: string;
}): ReactNode {
  if ('reason' in entry) {
    return (
      <ListRow
        bordered
        leading={<Icon icon={CircleX} color="danger" />}
        title={entry.title}
        subtitle={entry.reason}
      />
    );
  }
  return (
    <ListRow
      bordered
      title={<DomainName showPunycode name={entry.name} />}
      subtitle={
        <Text variant="mono" color="secondary">
          {entry.authCode}
        </Text>
      }
      trailing={
        <TrailingColumn>
          <Text weight="semibold">{formatMoney(entry.totalMinor, currency)}</Text>
          {entry.premium && <Badge tone="warning" label="Premium" />}
        </TrailingColumn>
      }
    />
  );
}

interface ReviewStepProps {
  preview: TransferPreview;
  onBack: () => void;
  onCreated: () => void;
}

export function ReviewStep({ preview, onBack, onCreated }: ReviewStepProps): ReactNode {
  const createTransfers = useCreateTransfers();
  const { readyEntries, excludedEntries } = splitEntries(preview);
  const { currency } = preview.quotes;
  const totalMinor = readyEntries.reduce((sum, entry) => sum + entry.totalMinor, 0);

  return (
    <Screen
      title="Review transfer"
      onBack={onBack}
      scroll={false}
      actions={<StepLabel stepNumber={2} />}
      toolbar={
        <Column padding={16}>
          <StatTiles
            tiles={[
              { label: 'ready', value: formatCount(readyEntries.length), color: 'accent' },
              {
                label: 'left out',
                value: formatCount(excludedEntries.length),
                color: excludedEntries.length > 0 ? 'danger' : undefined,
              },
            ]}
          />
        </Column>
      }
      footer={
        <>
          <KeyValueRow emphasized label="Total" value={formatMoney(totalMinor, currency)} />
          <FooterActions>
            <Text variant="caption" color="secondary" align="center">
              Includes another year. A rejected transfer is refunded.
            </Text>
            <Button
              variant="primary"
              label={`Continue with ${formatCount(readyEntries.length, 'name')}`}
              requiresNetwork
              disabled={readyEntries.length === 0}
              loading={createTransfers.isPending}
              onPress={() =>
                createTransfers.mutate(
                  readyEntries.map(({ name, authCode }) => ({ name, authCode })),
                  { onSuccess: onCreated },
                )
              }
            />
          </FooterActions>
        </>
      }
    >
      <VirtualList
        data={[...excludedEntries, ...readyEntries]}
        renderItem={({ item }) => <EntryRow entry={item} currency={currency} />}
      />
    </Screen>
  );
}
