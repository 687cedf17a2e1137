import KeyRound from 'lucide-react-native/icons/key-round';
import Send from 'lucide-react-native/icons/send';
import { useState, type ReactNode } from 'react';
import { deferComponent } from '@/features/navigation/defer-component';
import { openPush } from '@/features/transfers/pushes/open-push';
import { Menu } from '@/ui/menu';
import { useSelection } from './use-selection';

const AuthCodeExportSheet = deferComponent('AuthCodeExportSheet');

/** The less common actions for the selection. */
export function SelectionMenu({ matchCount }: { matchCount: number }): ReactNode {
  const { selection, selectedCount } = useSelection(matchCount);
  const [isExporting, setIsExporting] = useState(false);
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
            onPress: () => setIsExporting(true),
          },
          {
            label: 'Move to another account',
            icon: Send,
            requiresNetwork: true,
            onPress: () => openPush(selection, selectedCount),
          },
        ]}
      />
      {isExporting && (
        <AuthCodeExportSheet
          selection={selection}
          domainCount={selectedCount}
          onClose={() => setIsExporting(false)}
        />
      )}
    </>
  );
}
