import { randomUUID } from 'node:crypto';

import { createUniqueEmail } from './account';
import { SERVER_URL } from './addresses';
import { test as baseTest, expect } from './test';

/** `number` is the 1-based row of server/dev/samples/listings.csv, or a photo's position. */
export function getSampleId(number) {
  return `00000000-0000-4000-8000-${number.toString(16).padStart(12, '0')}`;
}

async function getSamplePhoto(request, number) {
  const url = `${SERVER_URL}/listings/${getSampleId(24)}/photos/${getSampleId(number)}`;
  const buffer = await (await request.get(url)).body();
  return { name: `${number}.jpg`, mimeType: 'image/jpeg', buffer };
}

/** A new user who acts through the API. */
async function createApiUser(request, displayName) {
  const account = { email: createUniqueEmail(), displayName };
  const response = await request.post(`${SERVER_URL}/dev/sign-in`, { data: account });
  const headers = { Authorization: `Bearer ${(await response.json()).token}` };

  function sendRequest(method, path, options = {}) {
    return request.fetch(SERVER_URL + path, {
      method,
      headers,
      failOnStatusCode: true,
      ...options,
    });
  }

  async function publishListing(overrides = {}) {
    const id = randomUUID();
    const data = {
      id,
      make: 'Cessna',
      model: '172S',
      year: 2006,
      priceUsd: 240_000,
      totalTimeHr: 3120,
      location: 'Reno, NV',
      description: 'Always hangared, with complete logbooks.',
      ...overrides,
    };
    await sendRequest('POST', '/listings', { data });
    const multipart = { image: await getSamplePhoto(request, 1 + (data.year % 3)) };
    await sendRequest('PUT', `/listings/${id}/photos/${randomUUID()}`, { multipart });
    await updateListing(id, { state: 'active' });
    return id;
  }

  function updateListing(id, data) {
    return sendRequest('PATCH', `/listings/${id}`, { data });
  }

  return { account, sendRequest, publishListing, updateListing };
}

/** `createUser` returns a user whose account and listings are deleted after the test. */
export const test = baseTest.extend({
  createUser: async ({ request }, runTest) => {
    const users = [];
    await runTest(async (displayName = 'Test Seller') => {
      users.push(await createApiUser(request, displayName));
      return users.at(-1);
    });
    for (const user of users) await user.sendRequest('DELETE', '/me');
  },
});

export async function addPhotos(page, photoCount) {
  const numbers = Array.from({ length: photoCount }, (_, index) => index + 1);
  const files = await Promise.all(numbers.map((number) => getSamplePhoto(page.request, number)));
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Add photos' }).click();
  await (await fileChooser).setFiles(files);
  await expect(page.getByText(`${photoCount} of 10`)).toBeVisible();
}

export async function fillListingForm(page) {
  await page.getByLabel('Tail number (optional)').fill('n-12345');
  await expect(page.getByText('Registered as a 1978 Cessna 172N')).toBeVisible();
  await page.getByLabel('Total time').fill('4,312.6');
  await page.getByLabel('Engine time', { exact: true }).fill('860');
  await page.getByLabel('Asking price').fill('$85,000');
  await page.getByLabel('Location').fill('Sitka, AK');
  await page.getByLabel('Description').fill('Always hangared, with complete logbooks.');
}
