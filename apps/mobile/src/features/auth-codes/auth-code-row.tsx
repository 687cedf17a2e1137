import { toDisplayName } from '@domain-manager/core/names/display-name';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { api, proofApi } from '@/api/client';
import { SecretValue } from '@/features/proof/secret-value';
import { useApiMutation } from '@/query/use-api-mutation';
import { Button } from '@/ui/button';
import { ConfirmDialog } from '@/ui/confirm-dialog';
import { KeyValueRow } from '@/ui/key-value-row';
import { Column } from '@/ui/layout';
import { Text } from '@/ui/text';
import { requestAuthCodeProof, type AuthCodeOperation } from './request-auth-code-proof';

const DISPLAY_TIMEOUT_MS = 120_000;

interface AuthCodeRowProps {
  domain: { name: string; locked: boolean };
}

/** The key discards a revealed code when the detail pane switches to another domain. */
export function AuthCodeRow({ domain }: AuthCodeRowProps): ReactNode {
  return <AuthCodeControls key={domain.name} domain={domain} />;
}

function AuthCodeControls({ domain: { name, locked } }: AuthCodeRowProps): ReactNode {
  const params = { path: { name } };
  const [authCode, setAuthCode] = useState<string>();
  const [isConfirming, setIsConfirming] = useState(false);
  const { data: restrictions } = useQuery({
    queryKey: ['domains', 'auth-code-restrictions', name],
    queryFn: ({ signal }) =>
      api.get('/v1/domains/{name}/auth-code/restrictions', { params, signal }),
  });
  const discloseCode = useApiMutation({
    async mutationFn(operation: AuthCodeOperation) {
      const response = await requestAuthCodeProof((body) =>
        proofApi.post(`/v1/domains/{name}/auth-code/${operation}`, { params, body }),
      );
      setAuthCode(response.authCode);
      setIsConfirming(false);
    },
  });

  useEffect(() => {
    if (authCode === undefined) return;
    const timer = setTimeout(() => setAuthCode(undefined), DISPLAY_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [authCode]);

  const usageHint =
    authCode === undefined
      ? 'You need it only to move this name to another registrar.'
      : `Give it only to your new registrar.${locked ? ' Turn the lock off before you transfer.' : ''}`;
  return (
    <Column gap={6} style={{ paddingTop: 8 }}>
      <KeyValueRow label="Auth code">
        <Button
          label="Regenerate"
          accessibilityLabel="Regenerate auth code"
          requiresNetwork
          disabled={Boolean(restrictions?.regenerate)}
          onPress={() => setIsConfirming(true)}
        />
        {authCode === undefined ? (
          <Button
            label="Reveal"
            accessibilityLabel="Reveal auth code"
            requiresNetwork
            disabled={Boolean(restrictions?.reveal)}
            onPress={() => discloseCode.mutate('reveal')}
          />
        ) : (
          <Button
            label="Hide"
            accessibilityLabel="Hide auth code"
            onPress={() => setAuthCode(undefined)}
          />
        )}
      </KeyValueRow>
      {authCode !== undefined && <SecretValue name="auth code" value={authCode} />}
      <Text variant="caption" color="secondary">
        {restrictions?.reveal ?? [usageHint, restrictions?.regenerate].join(' ')}
      </Text>
      {isConfirming && (
        <ConfirmDialog
          title="Create a new auth code?"
          message={`The current code for ${toDisplayName(name)} stops working.`}
          confirmLabel="Create new code"
          onConfirm={() => discloseCode.mutate('regenerate')}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Column>
  );
}
