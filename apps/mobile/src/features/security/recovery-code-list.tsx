import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { SecretValue } from '@/features/proof/secret-value';
import { usePlatform } from '@/platform/platform-context';
import { useApiMutation } from '@/query/use-api-mutation';
import { Button } from '@/ui/button';
import { AdaptiveRow } from '@/ui/layout';
import { Text } from '@/ui/text';
import { useTheme } from '@/ui/theme';

export function RecoveryCodeList({
  codes,
  onDone,
}: {
  codes: string[];
  onDone: () => void;
}): ReactNode {
  const { files } = usePlatform();
  // With large text each code wraps, so a blank line shows where the next one starts.
  const text = codes.join(useTheme().hasLargeText ? '\n\n' : '\n');
  const saveCodes = useApiMutation({
    mutationFn: () =>
      files.saveFile({
        name: 'domain-manager-recovery-codes.txt',
        mimeType: 'text/plain',
        content: `${text}\n`,
      }),
  });
  return (
    <>
      <Text color="secondary">
        If you lose your phone, these are the only way back in. Keep them somewhere else. Each works
        once, and we can&apos;t show them again.
      </Text>
      <SecretValue name="recovery codes" value={text} />
      <AdaptiveRow>
        <Button fill icon={Download} label="Download" onPress={() => saveCodes.mutate()} />
        <Button fill variant="primary" label="I've saved them" onPress={onDone} />
      </AdaptiveRow>
    </>
  );
}
