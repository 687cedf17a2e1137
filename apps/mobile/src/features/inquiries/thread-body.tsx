import { formatCount } from '@domain-manager/core/text/format-count';
import { useRef, useState, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import { Button } from '@/ui/button';
import { Column, Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Section } from '@/ui/section';
import { Sheet } from '@/ui/sheet';
import { createStyles } from '@/ui/theme';
import { gutter } from '@/ui/tokens';
import { DealCard } from './deal-card';
import type { InquiryThread } from './inquiry-queries';
import { MessageBubble } from './message-bubble';
import { OtherOffers } from './other-offers';
import { ProposalSheet, type ProposalDraft } from './proposal-sheet';

const MIN_TWO_COLUMN_WINDOW_WIDTH = 1100;

export function ThreadBody({
  thread,
  header,
}: {
  thread: InquiryThread;
  header: ReactNode;
}): ReactNode {
  const styles = useStyles();
  const scrollViewRef = useRef<ScrollView>(null);
  const shownMessageCountRef = useRef(0);
  const [showsOtherOffers, setShowsOtherOffers] = useState(false);
  // DealCard remounts when the layout changes, so its sheet is rendered here.
  const [draft, setDraft] = useState<ProposalDraft>();
  const hasSidePane = useWindowDimensions().width >= MIN_TWO_COLUMN_WINDOW_WIDTH;
  const { messages, currency, otherOffers } = thread;
  const scrollToEnd = (): void => scrollViewRef.current?.scrollToEnd({ animated: false });

  function scrollToNewMessage(): void {
    if (shownMessageCountRef.current !== messages.length) scrollToEnd();
    shownMessageCountRef.current = messages.length;
  }

  return (
    <Row fill gap={0} align="stretch">
      <ScrollView
        ref={scrollViewRef}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        onLayout={scrollToEnd}
        onContentSizeChange={scrollToNewMessage}
        style={styles.conversation}
        contentContainerStyle={styles.content}
      >
        {header}
        <Column role="log" aria-label="Messages" gap={12} style={styles.messages}>
          {messages.map((message) => (
            <MessageBubble key={message.id} message={message} currency={currency} />
          ))}
        </Column>
        {thread.buyerUnsubscribed && (
          <Notice message="This buyer has turned off e-mail, and sees replies only on their private page." />
        )}
        {!hasSidePane && otherOffers.length > 0 && (
          <Button
            variant="link"
            label={`${formatCount(otherOffers.length, 'other offer')} on this name`}
            onPress={() => setShowsOtherOffers(true)}
          />
        )}
        {!hasSidePane && <DealCard thread={thread} onPropose={setDraft} />}
      </ScrollView>
      {hasSidePane && (
        <ScrollView style={styles.sidePane} contentContainerStyle={styles.content}>
          <DealCard thread={thread} onPropose={setDraft} />
          {otherOffers.length > 0 && (
            <Section title="Other offers on this name">
              <OtherOffers offers={otherOffers} />
            </Section>
          )}
        </ScrollView>
      )}
      {draft && <ProposalSheet thread={thread} draft={draft} onClose={() => setDraft(undefined)} />}
      {showsOtherOffers && (
        <Sheet title="Other offers on this name" onClose={() => setShowsOtherOffers(false)}>
          <OtherOffers offers={otherOffers} onOpen={() => setShowsOtherOffers(false)} />
        </Sheet>
      )}
    </Row>
  );
}

const useStyles = createStyles(() => ({
  conversation: { flex: 1 },
  content: { flexGrow: 1, padding: gutter, gap: 12 },
  messages: { flexGrow: 1 },
  sidePane: { width: 380, flexGrow: 0 },
}));
