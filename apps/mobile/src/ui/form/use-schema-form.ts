import {
  revalidateLogic,
  useForm,
  useStore,
  type FormValidateFn,
  type ReactFormExtendedApi,
} from '@tanstack/react-form';
import { useEffect, useRef, useState } from 'react';
import type { ZodType } from 'zod';
import { ApiError } from '@/api/api-error';
import { usePlatform } from '@/platform/platform-context';
import { getErrorMessage } from '@/query/get-error-message';

/** Error messages by field path, such as `nameservers[1]`. The empty path is the form itself. */
export type FieldMessages = Record<string, string>;

type FormApi<Values> = ReactFormExtendedApi<
  Values,
  undefined,
  undefined,
  undefined,
  undefined,
  undefined,
  undefined,
  undefined,
  FormValidateFn<Values>,
  undefined,
  undefined,
  unknown
>;

export interface SchemaForm<Values> {
  /** The TanStack form, for `reset`, `setFieldValue` and array operations. */
  api: FormApi<Values>;
  values: Values;
  isDirty: boolean;
  isSubmitting: boolean;
  submit: () => void;
  /** Counts the submissions that have ended, with or without errors. */
  submissionCount: number;
  /** Schema errors, or else the server's errors for the current values. */
  messages: FieldMessages;
}

interface SchemaFormOptions<Values, Output> {
  schema: ZodType<Output>;
  defaultValues: Values;
  /** Maps form values to the schema's input, where they differ. */
  toInput?: (values: Values) => unknown;
  /** Receives the parsed output. A rejection is shown on its fields, or else by `FormError`; after the form has closed, as a toast. */
  onSubmit: (output: Output, values: Values) => unknown;
}

function formatPath(path: readonly PropertyKey[]): string {
  return path
    .map((key) => (typeof key === 'number' ? `[${key}]` : `.${String(key)}`))
    .join('')
    .replace(/^\./, '');
}

function getSubmissionMessages(error: unknown): FieldMessages {
  if (error instanceof ApiError) {
    if (error.code === 'cancelled') return {};
    if (Object.keys(error.fieldErrors).length > 0) return error.fieldErrors;
  }
  return { '': getErrorMessage(error) };
}

/** A form that validates with `schema` on submit, and on every change after that. */
export function useSchemaForm<Values, Output>({
  schema,
  defaultValues,
  toInput,
  onSubmit,
}: SchemaFormOptions<Values, Output>): SchemaForm<Values> {
  const [failure, setFailure] = useState<{ values: Values; messages: FieldMessages }>();
  const [submissionCount, setSubmissionCount] = useState(0);
  const { toasts } = usePlatform();
  const isMountedRef = useRef(false);
  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);
  const getInput = (values: Values): unknown => (toInput ? toInput(values) : values);

  const validateValues: FormValidateFn<Values> = ({ value }) => {
    const issues = schema.safeParse(getInput(value)).error?.issues;
    // Reversed, so that the first issue of a path wins.
    return (
      issues &&
      Object.fromEntries(issues.map((issue) => [formatPath(issue.path), issue.message]).reverse())
    );
  };

  const api: FormApi<Values> = useForm({
    defaultValues,
    canSubmitWhenInvalid: true,
    validationLogic: revalidateLogic(),
    validators: { onDynamic: validateValues },
    async onSubmit({ value }) {
      setFailure(undefined);
      try {
        await onSubmit(schema.parse(getInput(value)), value);
      } catch (error) {
        const messages = getSubmissionMessages(error);
        const [message] = Object.values(messages);
        if (isMountedRef.current) setFailure({ values: value, messages });
        else if (message !== undefined) toasts.showError(message);
      }
    },
  });

  const values = useStore(api.store, (state) => state.values);
  const isDirty = useStore(api.store, (state) => !state.isDefaultValue);
  const isSubmitting = useStore(api.store, (state) => state.isSubmitting);
  const schemaMessages = useStore(
    api.store,
    (state) => state.errorMap.onDynamic as FieldMessages | undefined,
  );

  return {
    api,
    values,
    isDirty,
    isSubmitting,
    messages: schemaMessages ?? (failure?.values === values ? failure.messages : {}),
    submissionCount,
    submit: () => {
      if (api.state.isSubmitting) return;
      void api.handleSubmit().then(() => setSubmissionCount((count) => count + 1));
    },
  };
}
