import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { Icon, type IconComponent } from './icon';
import { AdaptiveRow, Column, Row } from './layout';
import { Text } from './text';
import { useTheme } from './theme';
import { radii, toneColors, type Tone } from './tokens';
import { useAnnouncement } from './use-announcement';

const TONE_ICONS = {
  neutral: Info,
  accent: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  danger: CircleAlert,
};

interface NoticeProps {
  tone?: Tone;
  icon?: IconComponent;
  title?: string;
  message?: string;
  /** A button at the end of the first line. */
  action?: ReactNode;
  /** Elements below the message. */
  children?: ReactNode;
}

export function Notice({
  tone = 'neutral',
  icon,
  title,
  message,
  action,
  children,
}: NoticeProps): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = toneColors[tone];
  useAnnouncement(tone === 'danger' ? (message ?? title) : undefined);
  return (
    <Column
      role={tone === 'danger' ? 'alert' : undefined}
      gap={8}
      padding={12}
      style={{ borderRadius: radii.card, backgroundColor: colors[background] }}
    >
      <AdaptiveRow gap={12}>
        <Row fill align="flex-start">
          <Column style={{ paddingTop: 1 }}>
            <Icon icon={icon ?? TONE_ICONS[tone]} color={foreground} />
          </Column>
          <Column fill gap={2}>
            {title !== undefined && (
              <Text
                variant="base"
                weight="semibold"
                color={tone === 'neutral' ? 'text' : foreground}
              >
                {title}
              </Text>
            )}
            {message !== undefined && (
              <Text variant="base" color={tone === 'neutral' ? 'secondary' : 'text'}>
                {message}
              </Text>
            )}
          </Column>
        </Row>
        {action}
      </AdaptiveRow>
      {children}
    </Column>
  );
}
