import { act, screen } from '@testing-library/react-native';

import { outboxStore } from '@/db/outbox';
import { testUser } from '@test/fixtures/accounts';
import { buildMessage, buildThread, THREAD_ID } from '@test/fixtures/messages';
import { mockServer } from '@test/mockServer';
import { getLatestSocket, MockSocket } from '@test/mockSocket';
import { renderApp } from '@test/renderApp';

function renderInbox(threads, nextOffset = null) {
  mockServer
    .onGet('/threads', { params: { offset: 0 } })
    .reply(200, { items: threads, nextOffset });
  return renderApp({ path: 'messages', isSignedIn: true });
}

function storeUnsentMessage(userId) {
  const messages = [{ clientId: 'unsent', text: 'Any damage?' }];
  return outboxStore.saveRecord(`${userId}/${THREAD_ID}`, {
    userId,
    threadId: THREAD_ID,
    messages,
  });
}

test('a row has the other user, the unread count and the last message', async () => {
  await renderInbox([buildThread({ unreadCount: 2 })]);

  const name = /^Test Seller, 2 unread messages, 1978 Cessna .*It is still available\.$/;
  expect(await screen.findByRole('button', { name })).toBeVisible();
});

test('the user’s own last message is previewed on one line', async () => {
  const lastMessage = buildMessage({ senderId: testUser.id, text: 'Hello,\n\nAny damage?' });

  await renderInbox([buildThread({ lastMessage })]);

  expect(await screen.findByRole('button', { name: /You: Hello, Any damage\?$/ })).toBeVisible();
});

test('a thread whose first message failed is listed', async () => {
  await storeUnsentMessage(testUser.id);

  await renderInbox([buildThread({ lastMessage: null })]);

  expect(await screen.findByText('Not sent: Any damage?')).toBeVisible();
});

test('neither an empty thread nor another account’s unsent message is listed', async () => {
  await storeUnsentMessage(testUser.id + 1);

  await renderInbox([buildThread({ lastMessage: null })]);

  expect(await screen.findByText('No messages yet')).toBeVisible();
});

test('a page without a listed thread still leads to the next page', async () => {
  const lastPage = { items: [buildThread({ id: 'older' })], nextOffset: null };
  mockServer.onGet('/threads', { params: { offset: 30 } }).reply(200, lastPage);
  const { user } = await renderInbox([buildThread({ lastMessage: null })], 30);

  await user.press(await screen.findByRole('button', { name: 'Show older conversations' }));

  expect(await screen.findByText('It is still available.')).toBeVisible();
});

test('a signed-out user gets a prompt and no socket', async () => {
  await renderApp({ path: 'messages' });

  expect(await screen.findByText('Sign in to see your messages')).toBeVisible();
  expect(MockSocket.instances).toEqual([]);
});

test('an incoming message updates the badges of the tab and the inbox button', async () => {
  mockServer.onGet('/threads/unread-count').reply(200, { unreadCount: 0 });
  await renderApp({ path: 'classifieds', isSignedIn: true });
  await screen.findByRole('button', { name: 'Messages' });
  mockServer.onGet('/threads/unread-count').reply(200, { unreadCount: 1 });

  await act(() => getLatestSocket().emitEvent({ type: 'message', message: buildMessage() }));

  expect(await screen.findByLabelText('Messages, 1 unread message')).toBeVisible();
  expect(screen.getByLabelText('Classifieds, 1 unread message')).toBeVisible();
});

test('signing out closes the socket', async () => {
  const { user } = await renderApp({ path: 'profile', isSignedIn: true });

  await user.press(await screen.findByRole('button', { name: 'Sign out' }));

  expect(getLatestSocket().close).toHaveBeenCalled();
});
