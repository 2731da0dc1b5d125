import { randomUUID } from 'node:crypto';

/** `user` comes from the `createUser` fixture. */
export function postMessage(user, threadId, text) {
  const data = { clientId: randomUUID(), text };
  return user.sendRequest('POST', `/threads/${threadId}/messages`, { data });
}

export async function startThread(buyer, listingId, text = 'Is it still available?') {
  const response = await buyer.sendRequest('POST', '/threads', { data: { listingId } });
  const { id } = await response.json();
  await postMessage(buyer, id, text);
  return id;
}

export function getComposer(page) {
  return page.getByRole('textbox', { name: 'Message' });
}

export async function sendText(page, text) {
  await getComposer(page).fill(text);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
}
