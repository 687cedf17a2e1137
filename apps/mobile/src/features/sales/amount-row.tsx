import { router, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { DomainName } from '@/ui/domain-name';
import { ListRow } from '@/ui/list-row';
import { Text } from '@/ui/text';
import { TrailingColumn } from '@/ui/trailing-column';

interface AmountRowProps {
  name: string;
  subtitle: string;
  amount: string;
  /** Shown below `amount`. */
  detail?: ReactNode;
  href: Href;
}

/** A list row with a name and the money that it concerns. */
export function AmountRow({ name, subtitle, amount, detail, href }: AmountRowProps): ReactNode {
  return (
    <ListRow
      bordered
      title={<DomainName name={name} />}
      subtitle={subtitle}
      trailing={
        <TrailingColumn>
          <Text weight="semibold">{amount}</Text>
          {detail}
        </TrailingColumn>
      }
      onPress={() => router.push(href)}
    />
  );
}
