import { act, screen, waitFor } from '@testing-library/react-native';

import { outboxStore } from '@/db/outbox';
import { testUser } from '@test/fixtures/accounts';
import { buildListingDetail, LISTING_ID } from '@test/fixtures/listings';
import { buildMessage, buildThread, THREAD_ID } from '@test/fixtures/messages';
import { listRequestBodies, mockServer } from '@test/mockServer';
import { getLatestSocket } from '@test/mockSocket';
import { renderApp, setForeground } from '@test/renderApp';

const threadUrl = `/threads/${THREAD_ID}`;
const messagesUrl = `${threadUrl}/messages`;
const QUESTION = 'Any damage history?';

let thread;
let messages;

function storeMessage(overrides) {
  messages = [buildMessage({ id: messages.length + 1, ...overrides }), ...messages];
  return messages[0];
}

function acceptMessage({ data }) {
  return [201, storeMessage({ ...JSON.parse(data), senderId: testUser.id })];
}

beforeEach(() => {
  thread = buildThread();
  messages = [buildMessage()];
  mockServer.onGet(threadUrl).reply(() => [200, thread]);
  mockServer.onGet(messagesUrl).reply(() => [200, { items: messages, nextCursor: null }]);
  mockServer.onPost(messagesUrl).reply(acceptMessage);
});

async function renderThread() {
  const result = await renderApp({ path: `messages/${THREAD_ID}`, isSignedIn: true });
  await screen.findByText('It is still available.');
  return result;
}

async function restartApp() {
  await screen.unmount();
  return renderThread();
}

async function emitEvent(event) {
  await act(() => getLatestSocket().emitEvent(event));
}

async function sendText(user, text = QUESTION) {
  await user.paste(screen.getByLabelText('Message'), text);
  await user.press(screen.getByRole('button', { name: 'Send' }));
}

async function renderFailedMessage() {
  mockServer.onPost(messagesUrl).networkError();
  const { user } = await renderThread();
  await sendText(user);
  await screen.findByText(/^Not sent · Can’t reach Tailscope/);
  return user;
}

async function expectEmptyOutbox() {
  await waitFor(async () => expect((await outboxStore.listRecords()).records).toEqual([]));
}

test('Contact seller opens the thread with the scam notice', async () => {
  mockServer.onGet(`/listings/${LISTING_ID}`).reply(200, buildListingDetail());
  mockServer.onPost('/threads', { listingId: LISTING_ID }).reply(200, thread);
  const { user } = await renderApp({ path: `listings/${LISTING_ID}`, isSignedIn: true });

  await user.press(await screen.findByRole('button', { name: 'Contact seller' }));

  expect(await screen.findByText('Watch for deposit and escrow scams')).toBeOnTheScreen();
});

