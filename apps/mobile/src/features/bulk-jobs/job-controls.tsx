import { formatCount } from '@domain-manager/core/text/format-count';
import Undo2 from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { Button } from '@/ui/button';
import { ConfirmDialog } from '@/ui/confirm-dialog';
import { FooterActions } from '@/ui/footer-actions';
import { Row } from '@/ui/layout';
import { navigateBack } from '@/ui/screen';
import { Text } from '@/ui/text';
import { useTheme } from '@/ui/theme';
import { useJobCommand, type Job } from './job-queries';

export function JobControls({ job }: { job: Job }): ReactNode {
  const { isDesktop } = useTheme();
  const [isConfirmingUndo, setIsConfirmingUndo] = useState(false);
  const cancelJob = useJobCommand(job.id, 'cancel');
  const revertJob = useJobCommand(job.id, 'revert');
  const isActive = job.finishedAt === null;
  const canUndo = job.succeededCount > 0 && job.undoJobId === null;
  return (
    <>
      <FooterActions>
        {isActive && canUndo && (
          <Text variant="caption" color="secondary" align="center">
            Cancel stops here. Undo also restores the {formatCount(job.succeededCount)} changed.
          </Text>
        )}
        <Row>
          {isActive && (
            <Button
              fill={!isDesktop}
              variant="danger"
              icon={X}
              label="Cancel"
              requiresNetwork
              disabled={job.isCancelRequested}
              loading={cancelJob.isPending}
              onPress={() => cancelJob.mutate()}
            />
          )}
          <Button
            fill={!isDesktop}
            icon={Undo2}
            label="Undo"
            requiresNetwork
            disabled={!canUndo}
            onPress={() => setIsConfirmingUndo(true)}
          />
          {!isActive && (
            <Button
              fill={!isDesktop}
              variant="primary"
              label="Done"
              onPress={() => navigateBack('/bulk-jobs')}
            />
          )}
        </Row>
      </FooterActions>
      <ConfirmDialog
        visible={isConfirmingUndo}
        title="Undo this update?"
        message="Each name goes back to its earlier value. Names that have changed again since are skipped."
        confirmLabel="Undo update"
        loading={revertJob.isPending}
        onConfirm={() => revertJob.mutate()}
        onClose={() => setIsConfirmingUndo(false)}
      />
    </>
  );
}
