import { INQUIRY_STATUS_LABELS } from '@domain-manager/core/inquiries/inquiry-status';
import { formatAskingPrice } from '@domain-manager/core/listings/listing';
import { toDisplayName } from '@domain-manager/core/names/display-name';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { DomainName } from '@/ui/domain-name';
import { countDaysUntil, formatAge, formatDate } from '@/ui/format-date';
import { AdaptiveRow, Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { createStyles } from '@/ui/theme';
import { gutter } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';
import type { InquirySummary } from './inquiry-queries';
import { InquiryStatusBadge } from './inquiry-status-badge';

export function InquiryRow({
  inquiry,
  onPress,
}: {
  inquiry: InquirySummary;
  onPress: () => void;
}): ReactNode {
  const styles = useStyles();
  const { name, status, unread, buyerEmail, preview, updatedAt } = inquiry;
  const offer = formatAskingPrice(inquiry.offerMinor, inquiry.currency);
  return (
    <Touchable
      aria-label={`${unread ? 'Unread, ' : ''}${toDisplayName(name)}, ${offer} from ${buyerEmail}, ${INQUIRY_STATUS_LABELS[status]}`}
      onPress={onPress}
      style={styles.row}
    >
      <AdaptiveRow>
        <Row fill>
          {unread && <View style={styles.unreadDot} />}
          <Column fill>
            <DomainName name={name} weight={unread ? 'semibold' : 'medium'} />
          </Column>
        </Row>
        <Text weight="semibold" style={styles.fixed}>
          {offer}
        </Text>
      </AdaptiveRow>
      <Row justify="space-between">
        <Text variant="base" color="secondary" numberOfLines={1}>
          {buyerEmail}
        </Text>
        <InquiryStatusBadge status={status} />
      </Row>
      <Row justify="space-between" gap={16}>
        <Text variant="base" color={unread ? 'text' : 'secondary'} numberOfLines={1}>
          {preview}
        </Text>
        <Text variant="caption" color="secondary" style={styles.fixed}>
          {countDaysUntil(updatedAt) > -7 ? formatAge(updatedAt) : formatDate(updatedAt)}
        </Text>
      </Row>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    paddingHorizontal: gutter,
    paddingVertical: 10,
    gap: 2,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  unreadDot: { width: 8, height: 8, borderRadius: 4, backgroundColor: colors.accent },
  fixed: { flexShrink: 0 },
}));
