import {
  useMutation,
  useMutationState,
  useQueryClient,
  type MutationState,
} from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useEffect } from 'react';

import { sendMessage, type MessageCreate, type ThreadMessage } from '@/core/api/generated';
import { addMessageToCache } from '@/core/messages/cache';
import { useOutbox } from '@/db/outbox';

const mutationKey = ['sendMessage'];

type DeliveryAttempt = MutationState<unknown, Error, MessageCreate>;

/** Returns the latest attempt to send `message`, or undefined if none is still in memory. */
export function useDeliveryAttempt({ clientId }: MessageCreate): DeliveryAttempt | undefined {
  const attempts = useMutationState<DeliveryAttempt>({ filters: { mutationKey } });
  return attempts.findLast(({ variables }) => variables?.clientId === clientId);
}

type MessageDelivery = {
  unsentMessages: MessageCreate[];
  /** Resolves once the message is in the outbox, where it stays until the server has it. */
  sendText: (text: string) => Promise<void>;
  retryMessage: (message: MessageCreate) => void;
  removeMessage: (message: MessageCreate) => void;
};

export function useMessageDelivery(
  userId: number,
  threadId: string,
  messages: ThreadMessage[],
): MessageDelivery {
  const queryClient = useQueryClient();
  const { unsentMessages, addMessage, removeMessage } = useOutbox(userId, threadId);
  const { mutate: deliverMessage } = useMutation({
    mutationKey,
    // Mutations of one scope run in sequence, which keeps the messages in order.
    scope: { id: threadId },
    mutationFn: (message: MessageCreate) => sendMessage(threadId, message),
    onSuccess: (message) => {
      addMessageToCache(queryClient, message);
      removeMessage(message);
    },
  });

  // The server can have stored a message whose response was lost.
  useEffect(() => {
    const storedIds = new Set(messages.map(({ clientId }) => clientId));
    unsentMessages.filter(({ clientId }) => storedIds.has(clientId)).forEach(removeMessage);
  }, [messages, unsentMessages, removeMessage]);

  async function sendText(text: string): Promise<void> {
    const message = { clientId: randomUUID(), text };
    await addMessage(message);
    deliverMessage(message);
  }

  return { unsentMessages, sendText, retryMessage: deliverMessage, removeMessage };
}
