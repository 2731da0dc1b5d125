import { signIn } from '../support/account';
import { SERVER_URL } from '../support/addresses';
import { addPhotos, fillListingForm, test } from '../support/listings';
import { getComposer, postMessage, sendText, startThread } from '../support/messages';
import { expect } from '../support/test';

/** Signs `page` in as the buyer of a new thread. */
async function setUpThread(page, createUser) {
  const [buyer, seller] = [await createUser('Test Buyer'), await createUser()];
  const threadId = await startThread(buyer, await seller.publishListing());
  await signIn(page, buyer.account);
  return { seller, threadId };
}

test('a seller publishes a listing, exchanges messages live with a buyer and marks it sold', async ({
  page: sellerPage,
  browser,
  createUser,
}) => {
  const [buyer, seller] = [await createUser('Test Buyer'), await createUser()];
  const buyerPage = await browser.newPage();
  await signIn(sellerPage, seller.account);
  await signIn(buyerPage, buyer.account);

  await test.step('the seller publishes', async () => {
    await sellerPage.goto('/classifieds');
    await sellerPage.getByRole('button', { name: 'Sell an aircraft' }).click();
    await fillListingForm(sellerPage);
    await addPhotos(sellerPage, 1);
    await sellerPage.getByRole('button', { name: 'Publish' }).click();
    await expect(sellerPage.getByRole('button', { name: 'Mark sold' })).toBeVisible();
    await sellerPage.goBack();
  });

  await test.step('the buyer asks', async () => {
    await buyerPage.goto('/classifieds');
    await buyerPage.getByText('Sitka, AK').click();
    await buyerPage.getByRole('button', { name: 'Contact seller' }).click();
    await expect(buyerPage.getByText('Watch for deposit and escrow scams')).toBeVisible();
    await sendText(buyerPage, 'Would you take $82,000?');
  });

  await test.step('the seller sees the badges and answers', async () => {
    await expect(sellerPage.getByLabel('Classifieds, 1 unread message')).toBeVisible();
    await sellerPage.getByRole('button', { name: 'Messages, 1 unread message' }).click();
    await sellerPage.getByRole('button', { name: 'Test Buyer, 1 unread message' }).click();
    await sendText(sellerPage, 'I can do $83,500.');
    await expect(buyerPage.getByLabel('Test Seller: I can do $83,500.')).toBeInViewport();
    await sendText(buyerPage, 'Agreed.');
    await expect(sellerPage.getByLabel('Test Buyer: Agreed.')).toBeInViewport();
    await expect(sellerPage.getByLabel('unread message')).toHaveCount(0);
  });

  await test.step('the seller marks it sold', async () => {
    await sellerPage.goto('/my-listings');
    await sellerPage.getByRole('button', { name: 'Mark sold' }).click();
    await expect(buyerPage.getByRole('button', { name: /\$85,000 Sold/ })).toBeVisible();
  });

  const params = { recipient: seller.account.email };
  const response = await sellerPage.request.get(`${SERVER_URL}/dev/mail`, { params });
  expect(await response.json()).toMatchObject([
    { text: expect.stringContaining('> Would you take $82,000?') },
  ]);
  await buyerPage.close();
});

test('a failed message survives a restart and is sent once', async ({ page, createUser }) => {
  const { seller, threadId } = await setUpThread(page, createUser);
  const messagesPath = `/threads/${threadId}/messages`;
  await page.goto(`/messages/${threadId}`);
  await expect(getComposer(page)).toBeVisible();

  await page.context().setOffline(true);
  await sendText(page, 'Any damage history?');
  await expect(page.getByText('Not sent')).toBeVisible();
  await page.context().setOffline(false);
  await page.goto('/messages');
  await page.getByText('Not sent: Any damage history?').click();
  await page.getByRole('button', { name: 'Retry' }).click();

  await expect
    .poll(async () => (await (await seller.sendRequest('GET', messagesPath)).json()).items)
    .toMatchObject([{ text: 'Any damage history?' }, { text: 'Is it still available?' }]);
  await expect(page.getByText('Not sent')).toHaveCount(0);
});

test('a reconnection catches up on missed messages', async ({ page, createUser }) => {
  const { seller, threadId } = await setUpThread(page, createUser);
  let isSocketAllowed = false;
  await page.routeWebSocket(/threads\/events$/, (socket) =>
    isSocketAllowed ? socket.connectToServer() : socket.close(),
  );
  await page.goto(`/messages/${threadId}`);
  await expect(getComposer(page)).toBeVisible();

  await postMessage(seller, threadId, 'Yes, it is.');
  isSocketAllowed = true;

  await expect(page.getByText('Yes, it is.')).toBeVisible();
});

test('a long thread opens at its end and scrolls to its start', async ({ page, createUser }) => {
  const { seller, threadId } = await setUpThread(page, createUser);
  for (let number = 1; number <= 58; number++)
    await postMessage(seller, threadId, `Item ${number}`);
  await page.goto(`/messages/${threadId}`);
  await expect(page.getByText('Item 58')).toBeInViewport();
  await postMessage(seller, threadId, 'That is all.');
  await expect(page.getByText('That is all.')).toBeInViewport();
  await page.getByText('That is all.').hover();

  await expect(async () => {
    await page.mouse.wheel(0, -1500);
    await expect(page.getByText('Is it still available?')).toBeInViewport({ timeout: 500 });
  }).toPass();

  const readResponse = page.waitForResponse('**/read-position');
  await postMessage(seller, threadId, 'One more item.');
  await readResponse;
  await expect(page.getByText('Is it still available?')).toBeInViewport();

  await sendText(page, 'Thank you.');
  await expect(page.getByLabel('You: Thank you.')).toBeInViewport();
});

test('the newest message stays in view when it is tall and when the viewport shrinks', async ({
  page,
  createUser,
}) => {
  const { seller, threadId } = await setUpThread(page, createUser);
  await page.goto(`/messages/${threadId}`);
  await expect(getComposer(page)).toBeVisible();

  await postMessage(seller, threadId, 'Logbook entry\n'.repeat(40));
  await postMessage(seller, threadId, 'That is all.');
  await expect(page.getByText('That is all.')).toBeInViewport();
  await page.setViewportSize({ width: 390, height: 480 });

  await expect(page.getByText('That is all.')).toBeInViewport();
});

test('a block closes the thread live', async ({ page, createUser }) => {
  const { seller, threadId } = await setUpThread(page, createUser);
  await page.goto(`/messages/${threadId}`);
  await expect(getComposer(page)).toBeVisible();

  await seller.sendRequest('PUT', `/threads/${threadId}/block`);

  await expect(page.getByText('You can’t send messages in this conversation.')).toBeVisible();
});
