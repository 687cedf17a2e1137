import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { OfflineBanner } from '@/query/offline-banner';
import { Button } from './button';
import { AdaptiveRow, Column } from './layout';
import { Overlay } from './overlay';
import { Text } from './text';
import { useTheme } from './theme';

interface ConfirmDialogProps {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** Does not close the dialog: close it when the action has succeeded. */
  onConfirm: () => void;
  onClose: () => void;
  visible?: boolean;
  destructive?: boolean;
  loading?: boolean;
  /** Disables the confirm button. */
  disabled?: boolean;
  /** Defaults to true. */
  requiresNetwork?: boolean;
  children?: ReactNode;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  onClose,
  visible = true,
  destructive,
  loading,
  disabled,
  requiresNetwork = true,
  children,
}: ConfirmDialogProps): ReactNode {
  const { isDesktop } = useTheme();
  if (!visible) return null;
  return (
    <Overlay label={title} onClose={onClose} width={400}>
      {requiresNetwork && <OfflineBanner />}
      <ScrollView keyboardShouldPersistTaps="handled">
        <Column gap={8} padding={16}>
          <Text role="heading" aria-level={2} variant="heading">
            {title}
          </Text>
          {message !== undefined && <Text color="secondary">{message}</Text>}
          {children}
        </Column>
      </ScrollView>
      <AdaptiveRow justify="flex-end" padding={16} style={{ paddingTop: 4 }}>
        <Button label={cancelLabel} fill={!isDesktop} onPress={onClose} />
        <Button
          label={confirmLabel}
          variant={destructive ? 'danger' : 'primary'}
          fill={!isDesktop}
          loading={loading}
          disabled={disabled}
          requiresNetwork={requiresNetwork}
          onPress={onConfirm}
        />
      </AdaptiveRow>
    </Overlay>
  );
}

export function DiscardDialog({
  onDiscard,
  onClose,
}: {
  onDiscard: () => void;
  onClose: () => void;
}): ReactNode {
  return (
    <ConfirmDialog
      destructive
      title="Discard your changes?"
      message="What you entered has not been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      requiresNetwork={false}
      onClose={onClose}
      onConfirm={() => {
        onClose();
        onDiscard();
      }}
    />
  );
}
