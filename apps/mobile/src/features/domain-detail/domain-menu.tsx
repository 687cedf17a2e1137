import { toDisplayName } from '@domain-manager/core/names/display-name';
import Copy from 'lucide-react-native/icons/copy';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactNode } from 'react';
import { usePlatform } from '@/platform/platform-context';
import { Menu } from '@/ui/menu';

export function DomainMenu({ name }: { name: string }): ReactNode {
  const { clipboard, browser, toasts } = usePlatform();
  async function copyName(): Promise<void> {
    await clipboard.copyText(toDisplayName(name));
    toasts.showSuccess('Name copied');
  }
  return (
    <Menu
      label="More actions"
      items={[
        { label: 'Copy name', icon: Copy, onPress: copyName },
        {
          label: 'Visit website',
          icon: ExternalLink,
          onPress: () => browser.openUrl(`http://${name}`),
        },
      ]}
    />
  );
}
