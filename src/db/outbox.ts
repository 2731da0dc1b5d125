import { useCallback } from 'react';
import { z } from 'zod';

import type { MessageCreate } from '@/core/api/generated';

import { useRecord, useRecordList, useUpdateRecord } from './recordHooks';
import { createRecordStore } from './recordStore';

/** Per user and thread, the messages that the server has not acknowledged, oldest first. */
export const outboxStore = createRecordStore({
  name: 'outbox',
  schemaVersion: 1,
  schema: z.object({
    userId: z.number(),
    threadId: z.string(),
    messages: z.array(z.object({ clientId: z.string(), text: z.string() })),
  }),
});

const NO_MESSAGES: MessageCreate[] = [];

type Outbox = {
  unsentMessages: MessageCreate[];
  /** Rejects if the device cannot store `message`. */
  addMessage: (message: MessageCreate) => Promise<unknown>;
  removeMessage: (message: MessageCreate) => void;
};

export function useOutbox(userId: number, threadId: string): Outbox {
  const id = `${userId}/${threadId}`;
  const { data } = useRecord(outboxStore, id);
  const { mutate, mutateAsync } = useUpdateRecord(outboxStore);

  function addMessage(message: MessageCreate): Promise<unknown> {
    return mutateAsync({
      id,
      update: (stored) => ({ userId, threadId, messages: [...(stored?.messages ?? []), message] }),
    });
  }

  const removeMessage = useCallback(
    ({ clientId }: MessageCreate) =>
      mutate({
        id,
        update: (stored) => {
          const messages = stored?.messages.filter((message) => message.clientId !== clientId);
          return stored && messages?.length ? { ...stored, messages } : null;
        },
      }),
    [mutate, id],
  );

  return { unsentMessages: data?.messages ?? NO_MESSAGES, addMessage, removeMessage };
}

export function useUnsentMessagesByThreadId(userId: number): Map<string, MessageCreate[]> {
  const records = useRecordList(outboxStore).data?.records ?? [];
  return new Map(
    records
      .filter((record) => record.userId === userId)
      .map((record) => [record.threadId, record.messages]),
  );
}
