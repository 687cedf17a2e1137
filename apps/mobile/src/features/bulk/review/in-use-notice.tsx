import { toDisplayName } from '@domain-manager/core/names/display-name';
import { formatCount } from '@domain-manager/core/text/format-count';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { ErrorBanner } from '@/query/query-boundary';
import { Checkbox } from '@/ui/checkbox';
import { Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Text } from '@/ui/text';
import { createStyles, useTheme } from '@/ui/theme';
import { SeeAllButton } from '../item-preview';
import { usePlanItemsQuery, type Inclusion, type Plan, type PlanItem } from './plan-queries';

const VISIBLE_ITEM_COUNT = 3;

interface InclusionProps {
  plan: Plan;
  inclusion: Inclusion;
  onChange: (inclusion: Inclusion) => void;
}

function IncludeAllCheckbox({
  label,
  inclusion,
  onChange,
}: InclusionProps & { label: string }): ReactNode {
  return (
    <Checkbox
      label={label}
      value={inclusion === 'all'}
      onChange={(isChecked) => onChange(isChecked ? 'all' : [])}
    />
  );
}

/** Lists the domains that the change would cut off, and lets the user include them. */
export function InUseNotice(props: InclusionProps): ReactNode {
  const { plan, inclusion, onChange } = props;
  const styles = useStyles();
  const { hasLargeText } = useTheme();
  const query = usePlanItemsQuery(plan.id, 'in_use');
  const includedNames = inclusion === 'all' ? [] : inclusion;

  function renderCheckbox({ name, usage }: PlanItem): ReactElement {
    return (
      <Checkbox
        key={name}
        label={toDisplayName(name)}
        value={inclusion === 'all' || includedNames.includes(name)}
        disabled={inclusion === 'all'}
        onChange={(isChecked) =>
          onChange(
            isChecked ? [...includedNames, name] : includedNames.filter((other) => other !== name),
          )
        }
        description={hasLargeText ? usage : undefined}
        trailing={
          !hasLargeText && (
            <Text
              variant="base"
              color="secondary"
              align="right"
              numberOfLines={2}
              style={styles.usage}
            >
              {usage}
            </Text>
          )
        }
      />
    );
  }

  const totalCount = formatCount(plan.changeCount + plan.inUseCount);
  return (
    <Notice
      tone="warning"
      title={`${formatCount(plan.inUseCount)} of ${totalCount} ${plan.inUseCount === 1 ? 'is' : 'are'} in use`}
      message="This change could stop a website or mail. Names in use are left out unless you tick them."
    >
      <ErrorBanner query={query} />
      <View>
        {query.data?.items.slice(0, VISIBLE_ITEM_COUNT).map(renderCheckbox)}
        {plan.inUseCount + plan.uncheckedCount > 1 && (
          <Row wrap justify="space-between">
            <IncludeAllCheckbox {...props} label="Include all names in use" />
            <SeeAllButton
              title="Names in use"
              query={query}
              visibleCount={VISIBLE_ITEM_COUNT}
              renderItem={(item) => <View style={styles.sheetRow}>{renderCheckbox(item)}</View>}
            />
          </Row>
        )}
      </View>
    </Notice>
  );
}

/** Explains the look-ups that the job makes for domains whose use is not known yet. */
export function UncheckedNotice(props: InclusionProps): ReactNode {
  const { plan, inclusion } = props;
  const names = `${formatCount(plan.uncheckedCount, 'name')} on other nameservers`;
  return (
    <Notice
      message={
        inclusion === 'all'
          ? `${names} will change without a check for a live website or mail.`
          : `${names} will be checked first, and left out if a website or mail is live.`
      }
    >
      {plan.inUseCount === 0 && <IncludeAllCheckbox {...props} label="Include names in use" />}
    </Notice>
  );
}

const useStyles = createStyles(() => ({
  usage: { maxWidth: '40%', flexShrink: 0 },
  sheetRow: { paddingHorizontal: 16, paddingVertical: 2 },
}));
