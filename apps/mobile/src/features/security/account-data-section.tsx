import Download from 'lucide-react-native/icons/download';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useState, type ReactNode } from 'react';
import { api } from '@/api/client';
import { usePlatform } from '@/platform/platform-context';
import { useApiMutation } from '@/query/use-api-mutation';
import { Card } from '@/ui/card';
import { ListRow } from '@/ui/list-row';
import { Section } from '@/ui/section';
import { DeleteAccountSheet } from './delete-account-sheet';

const EXPORT_TIMEOUT_MS = 300_000;

export function AccountDataSection(): ReactNode {
  const { files } = usePlatform();
  const [isDeleting, setIsDeleting] = useState(false);
  const exportData = useApiMutation({
    async mutationFn() {
      const bytes = await api.get('/v1/account/export', {
        parseAs: 'arrayBuffer',
        timeoutMs: EXPORT_TIMEOUT_MS,
      });
      await files.saveFile({
        name: 'domain-manager-data.json',
        mimeType: 'application/json',
        content: new Uint8Array(bytes),
      });
    },
  });
  return (
    <Section title="Your data">
      <Card divided>
        <ListRow
          icon={Download}
          title="Export all my data"
          subtitle={
            exportData.isPending
              ? 'Preparing your file…'
              : 'Names, DNS, orders and messages in one file'
          }
          requiresNetwork
          disabled={exportData.isPending}
          onPress={() => exportData.mutate()}
        />
        <ListRow
          icon={UserRoundX}
          title="Delete my account"
          subtitle="Once it holds no names or money"
          requiresNetwork
          onPress={() => setIsDeleting(true)}
        />
      </Card>
      {isDeleting && <DeleteAccountSheet onClose={() => setIsDeleting(false)} />}
    </Section>
  );
}
