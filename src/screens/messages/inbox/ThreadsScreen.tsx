import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { QueryState } from '@/components/QueryState';
import { useSession } from '@/core/accounts/hooks';
import { loadNextPage } from '@/core/api/pages';
import { buildInboxRows } from '@/core/messages/inbox';
import { useThreadsQuery } from '@/core/messages/queries';
import { useUnsentMessagesByThreadId } from '@/db/outbox';
import { TextButton } from '@/ui/Button';
import { CardListItem } from '@/ui/Card';
import { EmptyState } from '@/ui/EmptyState';
import { PullToRefresh } from '@/ui/PullToRefresh';
import { useContentPadding } from '@/ui/Screen';
import { ListSkeleton } from '@/ui/Skeleton';
import { spacing } from '@/ui/theme';

import { MessagesSignInPrompt } from '../MessagesSignInPrompt';
import { ThreadRow } from './ThreadRow';

export function ThreadsScreen(): ReactNode {
  const { user } = useSession();
  return user ? <Inbox userId={user.id} /> : <MessagesSignInPrompt />;
}

function Inbox({ userId }: { userId: number }): ReactNode {
  const contentPadding = useContentPadding();
  const query = useThreadsQuery();
  const rows = buildInboxRows(query.data ?? [], useUnsentMessagesByThreadId(userId), userId);
  return (
    <FlashList
      data={rows}
      keyExtractor={({ thread }) => thread.id}
      renderItem={({ item, index }) => (
        <CardListItem isFirst={index === 0} isLast={index === rows.length - 1}>
          <ThreadRow {...item} />
        </CardListItem>
      )}
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={() => loadNextPage(query)}
      refreshControl={<PullToRefresh onRefresh={query.refetch} />}
      contentContainerStyle={contentPadding}
      ListHeaderComponent={<QueryState query={query} skeleton={<ListSkeleton hasIcons />} />}
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={query.data && !query.hasNextPage ? <EmptyInbox /> : null}
      ListFooterComponent={
        query.hasNextPage ? (
          <TextButton
            label="Show older conversations"
            disabled={query.isFetching}
            onPress={() => loadNextPage(query)}
          />
        ) : null
      }
    />
  );
}

function EmptyInbox(): ReactNode {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="message-outline"
      title="No messages yet"
      message="Contact a seller from a listing. Questions about your own listings arrive here too."
      action={{
        label: 'Browse Classifieds',
        onPress: () => navigation.navigate('Tabs', { screen: 'Classifieds' }, { pop: true }),
      }}
    />
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: spacing.sm } });
