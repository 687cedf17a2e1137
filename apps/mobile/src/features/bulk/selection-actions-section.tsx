import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import type { ReactNode } from 'react';
import { useRenewSelection } from '@/features/renewals/use-renew-selection';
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

/** Offers the actions of the Domains list's selection bar for a pasted list or a filter too. */
export function SelectionActionsSection({
  selection,
  domainCount,
  onUntracked,
}: SelectionActionsSectionProps): ReactNode {
  const renewSelection = useRenewSelection(selection);
  const { items, dialogProps } = useSelectionActions(selection, domainCount);
  return (
    <Section title="Renew and move">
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
      </Card>
      {dialogProps && <SelectionDialog {...dialogProps} onUntracked={onUntracked} />}
    </Section>
  );
}
