import { toDisplayName } from '@domain-manager/core/names/display-name';
import Copy from 'lucide-react-native/icons/copy';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactNode } from 'react';
import { usePlatform } from '@/platform/platform-context';
import { useCopyText } from '@/query/use-copy-text';
import { Menu } from '@/ui/menu';

export function DomainMenu({ name }: { name: string }): ReactNode {
  const { browser } = usePlatform();
  const copyName = useCopyText('Name copied');
  return (
    <Menu
      label="More actions"
      items={[
        { label: 'Copy name', icon: Copy, onPress: () => copyName(toDisplayName(name)) },
        {
          label: 'Visit website',
          icon: ExternalLink,
          onPress: () => browser.openUrl(`http://${name}`),
        },
      ]}
    />
  );
}
