import Globe from 'lucide-react-native/icons/globe';
import type { ReactNode } from 'react';
import { Icon } from './icon';
import { Column } from './layout';
import { useTheme } from './theme';

export function Logo({ size = 24 }: { size?: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <Column
      align="center"
      justify="center"
      style={{ width: size, height: size, borderRadius: size / 4, backgroundColor: colors.text }}
    >
      <Icon icon={Globe} color="surface" size={(size * 2) / 3} />
    </Column>
  );
}
