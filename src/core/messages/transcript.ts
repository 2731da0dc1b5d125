import dayjs from 'dayjs';

import type { MessageCreate, ThreadMessage } from '../api/generated';

/** One sender's consecutive messages share a time label while they are at most this far apart. */
const GROUP_INTERVAL_MS = 5 * 60 * 1000;

export type SentRow = {
  kind: 'sent';
  key: string;
  message: ThreadMessage;
  isOwn: boolean;
  isFirstOfDay: boolean;
  isLastOfGroup: boolean;
};
export type TranscriptRow = SentRow | { kind: 'unsent'; key: string; message: MessageCreate };

function isSameDay(first: ThreadMessage, second: ThreadMessage): boolean {
  return dayjs(first.sentAt).isSame(second.sentAt, 'day');
}

function isSameGroup(first: ThreadMessage, second: ThreadMessage): boolean {
  return (
    first.senderId === second.senderId &&
    Date.parse(second.sentAt) - Date.parse(first.sentAt) <= GROUP_INTERVAL_MS &&
    isSameDay(first, second)
  );
}

/** A message has the same key before and after the server stores it. */
function getRowKey(senderId: number, clientId: string): string {
  return `${senderId}/${clientId}`;
}

/** `messages` is oldest first. An unsent message that the server already has appears once. */
export function buildTranscript(
  messages: ThreadMessage[],
  unsentMessages: MessageCreate[],
  userId: number,
): TranscriptRow[] {
  const sentRows = messages.map((message, index): TranscriptRow => {
    const previous = messages[index - 1];
    const next = messages[index + 1];
    return {
      kind: 'sent',
      key: getRowKey(message.senderId, message.clientId),
      message,
      isOwn: message.senderId === userId,
      isFirstOfDay: !previous || !isSameDay(previous, message),
      isLastOfGroup: !next || !isSameGroup(message, next),
    };
  });
  const unsentRows = unsentMessages.map((message): TranscriptRow => ({
    kind: 'unsent',
    key: getRowKey(userId, message.clientId),
    message,
  }));
  const sentKeys = new Set(sentRows.map((row) => row.key));
  return [...sentRows, ...unsentRows.filter((row) => !sentKeys.has(row.key))];
}
