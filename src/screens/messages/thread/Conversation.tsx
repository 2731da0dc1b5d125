import { useIsFocused } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useEffect, useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { QueryBanner, type Query } from '@/components/QueryState';
import type { ThreadMessage, ThreadSummary } from '@/core/api/generated';
import { loadNextPage, type Paging } from '@/core/api/pages';
import { useIsForeground, useIsOnline } from '@/core/deviceState';
import { useMarkReadMutation } from '@/core/messages/queries';
import { buildTranscript, type TranscriptRow } from '@/core/messages/transcript';
import { TextButton } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { BottomBar } from '@/ui/Screen';
import { Column } from '@/ui/Stack';
import { spacing } from '@/ui/theme';

import { ClosedNotice } from './ClosedNotice';
import { Composer } from './Composer';
import { ListingHeader } from './ListingHeader';
import { SentMessage, UnsentMessage } from './MessageRows';
import { ScamNotice } from './ScamNotice';
import { ThreadActions } from './ThreadActions';
import { useEndAnchor } from './useEndAnchor';
import { useMessageDelivery } from './useMessageDelivery';

const firstMessagePrompt = (
  <EmptyState
    icon="message-outline"
    title="Ask about this aircraft"
    message="The seller sees your name, never your email address."
  />
);

/** Marks the loaded messages read while the user can see them. */
function useReadPosition(thread: ThreadSummary, lastMessageId: number | undefined): void {
  const { mutate: markRead } = useMarkReadMutation(thread.id);
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const isOnline = useIsOnline();
  const shouldMarkRead = thread.unreadCount > 0 && isFocused && isForeground && isOnline;
  useEffect(() => {
    if (shouldMarkRead && lastMessageId !== undefined) markRead(lastMessageId);
  }, [shouldMarkRead, lastMessageId, markRead]);
}

type ConversationProps = {
  userId: number;
  thread: ThreadSummary;
  /** Oldest first. */
  messages: ThreadMessage[];
  query: Query<unknown>;
  paging: Paging;
};

export function Conversation({
  userId,
  thread,
  messages,
  query,
  paging,
}: ConversationProps): ReactNode {
  const { listProps, restoreAnchor } = useEndAnchor<TranscriptRow>();
  const delivery = useMessageDelivery(userId, thread.id, messages);
  const rows = useMemo(
    () => buildTranscript(messages, delivery.unsentMessages, userId),
    [messages, delivery.unsentMessages, userId],
  );
  // The keyboard covers the padding that BottomBar reserves for the home indicator.
  const keyboardOffset = Math.min(0, spacing.md - useSafeAreaInsets().bottom);
  useReadPosition(thread, messages.at(-1)?.id);

  function sendText(text: string): Promise<void> {
    restoreAnchor();
    return delivery.sendText(text);
  }

  return (
    <KeyboardAvoidingView
      automaticOffset
      behavior="padding"
      keyboardVerticalOffset={keyboardOffset}
      style={styles.screen}
    >
      <ThreadActions thread={thread} />
      <Column gap="sm" style={styles.header}>
        <ListingHeader thread={thread} />
        <QueryBanner query={query} />
      </Column>
      <FlashList
        {...listProps}
        data={rows}
        keyExtractor={(row) => row.key}
        renderItem={({ item }) =>
          item.kind === 'sent' ? (
            <SentMessage row={item} otherUserName={thread.otherUser.displayName} />
          ) : (
            <UnsentMessage
              message={item.message}
              onRetry={() => delivery.retryMessage(item.message)}
              onDelete={() => delivery.removeMessage(item.message)}
            />
          )
        }
        maintainVisibleContentPosition={{ startRenderingFromBottom: true }}
        onStartReached={() => loadNextPage(paging)}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          paging.hasNextPage ? (
            <TextButton
              label="Show earlier messages"
              disabled={paging.isFetching}
              onPress={() => loadNextPage(paging)}
            />
          ) : (
            <>
              <ScamNotice viewerRole={thread.viewerRole} />
              {rows.length === 0 && thread.status === 'open' && firstMessagePrompt}
            </>
          )
        }
      />
      <BottomBar>
        {thread.status === 'open' ? (
          <Composer userId={userId} threadId={thread.id} onSend={sendText} />
        ) : (
          <ClosedNotice thread={thread} />
        )}
      </BottomBar>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
});
