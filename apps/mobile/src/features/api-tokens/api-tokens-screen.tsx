import { useQuery } from '@tanstack/react-query';
import BookOpen from 'lucide-react-native/icons/book-open';
import KeyRound from 'lucide-react-native/icons/key-round';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import type { ApiResponse } from '@/api/api-response';
import { getApiUrl } from '@/api/api-url';
import { api } from '@/api/client';
import { usePlatform } from '@/platform/platform-context';
import { QueryBoundary } from '@/query/query-boundary';
import { useApiMutation } from '@/query/use-api-mutation';
import { Badge } from '@/ui/badge';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { ConfirmDialog } from '@/ui/confirm-dialog';
import { EmptyState } from '@/ui/empty-state';
import { formatAge, formatDate } from '@/ui/format-date';
import { Column, Row } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { API_TOKENS_KEY, NewTokenSheet } from './new-token-sheet';
import { SCOPE_DESCRIPTIONS } from './scope-descriptions';

type ApiToken = ApiResponse<'get', '/v1/api-tokens'>['items'][number];

export function ApiTokensScreen(): ReactNode {
  const { browser } = usePlatform();
  const [isCreating, setIsCreating] = useState(false);
  const [tokenToRevoke, setTokenToRevoke] = useState<ApiToken>();
  const query = useQuery({
    queryKey: API_TOKENS_KEY,
    queryFn: ({ signal }) => api.get('/v1/api-tokens', { signal }),
  });
  const revokeToken = useApiMutation({
    mutationFn: (id: string) => api.delete('/v1/api-tokens/{id}', { params: { path: { id } } }),
    invalidates: [API_TOKENS_KEY],
    successMessage: 'Token revoked',
    onSuccess: () => setTokenToRevoke(undefined),
  });

  return (
    <Screen title="API tokens" backHref="/account">
      <Text color="secondary">
        A token lets your own scripts use this account. It can never reveal an auth code, unlock a
        name or change security settings.
      </Text>
      <Row wrap>
        <Button
          variant="primary"
          icon={Plus}
          label="New token"
          requiresNetwork
          onPress={() => setIsCreating(true)}
        />
        <Button
          icon={BookOpen}
          label="API reference"
          requiresNetwork
          onPress={() => void browser.openUrl(`${getApiUrl()}/api-reference`)}
        />
      </Row>
      <QueryBoundary query={query}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState
              icon={KeyRound}
              title="No tokens yet"
              message="You only need one to automate something."
            />
          ) : (
            <Card divided>
              {items.map((token) => (
                <TokenRow key={token.id} token={token} onRevoke={() => setTokenToRevoke(token)} />
              ))}
            </Card>
          )
        }
      </QueryBoundary>
      {isCreating && <NewTokenSheet onClose={() => setIsCreating(false)} />}
      {tokenToRevoke && (
        <ConfirmDialog
          title={`Revoke ${tokenToRevoke.name}?`}
          message="Scripts that use this token stop working at once."
          confirmLabel="Revoke"
          destructive
          loading={revokeToken.isPending}
          onConfirm={() => revokeToken.mutate(tokenToRevoke.id)}
          onClose={() => setTokenToRevoke(undefined)}
        />
      )}
    </Screen>
  );
}

function TokenRow({ token, onRevoke }: { token: ApiToken; onRevoke: () => void }): ReactNode {
  const expiry = `${token.isExpired ? 'Expired' : 'Expires'} ${formatDate(token.expiresAt)}`;
  const lastUse = token.lastUsedAt ? `Used ${formatAge(token.lastUsedAt)}` : 'Never used';
  return (
    <ListRow
      title={token.name}
      subtitle={
        <Column gap={6}>
          <Text
            variant="base"
            color={token.isExpired ? 'danger' : 'secondary'}
          >{`${expiry} · ${lastUse}`}</Text>
          <Row gap={4} wrap>
            {token.scopes.map((scope) => (
              <Badge key={scope} label={SCOPE_DESCRIPTIONS[scope].label} />
            ))}
          </Row>
        </Column>
      }
      actions={
        <Button
          variant="link"
          label="Revoke"
          accessibilityLabel={`Revoke ${token.name}`}
          requiresNetwork
          onPress={onRevoke}
        />
      }
    />
  );
}
