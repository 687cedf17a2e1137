import { router } from 'expo-router';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { DomainStatusBadge } from '@/features/domains/domain-status-badge';
import { DomainName } from '@/ui/domain-name';
import { IconButton } from '@/ui/icon-button';
import { Row } from '@/ui/layout';
import { createStyles } from '@/ui/theme';
import { gutter } from '@/ui/tokens';
import { DomainMenu } from './domain-menu';
import { DomainTabs, type DomainTab } from './domain-tabs';
import { useDomainDetail } from './use-domain-detail';

/** Domain Detail beside the desktop table. The tab stays selected from one name to the next. */
export function DomainDetailPane({
  name,
  onClose,
}: {
  name: string;
  onClose: () => void;
}): ReactNode {
  const styles = useStyles();
  const [tab, setTab] = useState<DomainTab>('overview');
  const detail = useDomainDetail(name);
  return (
    <>
      <Row gap={0} style={styles.header}>
        <Row fill wrap style={styles.title}>
          <DomainName
            role="heading"
            aria-level={2}
            variant="heading"
            name={name}
            showPunycode
            selectable
          />
          {detail.row && <DomainStatusBadge status={detail.row.status} />}
        </Row>
        {detail.row && <DomainMenu name={detail.row.name} />}
        <IconButton
          icon={Maximize2}
          label="Open as a page"
          color="secondary"
          onPress={() => router.push({ pathname: '/domains/[name]', params: { name, tab } })}
        />
        <IconButton icon={X} label="Close details" color="secondary" onPress={onClose} />
      </Row>
      <DomainTabs detail={detail} tab={tab} onChangeTab={setTab} />
    </>
  );
}

const useStyles = createStyles(({ colors, sizes }) => ({
  header: {
    minHeight: sizes.header,
    padding: 8,
    paddingLeft: gutter,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  title: { rowGap: 2 },
}));
