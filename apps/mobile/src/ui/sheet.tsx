import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { OfflineBanner } from '@/query/offline-banner';
import { ConfirmDialog, DiscardDialog } from './confirm-dialog';
import { SCROLLER_TAB_INDEX } from './focus-management';
import { FormScrollView } from './form-scroll-view';
import { IconButton } from './icon-button';
import { Overlay } from './overlay';
import { Text } from './text';
import { createStyles } from './theme';
import { gutter } from './tokens';

export interface SheetProps {
  title: string;
  onClose: () => void;
  /** Defaults to true, so a sheet can be mounted conditionally, which also resets its state. */
  visible?: boolean;
  /** Asks for confirmation before closing. */
  hasUnsavedChanges?: boolean;
  /** Names a secret that the sheet shows only once, such as "token". Closing then asks for confirmation. */
  secretName?: string;
  /** Stays visible above the keyboard. */
  footer?: ReactNode;
  /** Set to false when `children` is a virtualised list: the body gets a fixed height and no padding. */
  scroll?: boolean;
  wide?: boolean;
  children: ReactNode;
}

/** A bottom sheet on a phone and a dialog on a desktop. */
export function Sheet({
  title,
  onClose,
  visible = true,
  hasUnsavedChanges,
  secretName,
  footer,
  scroll = true,
  wide,
  children,
}: SheetProps): ReactNode {
  const styles = useStyles();
  const [isConfirming, setIsConfirming] = useState(false);
  if (!visible) return null;
  const requestClose = (): void =>
    hasUnsavedChanges || secretName ? setIsConfirming(true) : onClose();
  const cancelClose = (): void => setIsConfirming(false);
  return (
    <Overlay label={title} onClose={requestClose} width={wide ? 680 : 460}>
      <OfflineBanner />
      <SheetHeader title={title} onClose={requestClose} />
      {scroll ? (
        <FormScrollView tabIndex={SCROLLER_TAB_INDEX} contentContainerStyle={styles.content}>
          {children}
        </FormScrollView>
      ) : (
        <View style={styles.fixedBody}>{children}</View>
      )}
      {footer ? <View style={styles.footer}>{footer}</View> : null}
      {isConfirming && !secretName && <DiscardDialog onDiscard={onClose} onClose={cancelClose} />}
      {isConfirming && secretName && (
        <ConfirmDialog
          destructive
          title={`Have you saved your ${secretName}?`}
          message="We can't show this again after you close it."
          confirmLabel="Close anyway"
          cancelLabel="Go back"
          requiresNetwork={false}
          onConfirm={onClose}
          onClose={cancelClose}
        />
      )}
    </Overlay>
  );
}

export function SheetHeader({ title, onClose }: Pick<SheetProps, 'title' | 'onClose'>): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <Text role="heading" aria-level={2} variant="heading" style={styles.title}>
        {title}
      </Text>
      <IconButton icon={X} label="Close" color="secondary" onPress={onClose} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  header: {
    minHeight: 56,
    paddingVertical: 6,
    paddingLeft: gutter,
    paddingRight: 8,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  title: { paddingVertical: 8 },
  content: { padding: gutter, paddingTop: 4, gap: 16 },
  fixedBody: { height: 520, flexShrink: 1 },
  footer: {
    paddingHorizontal: gutter,
    paddingVertical: 12,
    gap: 8,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
}));