describe('sending', () => {
  test('a message appears once after its response and its event', async () => {
    const { user } = await renderThread();

    await sendText(user);
    await waitFor(() => expect(messages).toHaveLength(2));
    await emitEvent({ type: 'message', message: messages[0] });

    await expectEmptyOutbox();
    expect(screen.getAllByText(QUESTION)).toHaveLength(1);
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
  });

  test('a second message waits for the first', async () => {
    const firstResponse = Promise.withResolvers();
    mockServer
      .onPost(messagesUrl)
      .reply((request) => firstResponse.promise.then(() => acceptMessage(request)));
    const { user } = await renderThread();

    await sendText(user, 'First');
    await sendText(user, 'Second');
    await waitFor(() => expect(screen.getAllByText('Sending…')).toHaveLength(2));
    expect(listRequestBodies('post', messagesUrl)).toMatchObject([{ text: 'First' }]);

    firstResponse.resolve();
    await expectEmptyOutbox();
    expect(messages[0].text).toBe('Second');
  });

  test('a failed message survives a restart and is retried with its client id', async () => {
    await renderFailedMessage();
    const { user } = await restartApp();
    mockServer.onPost(messagesUrl).reply(acceptMessage);

    await user.press(await screen.findByRole('button', { name: 'Retry' }));

    await expectEmptyOutbox();
    const [firstBody, ...laterBodies] = listRequestBodies('post', messagesUrl);
    expect(laterBodies).toEqual([firstBody]);
  });

  test('a message whose response was lost leaves the outbox with its event', async () => {
    await renderFailedMessage();
    const [body] = listRequestBodies('post', messagesUrl);

    await emitEvent({ type: 'message', message: storeMessage({ ...body, senderId: testUser.id }) });

    await expectEmptyOutbox();
    expect(screen.queryByText(/Not sent/)).toBeNull();
  });

  test('a failed message can be deleted', async () => {
    const user = await renderFailedMessage();

    await user.press(screen.getByRole('button', { name: 'Delete' }));

    await waitFor(() => expect(screen.queryByText(QUESTION)).toBeNull());
  });

  test('the text returns to the composer if the device cannot store it', async () => {
    const { user } = await renderThread();
    jest.spyOn(outboxStore, 'updateRecord').mockRejectedValueOnce(new Error('disk full'));

    await sendText(user);

    expect(await screen.findByText(/Couldn’t save to this device/)).toBeVisible();
    expect(screen.getByLabelText('Message')).toHaveDisplayValue(QUESTION);
  });

  test('typed text survives a restart', async () => {
    const { user } = await renderThread();
    await user.paste(screen.getByLabelText('Message'), QUESTION);

    await restartApp();

    expect(await screen.findByDisplayValue(QUESTION)).toBeVisible();
  });

  test('text over the limit cannot be sent', async () => {
    const { user } = await renderThread();

    await user.paste(screen.getByLabelText('Message'), 'x'.repeat(4012));

    expect(screen.getByText('This message is 12 characters too long.')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });
});

describe('receiving', () => {
  test('opening the thread marks it read up to its newest message', async () => {
    thread.unreadCount = 2;
    storeMessage({ text: 'Call me.' });

    await renderThread();

    await waitFor(() =>
      expect(listRequestBodies('put', `${threadUrl}/read-position`)).toEqual([{ messageId: 2 }]),
    );
  });

  test('an event shows its message without waiting for a refetch', async () => {
    await renderThread();
    mockServer.onGet(messagesUrl).reply(() => new Promise(() => {}));

    await emitEvent({ type: 'message', message: storeMessage({ text: 'Call me.' }) });

    expect(await screen.findByLabelText('Test Seller: Call me.')).toBeOnTheScreen();
  });

  test('the socket closes in the background, and the next one catches up', async () => {
    await renderThread();

    await setForeground(false);
    expect(getLatestSocket().close).toHaveBeenCalled();

    await setForeground(true);
    storeMessage({ text: 'Call me.' });
    await emitEvent({ type: 'ready' });
    expect(await screen.findByText('Call me.')).toBeOnTheScreen();
  });

  test('a deleted thread is no longer shown', async () => {
    await renderThread();
    const message = 'This conversation is no longer available.';
    mockServer.onGet(threadUrl).reply(404, { message });

    await emitEvent({ type: 'change' });

    expect(await screen.findByText(message)).toBeVisible();
    expect(screen.queryByText('It is still available.')).toBeNull();
    expect(screen.queryByRole('button', { name: 'Report conversation' })).toBeNull();
  });
});

describe('safety', () => {
  test('blocking replaces the composer until the user unblocks', async () => {
    const replyWithStatus = (status) => () => {
      thread = buildThread({ status });
      return [204];
    };
    mockServer.onPut(`${threadUrl}/block`).reply(replyWithStatus('blocked_by_viewer'));
    mockServer.onDelete(`${threadUrl}/block`).reply(replyWithStatus('open'));
    const { user } = await renderThread();

    await user.press(screen.getByRole('button', { name: 'Block Test Seller' }));
    await screen.findByText('You blocked Test Seller');
    expect(screen.queryByLabelText('Message')).toBeNull();

    await user.press(screen.getByRole('button', { name: 'Unblock' }));
    expect(await screen.findByLabelText('Message')).toBeVisible();
  });

  test('a closed thread can still be reported', async () => {
    thread.status = 'closed';
    mockServer.onPost(`${threadUrl}/reports`, { reason: 'scam', comment: '' }).reply(204);
    const { user } = await renderThread();

    await user.press(screen.getByRole('button', { name: 'Report conversation' }));
    await user.press(screen.getByRole('radio', { name: /Scam or fraud/ }));
    await user.press(screen.getByRole('button', { name: 'Send report' }));

    expect(await screen.findByText('Report sent. Thank you.')).toBeVisible();
  });
});
