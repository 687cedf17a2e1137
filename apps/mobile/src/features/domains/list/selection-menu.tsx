import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import EyeOff from 'lucide-react-native/icons/eye-off';
import KeyRound from 'lucide-react-native/icons/key-round';
import Send from 'lucide-react-native/icons/send';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState, type ReactNode } from 'react';
import { deferComponent } from '@/features/navigation/defer-component';
import { openPush } from '@/features/transfers/pushes/open-push';
import { Menu } from '@/ui/menu';
import { useReplicaSummary } from '../replica/use-replica-summary';
import { useListActions } from './list-store';
import { useSelection } from './use-selection';

const AuthCodeExportSheet = deferComponent('AuthCodeExportSheet');
const TransferCostSheet = deferComponent('TransferCostSheet');
const UntrackDialog = deferComponent('UntrackDialog');
const VerifyOwnershipSheet = deferComponent('VerifyOwnershipSheet');

const OTHER_REGISTRAR_ACTIONS = [
  { dialog: 'transfer', label: 'Transfer in', icon: ArrowDownToLine },
  { dialog: 'verify', label: 'Verify ownership', icon: ShieldCheck },
  { dialog: 'untrack', label: 'Stop tracking', icon: EyeOff, destructive: true },
] as const;

/** The less common actions for the selection. */
export function SelectionMenu({ matchCount }: { matchCount: number }): ReactNode {
  const { selection, selectedCount } = useSelection(matchCount);
  const { clearSelection } = useListActions();
  const hasOtherRegistrars = useReplicaSummary()?.hasOtherRegistrars;
  const [openDialog, setOpenDialog] = useState<'export' | 'transfer' | 'verify' | 'untrack'>();
  const dialogProps = { selection, onClose: () => setOpenDialog(undefined) };
  if (selectedCount === 0) return null;
  return (
    <>
      <Menu
        label="More actions for the selection"
        items={[
          {
            label: 'Auth codes',
            icon: KeyRound,
            requiresNetwork: true,
            onPress: () => setOpenDialog('export'),
          },
          {
            label: 'Move to another account',
            icon: Send,
            requiresNetwork: true,
            onPress: () => openPush(selection, selectedCount),
          },
          ...(hasOtherRegistrars ? OTHER_REGISTRAR_ACTIONS : []).map(({ dialog, ...item }) => ({
            ...item,
            requiresNetwork: true,
            onPress: () => setOpenDialog(dialog),
          })),
        ]}
      />
      {openDialog === 'export' && (
        <AuthCodeExportSheet {...dialogProps} domainCount={selectedCount} />
      )}
      {openDialog === 'transfer' && <TransferCostSheet {...dialogProps} />}
      {openDialog === 'verify' && <VerifyOwnershipSheet {...dialogProps} />}
      {openDialog === 'untrack' && <UntrackDialog {...dialogProps} onUntracked={clearSelection} />}
    </>
  );
}
