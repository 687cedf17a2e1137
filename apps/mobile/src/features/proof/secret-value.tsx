import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';
import { useCopyText } from '@/query/use-copy-text';
import { IconButton } from '@/ui/icon-button';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { createStyles } from '@/ui/theme';
import { radii } from '@/ui/tokens';

interface SecretValueProps {
  /** A lowercase noun, such as "auth code". */
  name: string;
  value: string;
}

/** Shows a code or key for copying. */
export function SecretValue({ name, value }: SecretValueProps): ReactNode {
  const styles = useStyles();
  const copyValue = useCopyText(`Copied the ${name}`);
  return (
    <Row style={styles.box}>
      <Text selectable variant="mono" testID="secret-value" style={styles.value}>
        {value}
      </Text>
      <IconButton icon={Copy} label={`Copy ${name}`} onPress={() => copyValue(value)} />
    </Row>
  );
}

const useStyles = createStyles(({ colors, scaleFont }) => ({
  box: {
    paddingLeft: 12,
    paddingRight: 4,
    borderRadius: radii.control,
    backgroundColor: colors.muted,
  },
  value: {
    flex: 1,
    minWidth: 0,
    paddingVertical: 12,
    fontSize: scaleFont(14),
    lineHeight: scaleFont(24),
  },
}));
