import type { ReactNode } from 'react';

import type { ThreadSummary } from '@/core/api/generated';
import { useBlockMutation } from '@/core/messages/queries';
import { Banner } from '@/ui/Banner';

/** Replaces the composer in a thread that accepts no messages. */
export function ClosedNotice({ thread }: { thread: ThreadSummary }): ReactNode {
  const { mutate: setBlocked } = useBlockMutation(thread.id);
  if (thread.status !== 'blocked_by_viewer') {
    return (
      <Banner
        tone="neutral"
        icon="message-off-outline"
        title="You can’t send messages in this conversation."
      />
    );
  }
  return (
    <Banner
      tone="neutral"
      icon="account-cancel-outline"
      title={`You blocked ${thread.otherUser.displayName}`}
      action={{ label: 'Unblock', onPress: () => setBlocked(false) }}
    />
  );
}
