import { signIn } from '../support/account';
import { getSampleId, test } from '../support/listings';
import { getComposer, postMessage, sendText, startThread } from '../support/messages';
import {
  captureScreen,
  captureWithText,
  expect,
  failRequests,
  suspendRequests,
} from '../support/test';

/** Signs `page` in as the buyer of a thread with unread replies. */
async function setUpConversation(page, createUser) {
  const buyer = await createUser('Test Buyer');
  const seller = await createUser('Test Aircraft Sales and Leasing of Northern Nevada');
  const listingId = await seller.publishListing();
  const threadId = await startThread(
    buyer,
    listingId,
    'Is it still available? Any damage history?',
  );
  await postMessage(seller, threadId, 'It is, and no damage.');
  await postMessage(seller, threadId, 'The annual was in October. Your mechanic is welcome.');
  await signIn(page, buyer.account);
  return { buyer, seller, listingId, threadId };
}

test('badges and the inbox @dense', async ({ page, context, createUser }) => {
  const { buyer } = await setUpConversation(page, createUser);
  await startThread(buyer, getSampleId(3), 'Could you send the last three logbook pages?');
  const ownListingId = await buyer.publishListing({ model: '152', year: 1978, priceUsd: 47_000 });
  await startThread(await createUser('Test Student'), ownListingId, 'Can I see it on Saturday?');
  await page.goto('/classifieds');
  await expect(page.getByLabel('Messages, 3 unread messages')).toBeVisible();
  await captureWithText(page, '$47,000', 'messages-badges');
  await page.getByLabel('Messages, 3 unread messages').click();
  await captureWithText(page, 'Test Student', 'messages-inbox');
  await context.setOffline(true);
  await captureWithText(page, "You're offline", 'messages-inbox-offline');
});

test('inbox while signed out and empty', async ({ page }) => {
  await page.goto('/messages');
  await captureWithText(page, 'Sign in to see your messages', 'messages-inbox-signed-out');
  await signIn(page);
  await page.reload();
  await captureWithText(page, 'No messages yet', 'messages-inbox-empty');
});

for (const [name, path] of [
  ['messages-inbox', '/messages'],
  ['messages-thread', `/messages/${getSampleId(1)}`],
]) {
  test(`${name} while loading and failed`, async ({ page }) => {
    await signIn(page);
    await suspendRequests(page, '/threads{*,/**}');
    await page.goto(path);
    await expect(page.getByRole('progressbar')).toBeVisible();
    await captureScreen(page, `${name}-loading`);
    await failRequests(page, '/threads{*,/**}');
    await page.reload();
    await captureWithText(page, 'Retry', `${name}-error`);
  });
}

test('a new thread @dense', async ({ page }) => {
  await signIn(page);
  await page.goto(`/listings/${getSampleId(1)}`);
  await captureWithText(page, 'Contact seller', 'messages-contact');
  await page.getByRole('button', { name: 'Contact seller' }).click();
  await captureWithText(page, 'Watch for deposit and escrow scams', 'messages-thread-new');
  await getComposer(page).fill('Please send the logbooks. '.repeat(160));
  await captureWithText(page, 'too long', 'messages-thread-too-long');
});

test('the sample thread and a failed message @dense', async ({ page, context }) => {
  await signIn(page, { email: 'buyer@example.com', displayName: 'Test Buyer' });
  await page.goto('/messages');
  await page.getByRole('button', { name: 'Sample Private Owner' }).click();
  await captureWithText(page, '$98,000', 'messages-thread');
  await context.setOffline(true);
  await sendText(page, 'Thursday at nine, then.');
  await expect(page.getByRole('button', { name: 'Retry' })).toBeInViewport();
  await captureWithText(page, 'Not sent', 'messages-thread-not-sent');
});

test('report, block and the end of a thread @dense', async ({ page, createUser }) => {
  const { seller, listingId, threadId } = await setUpConversation(page, createUser);
  page.on('dialog', (dialog) => dialog.accept());
  await page.goto(`/messages/${threadId}`);
  await seller.updateListing(listingId, { state: 'sold' });
  await captureWithText(page, 'Sold', 'messages-thread-sold');
  await page.getByRole('button', { name: 'Report conversation' }).click();
  await page.getByText('Scam or fraud').click();
  await captureWithText(page, 'Send report', 'messages-thread-report');
  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'Block Test' }).click();
  await captureWithText(page, 'You blocked', 'messages-thread-blocked');
  await page.getByRole('button', { name: 'Unblock' }).click();
  await seller.sendRequest('DELETE', `/listings/${listingId}`);
  await seller.sendRequest('PUT', `/threads/${threadId}/block`);
  await captureWithText(page, 'You can’t send messages', 'messages-thread-closed');
  await page.goto(`/messages/${getSampleId(1)}`);
  await captureWithText(page, 'no longer available', 'messages-thread-deleted');
});
