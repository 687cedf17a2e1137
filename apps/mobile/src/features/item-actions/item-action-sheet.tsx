import { MAX_BATCH_ITEM_COUNT } from '@domain-manager/core/bulk/batch-limit';
import { formatCount } from '@domain-manager/core/text/format-count';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { z } from 'zod';
import { NameIssues } from '@/features/external-domains/name-issues';
import { MessageField } from '@/features/inquiries/message-field';
import { usePlatform } from '@/platform/platform-context';
import { Button } from '@/ui/button';
import { useSchemaForm } from '@/ui/form/use-schema-form';
import { Notice } from '@/ui/notice';
import { ProgressBar } from '@/ui/progress-bar';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import type { ItemAction, ItemType } from './item-action';
import type { RunResult } from './run-for-each';
import { runInBatches } from './run-in-batches';

const NO_MESSAGE_SCHEMA = z.object({ message: z.string() });

interface ItemActionSheetProps<Item> {
  type: ItemType<Item>;
  action: ItemAction<Item>;
  items: Item[];
  /** Receives the items that failed or were not started. */
  onFinish: (remainingItems: Item[]) => void;
  onClose: () => void;
}

/** Asks for confirmation, shows the progress, and offers a retry if any item remains. */
export function ItemActionSheet<Item extends { id: string }>({
  type,
  action,
  items: selectedItems,
  onFinish,
  onClose,
}: ItemActionSheetProps<Item>): ReactNode {
  const { toasts } = usePlatform();
  const queryClient = useQueryClient();
  const abortController = useRef<AbortController>(undefined);
  const [processedCount, setProcessedCount] = useState(0);
  const [items, setItems] = useState(selectedItems);
  const [result, setResult] = useState<RunResult<Item> & { remainingItems: Item[] }>();
  const itemCount = formatCount(items.length, type.singular, type.plural);
  useEffect(() => () => abortController.current?.abort(), []);

  const form = useSchemaForm({
    schema: action.message?.schema ?? NO_MESSAGE_SCHEMA,
    defaultValues: { message: '' },
    async onSubmit({ message }) {
      abortController.current = new AbortController();
      const runResult = await runInBatches(items, (batch) => action.runBatch(batch, message), {
        signal: abortController.current.signal,
        onProgress: setProcessedCount,
      });
      for (const queryKey of type.invalidates) void queryClient.invalidateQueries({ queryKey });
      const succeededItems = new Set(runResult.succeededItems);
      const failedItemsById = new Map(runResult.failures.map(({ item }) => [item.id, item]));
      const remainingItems = items
        .filter((item) => !succeededItems.has(item))
        .map((item) => failedItemsById.get(item.id) ?? item);
      onFinish(remainingItems);
      if (remainingItems.length > 0) return setResult({ ...runResult, remainingItems });
      toasts.showSuccess(`${itemCount} updated`);
      onClose();
    },
  });

  const showsProgress = form.isSubmitting && items.length > MAX_BATCH_ITEM_COUNT;

  const retryableItems = result?.remainingItems.filter(action.appliesTo) ?? [];

  /** Returns to the confirmation, which keeps the message and shows each item's current values. */
  function reviewRetry(): void {
    setItems(retryableItems);
    setProcessedCount(0);
    setResult(undefined);
  }

  function renderFooter(): ReactNode {
    if (result) {
      return (
        <>
          {retryableItems.length > 0 && (
            <Button variant="primary" label="Try again" onPress={reviewRetry} />
          )}
          <Button label="Back to the list" onPress={onClose} />
        </>
      );
    }
    if (showsProgress)
      return <Button label="Stop" onPress={() => abortController.current?.abort()} />;
    return (
      <Button
        variant={action.destructive ? 'danger' : 'primary'}
        label={`Confirm for ${itemCount}`}
        requiresNetwork
        loading={form.isSubmitting}
        onPress={form.submit}
      />
    );
  }

  function renderContent(): ReactNode {
    if (result) {
      return (
        <>
          <Notice
            tone="warning"
            title={`${formatCount(result.succeededItems.length)} of ${itemCount} updated`}
            message={
              result.succeededItems.length === 0
                ? 'Your selection is kept.'
                : 'The others stay selected.'
            }
          />
          <NameIssues
            issues={result.failures.map(({ item, message }) => ({
              ...type.describeItem(item),
              message,
            }))}
          />
        </>
      );
    }
    if (showsProgress) {
      return (
        <>
          <Text>{`${formatCount(processedCount)} of ${itemCount}. Keep the app open.`}</Text>
          <ProgressBar label="Progress" value={processedCount} max={items.length} />
        </>
      );
    }
    return (
      <>
        <Text>{action.description}</Text>
        {action.message && <MessageField form={form} name="message" label={action.message.label} />}
        <NameIssues issues={items.map(type.describeItem)} />
      </>
    );
  }

  return (
    <Sheet
      title={action.label}
      hasUnsavedChanges={form.isDirty && !result?.succeededItems.length}
      footer={renderFooter()}
      onClose={onClose}
    >
      {renderContent()}
    </Sheet>
  );
}
