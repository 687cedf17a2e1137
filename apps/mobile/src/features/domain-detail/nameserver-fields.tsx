import {
  MAX_NAMESERVER_COUNT,
  MIN_NAMESERVER_COUNT,
  splitNameservers,
} from '@domain-manager/core/names/nameservers';
import type { DeepKeys } from '@tanstack/react-form';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { Button } from '@/ui/button';
import { useFieldBinding } from '@/ui/form/form-fields';
import type { SchemaForm } from '@/ui/form/use-schema-form';
import { IconButton } from '@/ui/icon-button';
import { Column, Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { TextField } from '@/ui/text-field';

/** Drops blank fields from the end only, so that each error's index still names its field. */
export function trimNameservers(hostnames: string[]): string[] {
  return hostnames.slice(0, hostnames.findLastIndex((hostname) => hostname.trim() !== '') + 1);
}

/** One input per element of the string array at `name`. A pasted list fills several inputs. */
export function NameserverFields<Values>({
  form,
  name,
}: {
  form: SchemaForm<Values>;
  name: DeepKeys<Values>;
}): ReactNode {
  const { value, onChange } = useFieldBinding<Values, string[]>(form, name);
  const hostnames = Array.from(
    { length: Math.max(value.length, MIN_NAMESERVER_COUNT) },
    (_, index) => value[index] ?? '',
  );
  const listError = form.messages[name];

  function changeHostname(index: number, text: string): void {
    const pastedHostnames = splitNameservers(text).slice(0, MAX_NAMESERVER_COUNT + 1);
    const replacements =
      pastedHostnames.length > 1 ? pastedHostnames : [text, ...hostnames.slice(index + 1)];
    onChange([...hostnames.slice(0, index), ...replacements]);
  }

  return (
    <Column gap={12}>
      {hostnames.map((hostname, index) => (
        <TextField
          key={index}
          label={`Nameserver ${index + 1}`}
          placeholder={`ns${index + 1}.example.com`}
          inputMode="url"
          value={hostname}
          error={form.messages[`${name}[${index}]`]}
          onChangeText={(text) => changeHostname(index, text)}
          onSubmitEditing={form.submit}
          trailing={
            hostnames.length > MIN_NAMESERVER_COUNT && (
              <IconButton
                icon={X}
                label={`Remove nameserver ${index + 1}`}
                color="secondary"
                onPress={() => onChange(hostnames.filter((_, otherIndex) => otherIndex !== index))}
              />
            )
          }
        />
      ))}
      {listError !== undefined && <Notice tone="danger" message={listError} />}
      {hostnames.length < MAX_NAMESERVER_COUNT && (
        <Row>
          <Button
            variant="link"
            label="Add another"
            icon={Plus}
            onPress={() => onChange([...hostnames, ''])}
          />
        </Row>
      )}
    </Column>
  );
}
