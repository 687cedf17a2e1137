import type { MessageKind } from '@domain-manager/core/inquiries/inquiry-message';
import { formatAskingPrice } from '@domain-manager/core/listings/listing';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/ui/button';
import { formatDateTime } from '@/ui/format-date';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { createStyles } from '@/ui/theme';
import { radii } from '@/ui/tokens';
import type { InquiryThread } from './inquiry-queries';

const MESSAGE_LABELS: Record<'buyer' | 'seller' | 'rule', Partial<Record<MessageKind, string>>> = {
  buyer: { text: 'Buyer', offer: 'Buyer offered', checkout: 'Buyer went to checkout' },
  seller: {
    text: 'You',
    counter: 'You countered',
    checkout: 'You sent a checkout',
    decline: 'You declined',
  },
  rule: { counter: 'Countered automatically', checkout: 'Accepted automatically' },
};

interface MessageBubbleProps {
  message: InquiryThread['messages'][number];
  currency: string;
}

export function MessageBubble({ message, currency }: MessageBubbleProps): ReactNode {
  const styles = useStyles();
  const [showsMailText, setShowsMailText] = useState(false);
  const { from, kind, body, priceMinor, automatic, mailText, sentAt } = message;
  if (from === 'system') {
    return (
      <Text variant="caption" color="secondary" align="center">
        {formatDateTime(sentAt)} · {body}
      </Text>
    );
  }
  return (
    <View style={[styles.bubble, from === 'seller' && styles.ownBubble]}>
      <Row wrap justify="space-between" style={{ rowGap: 0 }}>
        <Text variant="caption" color="secondary">
          {MESSAGE_LABELS[automatic ? 'rule' : from][kind]}
          {mailText !== null && ', by e-mail'}
        </Text>
        <Text variant="caption" color="secondary">
          {formatDateTime(sentAt)}
        </Text>
      </Row>
      {priceMinor !== null && (
        <Text variant="heading">{formatAskingPrice(priceMinor, currency)}</Text>
      )}
      {body !== '' && <Text selectable>{showsMailText ? mailText : body}</Text>}
      {mailText !== null && mailText !== body && (
        <Row>
          <Button
            variant="link"
            label={showsMailText ? 'Show less' : 'Show the whole e-mail'}
            onPress={() => setShowsMailText(!showsMailText)}
          />
        </Row>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bubble: {
    width: '80%',
    maxWidth: 440,
    paddingHorizontal: 12,
    paddingVertical: 10,
    gap: 4,
    borderRadius: radii.card,
    backgroundColor: colors.muted,
  },
  ownBubble: { alignSelf: 'flex-end', backgroundColor: colors.accentTint },
}));
