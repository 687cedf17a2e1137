import { toFilterQuery, type DomainFilter } from '@domain-manager/core/domains/domain-filter';
import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { api } from '@/api/client';
import { Button } from '@/ui/button';
import { IconButton } from '@/ui/icon-button';
import { useTheme } from '@/ui/theme';
import { useCsvExport } from './use-csv-export';

/** Exports every name that matches `filter`. */
export function ExportDomainsButton({ filter }: { filter: DomainFilter }): ReactNode {
  const { isDesktop } = useTheme();
  const { autoRenew, forSale, locked } = filter;
  const query = { ...toFilterQuery(filter), autoRenew, forSale, locked };
  const exportDomains = useCsvExport('domains.csv', (options) =>
    api.get('/v1/exports/domains.csv', { ...options, params: { query } }),
  );
  const props = {
    label: 'Export CSV',
    icon: Download,
    requiresNetwork: true,
    onPress: () => exportDomains.mutate(),
  };
  return isDesktop ? (
    <Button {...props} loading={exportDomains.isPending} />
  ) : (
    <IconButton {...props} disabled={exportDomains.isPending} />
  );
}
