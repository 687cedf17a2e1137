import { useField, type DeepKeys, type DeepValue } from '@tanstack/react-form';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode, type Ref } from 'react';
import type { TextInput } from 'react-native';
import { Button, type ButtonProps } from '../button';
import { Checkbox, type CheckboxProps } from '../checkbox';
import { Field } from '../field';
import { MoneyField, type MoneyFieldProps } from '../money-field';
import { Notice } from '../notice';
import { RadioList, type RadioListProps } from '../radio-list';
import { Select, type SelectProps } from '../select';
import { Switch } from '../switch';
import { TextField, type TextFieldProps } from '../text-field';
import type { ToggleProps } from '../toggle';
import type { SchemaForm } from './use-schema-form';

type BoundProps<Values, Props> = Omit<Props, 'value' | 'onChange' | 'error'> & {
  form: SchemaForm<Values>;
  name: DeepKeys<Values>;
};

interface FieldBinding<Value> {
  value: Value;
  onChange: (value: Value) => void;
  error: string | undefined;
}

function isPathInField(path: string, name: string): boolean {
  return path === name || path.startsWith(`${name}[`) || path.startsWith(`${name}.`);
}

/** Registers a field, for a control that the components below do not cover. */
export function useFieldBinding<Values, Value>(
  form: SchemaForm<Values>,
  name: DeepKeys<Values>,
): FieldBinding<Value> {
  const field = useField({ form: form.api, name });
  return {
    value: field.state.value as Value,
    onChange: (value) => field.handleChange(value as DeepValue<Values, DeepKeys<Values>>),
    error: Object.entries(form.messages).findLast(([path]) => isPathInField(path, name))?.[1],
  };
}

/** Returns the ref of an input, which takes focus if a submission leaves it the first invalid field. */
function useInvalidFieldFocus<Values>(form: SchemaForm<Values>, name: string): Ref<TextInput> {
  const inputRef = useRef<TextInput>(null);
  const { submissionCount } = form;
  const [initialSubmissionCount] = useState(submissionCount);
  const focusIfFirstInvalid = useEffectEvent(() => {
    const firstInvalidName = Object.keys(form.api.state.fieldMeta).find((fieldName) =>
      Object.keys(form.messages).some((path) => isPathInField(path, fieldName)),
    );
    if (firstInvalidName === name) inputRef.current?.focus();
  });
  useEffect(() => {
    if (submissionCount > initialSubmissionCount) focusIfFirstInvalid();
  }, [submissionCount, initialSubmissionCount]);
  return inputRef;
}

/** Enter submits the form, unless the field is `multiline`. */
export function FormTextField<Values>({
  form,
  name,
  ...props
}: BoundProps<Values, TextFieldProps>): ReactNode {
  const { value, onChange, error } = useFieldBinding<Values, string | null | undefined>(form, name);
  return (
    <TextField
      ref={useInvalidFieldFocus(form, name)}
      onSubmitEditing={props.multiline ? undefined : form.submit}
      {...props}
      value={value ?? ''}
      onChangeText={onChange}
      error={error}
    />
  );
}

export function FormMoneyField<Values>({
  form,
  name,
  ...props
}: BoundProps<Values, MoneyFieldProps>): ReactNode {
  return (
    <MoneyField
      ref={useInvalidFieldFocus(form, name)}
      onSubmitEditing={form.submit}
      {...props}
      {...useFieldBinding<Values, number | null>(form, name)}
    />
  );
}

export function FormSelect<Values, Value>({
  form,
  name,
  ...props
}: BoundProps<Values, SelectProps<Value>>): ReactNode {
  return <Select {...props} {...useFieldBinding<Values, Value>(form, name)} />;
}

export function FormRadioList<Values, Value>({
  form,
  name,
  ...props
}: BoundProps<Values, RadioListProps<Value>>): ReactNode {
  return <RadioList {...props} {...useFieldBinding<Values, Value>(form, name)} />;
}

export function FormSwitch<Values>({
  form,
  name,
  ...props
}: BoundProps<Values, ToggleProps>): ReactNode {
  const { error, ...binding } = useFieldBinding<Values, boolean>(form, name);
  return (
    <Field hideLabel label={props.label} error={error}>
      <Switch {...props} {...binding} />
    </Field>
  );
}

export function FormCheckbox<Values>({
  form,
  name,
  ...props
}: BoundProps<Values, CheckboxProps>): ReactNode {
  const { error, ...binding } = useFieldBinding<Values, boolean>(form, name);
  return (
    <Field hideLabel label={props.label} error={error}>
      <Checkbox {...props} {...binding} />
    </Field>
  );
}

/** Shows an error that belongs to no rendered field, such as a refused request. */
export function FormError<Values>({ form }: { form: SchemaForm<Values> }): ReactNode {
  const fieldNames = Object.keys(form.api.state.fieldMeta);
  const message = Object.entries(form.messages).findLast(
    ([path]) => !fieldNames.some((name) => isPathInField(path, name)),
  )?.[1];
  return message === undefined ? null : <Notice tone="danger" message={message} />;
}

export function SubmitButton<Values>({
  form,
  ...props
}: Omit<ButtonProps, 'onPress'> & { form: SchemaForm<Values> }): ReactNode {
  return (
    <Button
      variant="primary"
      requiresNetwork
      loading={form.isSubmitting}
      {...props}
      onPress={form.submit}
    />
  );
}
