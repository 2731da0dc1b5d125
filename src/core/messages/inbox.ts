import type { MessageCreate, ThreadSummary } from '../api/generated';

export type InboxRow = { thread: ThreadSummary; preview: string; hasUnsentMessage: boolean };

function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ');
}

/** Omits a thread that the buyer opened without writing anything. */
export function buildInboxRows(
  threads: ThreadSummary[],
  unsentMessagesByThreadId: Map<string, MessageCreate[]>,
  userId: number,
): InboxRow[] {
  return threads.flatMap((thread): InboxRow[] => {
    const { lastMessage } = thread;
    const unsentMessage = unsentMessagesByThreadId
      .get(thread.id)
      ?.findLast(({ clientId }) => clientId !== lastMessage?.clientId);
    if (unsentMessage) {
      const preview = `Not sent: ${collapseWhitespace(unsentMessage.text)}`;
      return [{ thread, preview, hasUnsentMessage: true }];
    }
    if (!lastMessage) return [];
    const prefix = lastMessage.senderId === userId ? 'You: ' : '';
    const preview = prefix + collapseWhitespace(lastMessage.text);
    return [{ thread, preview, hasUnsentMessage: false }];
  });
}
