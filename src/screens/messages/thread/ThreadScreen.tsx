import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { QueryPlaceholder } from '@/components/QueryState';
import { useSession } from '@/core/accounts/hooks';
import { getProblem } from '@/core/api/problem';
import { useMessagesQuery, useThreadQuery } from '@/core/messages/queries';
import { ScrollScreen } from '@/ui/Screen';
import { Skeleton, SkeletonBlock } from '@/ui/Skeleton';
import { Column } from '@/ui/Stack';

import { MessagesSignInPrompt } from '../MessagesSignInPrompt';
import { Conversation } from './Conversation';

const skeleton = (
  <Skeleton>
    <SkeletonBlock height={64} />
    <Column align="flex-end">
      <SkeletonBlock width="70%" height={56} />
    </Column>
    <SkeletonBlock width="75%" height={76} />
    <Column align="flex-end">
      <SkeletonBlock width="50%" height={38} />
    </Column>
  </Skeleton>
);

export function ThreadScreen({ route }: StaticScreenProps<{ threadId: string }>): ReactNode {
  const { threadId } = route.params;
  const { user } = useSession();
  if (!user) return <MessagesSignInPrompt />;
  return <ThreadLoader key={`${user.id}/${threadId}`} userId={user.id} threadId={threadId} />;
}

function ThreadLoader({ userId, threadId }: { userId: number; threadId: string }): ReactNode {
  const threadQuery = useThreadQuery(threadId);
  const messagesQuery = useMessagesQuery(threadId);
  const query = {
    data: messagesQuery.data,
    error: threadQuery.error ?? messagesQuery.error,
    refetch: () => Promise.all([threadQuery.refetch(), messagesQuery.refetch()]),
  };
  if (!threadQuery.data || !messagesQuery.data || getProblem(query.error).kind === 'notFound') {
    return (
      <ScrollScreen>
        <QueryPlaceholder query={query} skeleton={skeleton} />
      </ScrollScreen>
    );
  }
  return (
    <Conversation
      userId={userId}
      thread={threadQuery.data}
      messages={messagesQuery.data}
      query={query}
      paging={messagesQuery}
    />
  );
}
