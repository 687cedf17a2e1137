import type { ReactNode } from 'react';
import { AuthCodeExportSheet } from '@/features/auth-codes/auth-code-export-sheet';
import { TransferCostSheet } from '@/features/external-domains/transfer-cost-sheet';
import { UntrackDialog } from '@/features/external-domains/untrack-dialog';
import { VerifyOwnershipSheet } from '@/features/external-domains/verify-ownership-sheet';
import type { BulkSelection } from './open-bulk-update';

export interface SelectionDialogProps {
  kind: 'export' | 'transfer' | 'verify' | 'untrack';
  selection: BulkSelection;
  domainCount: number;
  onClose: () => void;
}

export function SelectionDialog({
  kind,
  domainCount,
  onUntracked,
  ...props
}: SelectionDialogProps & { onUntracked: () => void }): ReactNode {
  switch (kind) {
    case 'export':
      return <AuthCodeExportSheet {...props} domainCount={domainCount} />;
    case 'transfer':
      return <TransferCostSheet {...props} />;
    case 'verify':
      return <VerifyOwnershipSheet {...props} />;
    case 'untrack':
      return <UntrackDialog {...props} onUntracked={onUntracked} />;
  }
}
