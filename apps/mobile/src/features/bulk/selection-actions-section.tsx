import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import FileDown from 'lucide-react-native/icons/file-down';
import type { ReactNode } from 'react';
import { api } from '@/api/client';
import { useRenewSelection } from '@/features/renewals/use-renew-selection';
import { usePlatform } from '@/platform/platform-context';
import { useApiMutation } from '@/query/use-api-mutation';
import { Card } from '@/ui/card';
import { ListRow } from '@/ui/list-row';
import { Section } from '@/ui/section';
import type { BulkSelection } from './open-bulk-update';
import { SelectionDialog } from './selection-dialog';
import { useSelectionActions } from './use-selection-actions';

interface SelectionActionsSectionProps {
  selection: BulkSelection;
  domainCount: number;
  onUntracked: () => void;
}

/** The actions on a selection that are not bulk jobs. */
export function SelectionActionsSection({
  selection,
  domainCount,
  onUntracked,
}: SelectionActionsSectionProps): ReactNode {
  const renewSelection = useRenewSelection(selection);
  const { items, dialogProps } = useSelectionActions(selection, domainCount);
  const { files } = usePlatform();
  const exportZones = useApiMutation({
    async mutationFn() {
      const content = await api.post('/v1/exports/zones', {
        body: { selection },
        parseAs: 'text',
        timeoutMs: 120_000,
      });
      await files.saveFile({ name: 'zones.txt', mimeType: 'text/plain', content });
    },
  });
  return (
    <Section title="Renew, move and export">
      <Card divided>
        <ListRow
          icon={CalendarPlus}
          title="Renew now"
          trailing={renewSelection.isPending ? 'Adding to the cart…' : undefined}
          requiresNetwork
          disabled={renewSelection.isPending}
          onPress={() => renewSelection.mutate()}
        />
        {items.map(({ label, icon, onPress }) => (
          <ListRow key={label} icon={icon} title={label} requiresNetwork onPress={onPress} />
        ))}
        <ListRow
          icon={FileDown}
          title="Export zone files"
          requiresNetwork
          disabled={exportZones.isPending}
          onPress={() => exportZones.mutate()}
        />
      </Card>
      {dialogProps && <SelectionDialog {...dialogProps} onUntracked={onUntracked} />}
    </Section>
  );
}
