import { MAX_VERIFICATION_NAME_COUNT } from '@domain-manager/core/domains/verification-limit';
import { toDisplayName } from '@domain-manager/core/names/display-name';
import { formatCount } from '@domain-manager/core/text/format-count';
import Copy from 'lucide-react-native/icons/copy';
import { useState, type ReactNode } from 'react';
import type { ApiResponse } from '@/api/api-response';
import { api } from '@/api/client';
import { useApiMutation } from '@/query/use-api-mutation';
import { useCopyText } from '@/query/use-copy-text';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { KeyValueRow } from '@/ui/key-value-row';
import { Column } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { ProgressBar } from '@/ui/progress-bar';
import { Text } from '@/ui/text';
import { NameIssues } from './name-issues';
import { TrackedSelectionSheet } from './tracked-selection-sheet';
import type { SelectionDialogProps, TrackedSelection } from './tracking-queries';

type Verification = ApiResponse<'post', '/v1/external-domains/verify'>['items'][number];

const VERIFICATION_TIMEOUT_MS = 60_000;

const FAILURE_MESSAGES = {
  missing: 'Record not found. A new one can take an hour to appear.',
  lookup_failed: "Its nameservers didn't answer. Try again later.",
  registered_here: 'This name is registered here, in another account.',
};

function ProofRecord({ value }: { value: string }): ReactNode {
  const copyValue = useCopyText('Value copied');
  return (
    <Card>
      <Column>
        <KeyValueRow label="Type" value="TXT" />
        <KeyValueRow label="Host" value="@" />
        <KeyValueRow label="Value" />
        <Text variant="mono" selectable>
          {value}
        </Text>
      </Column>
      <Button icon={Copy} label="Copy value" onPress={() => copyValue(value)} />
    </Card>
  );
}

function VerificationSteps({
  names,
  proofValue,
  onClose,
}: TrackedSelection & { onClose: () => void }): ReactNode {
  const [results, setResults] = useState<Verification[]>([]);
  const verifyNames = useApiMutation({
    async mutationFn() {
      setResults([]);
      for (let index = 0; index < names.length; index += MAX_VERIFICATION_NAME_COUNT) {
        const { items } = await api.post('/v1/external-domains/verify', {
          body: { names: names.slice(index, index + MAX_VERIFICATION_NAME_COUNT) },
          timeoutMs: VERIFICATION_TIMEOUT_MS,
        });
        setResults((previous) => [...previous, ...items]);
      }
    },
    invalidates: [['domains'], ['external-domains']],
  });
  const issues = results.flatMap(({ name, outcome }) =>
    outcome === 'verified' ? [] : { name, message: FAILURE_MESSAGES[outcome] },
  );
  const verifiedCount = results.length - issues.length;
  const subject =
    names.length === 1
      ? toDisplayName(names[0] ?? '')
      : `each of the ${formatCount(names.length)} names`;

  return (
    <>
      <Text color="secondary">
        Add this record to {subject}, wherever its DNS is managed. Leave it in place: we check it
        every day, and a listing ends without it.
      </Text>
      <ProofRecord value={proofValue} />
      {verifyNames.isPending && names.length > MAX_VERIFICATION_NAME_COUNT && (
        <ProgressBar label="Names checked" value={results.length} max={names.length} />
      )}
      {verifiedCount > 0 && (
        <Notice tone="success" message={`${formatCount(verifiedCount, 'name')} verified.`} />
      )}
      {verifiedCount === names.length ? (
        <Button variant="primary" label="Done" onPress={onClose} />
      ) : (
        <Button
          variant="primary"
          label={issues.length > 0 ? 'Check again' : 'Check now'}
          requiresNetwork
          loading={verifyNames.isPending}
          onPress={() => verifyNames.mutate()}
        />
      )}
      <NameIssues issues={issues} />
    </>
  );
}

export function VerifyOwnershipSheet(props: SelectionDialogProps): ReactNode {
  return (
    <TrackedSelectionSheet {...props} title="Verify ownership">
      {(trackedSelection) => <VerificationSteps {...trackedSelection} onClose={props.onClose} />}
    </TrackedSelectionSheet>
  );
}
