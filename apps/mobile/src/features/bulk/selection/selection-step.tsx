import { BULK_LIMIT_MESSAGE, MAX_BULK_DOMAIN_COUNT } from '@domain-manager/core/bulk/bulk-limit';
import { formatCount } from '@domain-manager/core/text/format-count';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/ui/button';
import { FooterActions } from '@/ui/footer-actions';
import { Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { Tabs } from '@/ui/tabs';
import { StepLabel } from '../step-label';
import { FilterInput } from './filter-input';
import { NameChecklist } from './name-checklist';
import { NameListInput } from './name-list-input';
import { NameSample } from './name-sample';
import type { ResolvedSelection, SelectionDraft } from './selection-draft';

const SOURCE_TABS = [
  { value: 'selected', label: 'Selected' },
  { value: 'list', label: 'Paste or import' },
  { value: 'filter', label: 'Filter' },
] as const;

interface SelectionStepProps extends Pick<ResolvedSelection, 'domainCount' | 'list'> {
  title: string;
  draft: SelectionDraft;
  onChange: (fields: Partial<SelectionDraft>) => void;
  onConfirm: () => void;
}

export function SelectionStep({
  title,
  draft,
  list,
  domainCount = 0,
  onChange,
  onConfirm,
}: SelectionStepProps): ReactNode {
  const excessCount = domainCount - MAX_BULK_DOMAIN_COUNT;
  const tabs = SOURCE_TABS.filter(
    ({ value }) => value !== 'selected' || draft.selectedNames.length > 0,
  );
  return (
    <Screen
      title={title}
      backHref="/domains"
      actions={<StepLabel stepNumber={1} />}
      toolbar={
        <View style={{ marginBottom: 8 }}>
          <Tabs tabs={tabs} value={draft.source} onChange={(source) => onChange({ source })} />
        </View>
      }
      footer={
        <>
          {excessCount > 0 && (
            <Notice
              tone="danger"
              message={`${BULK_LIMIT_MESSAGE} Remove ${formatCount(excessCount, 'name')} to continue.`}
            />
          )}
          <FooterActions>
            <Button
              variant="primary"
              label={
                domainCount > 0
                  ? `Confirm selection of ${formatCount(domainCount)}`
                  : 'Confirm selection'
              }
              disabled={domainCount === 0 || excessCount > 0}
              onPress={onConfirm}
            />
          </FooterActions>
        </>
      }
    >
      {draft.source === 'selected' && <NameSample names={draft.selectedNames} />}
      {draft.source === 'list' && list.ok && !draft.file && (
        <NameChecklist list={list} onChangeText={(text) => onChange({ text })} />
      )}
      {draft.source === 'list' && <NameListInput draft={draft} list={list} onChange={onChange} />}
      {draft.source === 'filter' && (
        <FilterInput filter={draft.filter} onChange={(filter) => onChange({ filter })} />
      )}
    </Screen>
  );
}
