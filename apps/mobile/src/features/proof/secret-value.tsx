import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';
import { usePlatform } from '@/platform/platform-context';
import { useApiMutation } from '@/query/use-api-mutation';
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
  const { clipboard } = usePlatform();
  const copyValue = useApiMutation({
    mutationFn: () => clipboard.copyText(value),
    successMessage: `Copied the ${name}`,
  });
  return (
    <Row style={styles.box}>
      <Text selectable variant="mono" testID="secret-value" style={styles.value}>
        {value}
      </Text>
      <IconButton icon={Copy} label={`Copy ${name}`} onPress={() => copyValue.mutate()} />
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  box: {
    paddingLeft: 12,
    paddingRight: 4,
    borderRadius: radii.control,
    backgroundColor: colors.muted,
  },
  value: { flex: 1, minWidth: 0, paddingVertical: 12, fontSize: 14, lineHeight: 24 },
}));
