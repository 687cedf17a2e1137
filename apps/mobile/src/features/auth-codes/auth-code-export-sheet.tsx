import { BULK_LIMIT_MESSAGE, MAX_BULK_DOMAIN_COUNT } from '@domain-manager/core/bulk/bulk-limit';
import { formatCount } from '@domain-manager/core/text/format-count';
import { useState, type ReactNode } from 'react';
import { proofApi } from '@/api/client';
import type { BulkSelection } from '@/features/bulk/open-bulk-update';
import { useApiMutation } from '@/query/use-api-mutation';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';
import { RadioList } from '@/ui/radio-list';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { ExportProgress } from './export-progress';
import { requestAuthCodeProof, type AuthCodeOperation } from './request-auth-code-proof';

const OPERATION_OPTIONS = [
  { value: 'reveal', label: 'Export the current codes' },
  {
    value: 'regenerate',
    label: 'Create and export new codes',
    description: 'The current codes stop working.',
  },
] as const;

interface AuthCodeExportSheetProps {
  selection: BulkSelection;
  domainCount: number;
  onClose: () => void;
}

export function AuthCodeExportSheet({
  selection,
  domainCount,
  onClose,
}: AuthCodeExportSheetProps): ReactNode {
  const [operation, setOperation] = useState<AuthCodeOperation>('reveal');
  const startExport = useApiMutation({
    mutationFn: () =>
      requestAuthCodeProof((proof) =>
        proofApi.post('/v1/auth-code-exports', { body: { ...proof, selection, operation } }),
      ),
  });
  const isOverLimit = domainCount > MAX_BULK_DOMAIN_COUNT;
  return (
    <Sheet title={`Auth codes for ${formatCount(domainCount, 'name')}`} onClose={onClose}>
      {startExport.data ? (
        <ExportProgress {...startExport.data} />
      ) : (
        <>
          <Text color="secondary">
            Get a CSV file to give to your new registrar. Locks stay as they are.
          </Text>
          <RadioList
            label="Codes"
            hideLabel
            options={OPERATION_OPTIONS}
            value={operation}
            onChange={setOperation}
          />
          {isOverLimit && <Notice tone="warning" message={BULK_LIMIT_MESSAGE} />}
          <Button
            variant="primary"
            label="Continue"
            requiresNetwork
            disabled={isOverLimit}
            onPress={() => startExport.mutate()}
          />
        </>
      )}
    </Sheet>
  );
}
