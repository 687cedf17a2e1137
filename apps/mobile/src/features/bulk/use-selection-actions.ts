import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import EyeOff from 'lucide-react-native/icons/eye-off';
import KeyRound from 'lucide-react-native/icons/key-round';
import Send from 'lucide-react-native/icons/send';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { useReplicaSummary } from '@/features/domains/replica/use-replica-summary';
import { openPush } from '@/features/transfers/pushes/open-push';
import type { MenuItem } from '@/ui/menu';
import type { BulkSelection } from './open-bulk-update';
import type { SelectionDialogProps } from './selection-dialog';

const OTHER_REGISTRAR_ACTIONS = [
  { dialog: 'transfer', label: 'Transfer in', icon: ArrowDownToLine },
  { dialog: 'verify', label: 'Verify ownership', icon: ShieldCheck },
  { dialog: 'untrack', label: 'Stop tracking', icon: EyeOff, destructive: true },
] as const;

/** The actions on many domains that are not bulk jobs. The caller renders `SelectionDialog`. */
export function useSelectionActions(
  selection: BulkSelection,
  domainCount: number,
): { items: MenuItem[]; dialogProps: SelectionDialogProps | undefined } {
  const hasOtherRegistrars = useReplicaSummary()?.hasOtherRegistrars;
  const [openDialog, setOpenDialog] = useState<SelectionDialogProps['kind']>();
  const items = [
    { label: 'Auth codes', icon: KeyRound, onPress: () => setOpenDialog('export') },
    {
      label: 'Move to another account',
      icon: Send,
      onPress: () => openPush(selection, domainCount),
    },
    ...(hasOtherRegistrars ? OTHER_REGISTRAR_ACTIONS : []).map(({ dialog, ...item }) => ({
      ...item,
      onPress: () => setOpenDialog(dialog),
    })),
  ];
  return {
    items: items.map((item) => ({ ...item, requiresNetwork: true })),
    dialogProps: openDialog && {
      kind: openDialog,
      selection,
      domainCount,
      onClose: () => setOpenDialog(undefined),
    },
  };
}
