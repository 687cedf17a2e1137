import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import ArrowUpFromLine from 'lucide-react-native/icons/arrow-up-from-line';
import type { ReactNode } from 'react';
import { Badge } from '@/ui/badge';
import { AdaptiveRow } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import type { Tone } from '@/ui/tokens';

interface TransferRowProps {
  direction: 'in' | 'out';
  title: ReactNode;
  badge: { label: string; tone: Tone };
  description: string;
  onPress: () => void;
}

export function TransferRow({
  direction,
  title,
  badge,
  description,
  onPress,
}: TransferRowProps): ReactNode {
  return (
    <ListRow
      bordered
      icon={direction === 'in' ? ArrowDownToLine : ArrowUpFromLine}
      title={
        <AdaptiveRow justify="space-between">
          {title}
          <Badge {...badge} />
        </AdaptiveRow>
      }
      subtitle={description}
      onPress={onPress}
    />
  );
}
