import type { ReactNode } from 'react';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { AdaptiveRow } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';
import { BULK_ACTION_CATEGORIES, type BulkAction } from './bulk-action';
import { BULK_ACTIONS } from './bulk-actions';
import { StepLabel } from './step-label';

interface ActionStepProps {
  summary: string;
  onSelect: (action: BulkAction) => void;
  onEditSelection: () => void;
  onBack: () => void;
  /** Sections after those of the bulk actions. */
  children: ReactNode;
}

export function ActionStep({
  summary,
  onSelect,
  onEditSelection,
  onBack,
  children,
}: ActionStepProps): ReactNode {
  return (
    <Screen title="Choose an action" onBack={onBack} actions={<StepLabel stepNumber={2} />}>
      <AdaptiveRow justify="space-between">
        <Text color="secondary">{summary}</Text>
        <Button variant="link" label="Change selection" onPress={onEditSelection} />
      </AdaptiveRow>
      {BULK_ACTION_CATEGORIES.map((category) => (
        <Section key={category} title={category}>
          <Card divided>
            {BULK_ACTIONS.filter((action) => action.category === category).map((action) => (
              <ListRow
                key={action.title}
                icon={action.icon}
                title={action.title}
                subtitle={action.description}
                onPress={() => onSelect(action)}
              />
            ))}
          </Card>
        </Section>
      ))}
      {children}
    </Screen>
  );
}
