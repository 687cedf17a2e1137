import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useTheme } from './theme';
import type { ColorName } from './tokens';

export type IconComponent = LucideIcon;

interface IconProps {
  icon: IconComponent;
  color?: ColorName;
  size?: number;
}

const iconStyle = { flexShrink: 0 };

export function Icon({ icon: Glyph, color = 'secondary', size = 16 }: IconProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Glyph aria-hidden color={colors[color]} size={size} strokeWidth={1.75} style={iconStyle} />
  );
}
