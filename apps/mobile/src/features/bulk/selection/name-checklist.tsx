import { filterDomainRows } from '@domain-manager/core/domains/filter-domain-rows';
import { toDisplayName } from '@domain-manager/core/names/display-name';
import type { NameList } from '@domain-manager/core/names/parse-name-list';
import type { ReactNode } from 'react';
import { useReplica } from '@/features/domains/replica/use-replica';
import { Checkbox } from '@/ui/checkbox';
import { Section } from '@/ui/section';

const MAX_NAME_COUNT = 12;

/** Lets a small account tick its names instead of typing them. It edits the text of `list`. */
export function NameChecklist({
  list,
  onChangeText,
}: {
  list: NameList;
  onChangeText: (text: string) => void;
}): ReactNode {
  const { rows } = useReplica({ isSyncEnabled: true });
  const ownedRows = filterDomainRows(rows ?? [], {});
  if (ownedRows.length === 0 || ownedRows.length > MAX_NAME_COUNT) return null;

  function setChecked(name: string, isChecked: boolean): void {
    const names = isChecked ? [...list.names, name] : list.names.filter((other) => other !== name);
    onChangeText(
      [...names.map(toDisplayName), ...list.invalidEntries.map(({ input }) => input)].join('\n'),
    );
  }

  return (
    <Section title="Choose from your names" gap={0}>
      {ownedRows.map(({ name }) => (
        <Checkbox
          key={name}
          label={toDisplayName(name)}
          value={list.names.includes(name)}
          onChange={(isChecked) => setChecked(name, isChecked)}
        />
      ))}
    </Section>
  );
}
