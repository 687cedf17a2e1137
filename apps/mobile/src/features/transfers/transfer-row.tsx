import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import ArrowUpFromLine from 'lucide-react-native/icons/arrow-up-from-line';
import type { ReactNode } from 'react';
import { Badge } from '@/ui/badge';
import { Row } from '@/ui/layout';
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
        <Row wrap justify="space-between" style={{ rowGap: 2 }}>
          {title}
          <Badge {...badge} />
        </Row>
      }
      subtitle={description}
      onPress={onPress}
    />
  );
}
