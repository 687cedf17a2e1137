import type { ReactNode } from 'react';
import {
  useCollectionsQuery,
  type CollectionKind,
} from '@/features/collections/collection-queries';
import { Select } from '@/ui/select';

interface CollectionSelectProps {
  kind: CollectionKind;
  value: string | undefined;
  onChange: (id: string | undefined) => void;
}

/** A filter by group or portfolio. It renders nothing for an account that has none. */
export function CollectionSelect({ kind, value, onChange }: CollectionSelectProps): ReactNode {
  const collections = useCollectionsQuery(kind).data ?? [];
  if (collections.length === 0) return null;
  const label = `All ${kind}`;
  return (
    <Select
      variant="chip"
      label={label}
      requiresNetwork
      value={value}
      options={[
        { value: undefined, label },
        ...collections.map(({ id, name }) => ({ value: id, label: name })),
      ]}
      onChange={onChange}
    />
  );
}
