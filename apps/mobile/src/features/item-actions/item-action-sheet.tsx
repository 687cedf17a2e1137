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
import { runForEach, type RunResult } from './run-for-each';

const NO_MESSAGE_SCHEMA = z.object({ message: z.string() });

interface ItemActionSheetProps<Item> {
  type: ItemType<Item>;
  action: ItemAction<Item>;
  items: Item[];
  /** Receives the items that failed or were not started. */
  onFinish: (remainingItems: Item[]) => void;
  onClose: () => void;
}

/** Asks for confirmation, shows the progress, and stays open if any item remains. */
export function ItemActionSheet<Item>({
  type,
  action,
  items,
  onFinish,
  onClose,
}: ItemActionSheetProps<Item>): ReactNode {
  const { toasts } = usePlatform();
  const queryClient = useQueryClient();
  const abortController = useRef<AbortController>(undefined);
  const [processedCount, setProcessedCount] = useState(0);
  const [result, setResult] = useState<RunResult<Item>>();
  const itemCount = formatCount(items.length, type.singular, type.plural);
  useEffect(() => () => abortController.current?.abort(), []);

  const form = useSchemaForm({
    schema: action.message?.schema ?? NO_MESSAGE_SCHEMA,
    defaultValues: { message: '' },
    async onSubmit({ message }) {
      abortController.current = new AbortController();
      const runResult = await runForEach(items, (item) => action.run(item, message), {
        signal: abortController.current.signal,
        onProgress: setProcessedCount,
      });
      for (const queryKey of type.invalidates) void queryClient.invalidateQueries({ queryKey });
      const succeededItems = new Set(runResult.succeededItems);
      onFinish(items.filter((item) => !succeededItems.has(item)));
      if (succeededItems.size < items.length) return setResult(runResult);
      toasts.showSuccess(`${itemCount} updated`);
      onClose();
    },
  });

  function renderFooter(): ReactNode {
    if (result) return <Button label="Back to the list" onPress={onClose} />;
    if (form.isSubmitting)
      return <Button label="Stop" onPress={() => abortController.current?.abort()} />;
    return (
      <Button
        variant={action.destructive ? 'danger' : 'primary'}
        label={`Confirm for ${itemCount}`}
        requiresNetwork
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
            message="The others stay selected, so you can try them again."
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
    if (form.isSubmitting) {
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
      hasUnsavedChanges={form.isDirty && !result}
      footer={renderFooter()}
      onClose={onClose}
    >
      {renderContent()}
    </Sheet>
  );
}
