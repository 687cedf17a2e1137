import { areNameserversEqual, summarizeNameservers } from '@domain-manager/core/names/nameservers';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { api } from '@/api/client';
import { DsRecordsSection } from '@/features/dns/ds-records-section';
import { ErrorBanner } from '@/query/query-boundary';
import { useApiMutation } from '@/query/use-api-mutation';
import { Badge } from '@/ui/badge';
import { Button } from '@/ui/button';
import { ButtonRow } from '@/ui/button-row';
import { Card } from '@/ui/card';
import { ConfirmDialog } from '@/ui/confirm-dialog';
import { SCROLLER_TAB_INDEX } from '@/ui/focus-management';
import { IconButton } from '@/ui/icon-button';
import { Column } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Notice } from '@/ui/notice';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';
import { useNameserverSetsQuery } from './nameserver-set-queries';
import { NameserverSetSheet } from './nameserver-set-sheet';
import { NameserversSheet } from './nameservers-sheet';
import type { DomainViewProps } from './use-domain-detail';

export function NameserversTab({ row, domain }: DomainViewProps): ReactNode {
  const setsQuery = useNameserverSetsQuery();
  const [draftNameservers, setDraftNameservers] = useState<string[]>();
  const [isAddingSet, setIsAddingSet] = useState(false);
  const restriction = domain?.restrictions.nameservers;
  const sets = setsQuery.data
    ? [
        { id: null, name: 'Our nameservers', nameservers: setsQuery.data.defaultNameservers },
        ...setsQuery.data.items,
      ]
    : [];
  const currentSet = sets.find((set) => areNameserversEqual(set.nameservers, row.nameservers));

  return (
    <ScrollView tabIndex={SCROLLER_TAB_INDEX} keyboardShouldPersistTaps="handled">
      <Column gap={24} padding={16}>
        <Section
          title="Current nameservers"
          description="Nameservers decide which company holds this name's website and mail settings. Keep ours unless your host asks you to change them."
        >
          <Card>
            {row.nameservers.length === 0 && <Text color="secondary">None on record</Text>}
            {row.nameservers.map((hostname) => (
              <Text key={hostname} variant="mono" selectable>
                {hostname}
              </Text>
            ))}
          </Card>
          {restriction ? <Notice message={restriction} /> : null}
          <ButtonRow>
            <Button
              variant="primary"
              label="Change nameservers"
              requiresNetwork
              disabled={Boolean(restriction)}
              onPress={() => setDraftNameservers(row.nameservers)}
            />
          </ButtonRow>
        </Section>

        <Section
          title="Saved sets"
          action={
            <Button
              variant="link"
              label="New set"
              requiresNetwork
              onPress={() => setIsAddingSet(true)}
            />
          }
        >
          <ErrorBanner query={setsQuery} />
          {setsQuery.isPaused && !setsQuery.data && (
            <Text color="secondary">Saved sets load when you are connected again.</Text>
          )}
          {sets.length > 0 && (
            <Card divided>
              {sets.map((set) => (
                <ListRow
                  key={set.id}
                  title={set.name}
                  subtitle={
                    set !== currentSet && (
                      <Text variant="mono" color="secondary" numberOfLines={1}>
                        {summarizeNameservers(set.nameservers)}
                      </Text>
                    )
                  }
                  actions={
                    <>
                      {set.id !== null && <DeleteSetButton id={set.id} name={set.name} />}
                      {set === currentSet ? (
                        <Badge label="In use" tone="success" />
                      ) : (
                        <Button
                          label="Use"
                          accessibilityLabel={`Use ${set.name}`}
                          requiresNetwork
                          disabled={Boolean(restriction)}
                          onPress={() => setDraftNameservers(set.nameservers)}
                        />
                      )}
                    </>
                  }
                />
              ))}
            </Card>
          )}
        </Section>
        {row.registrar === null && <DsRecordsSection domain={row} />}
      </Column>
      {draftNameservers && (
        <NameserversSheet
          name={row.name}
          nameservers={draftNameservers}
          onClose={() => setDraftNameservers(undefined)}
        />
      )}
      {isAddingSet && (
        <NameserverSetSheet
          nameservers={currentSet ? [] : row.nameservers}
          onClose={() => setIsAddingSet(false)}
        />
      )}
    </ScrollView>
  );
}

function DeleteSetButton({ id, name }: { id: string; name: string }): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  const deleteSet = useApiMutation({
    mutationFn: () => api.delete('/v1/nameserver-sets/{id}', { params: { path: { id } } }),
    invalidates: [['nameserver-sets']],
    successMessage: 'Set deleted',
  });
  return (
    <>
      <IconButton
        icon={Trash2}
        label={`Delete ${name}`}
        color="secondary"
        requiresNetwork
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        destructive
        visible={isConfirming}
        title={`Delete ${name}?`}
        message="Domains that use these nameservers keep them."
        confirmLabel="Delete set"
        loading={deleteSet.isPending}
        onConfirm={() => deleteSet.mutate()}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
