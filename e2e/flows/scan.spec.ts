import { drawAircraft, mockCamera, takePhoto } from '../support/camera';
import { expect, test } from '../support/test';

test('a photographed tail number opens its aircraft', async ({ page }) => {
  await mockCamera(page, 'N12345');
  await page.goto('/scan');

  await takePhoto(page);
  await page.getByRole('button', { name: /N12345.*1978 Cessna 172N/ }).click();

  await expect(page).toHaveURL(/aircraft\/N12345/);
});

test('a large library photo is reduced and read', async ({ page }) => {
  const buffer = Buffer.from(drawAircraft('N12345', { scale: 2 }));
  await page.goto('/scan');

  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose a photo' }).click();
  await (await fileChooser).setFiles({ name: 'ramp.svg', mimeType: 'image/svg+xml', buffer });

  await expect(page.getByRole('button', { name: /N12345.*1978 Cessna 172N/ })).toBeVisible();
  await expect(page.getByAltText('Your photo')).toHaveJSProperty('naturalHeight', 1600);
});

test('acceptance check 2: with the camera denied, Scan explains and offers manual entry', async ({
  page,
}) => {
  // Chromium denies every permission that is not in the list.
  await page.context().grantPermissions([]);
  await page.goto('/search');

  await page.getByRole('button', { name: 'Scan', exact: true }).click();
  await expect(page.getByText('Camera access is off')).toBeVisible();
  await page.getByLabel('Tail number', { exact: true }).fill('n-12345');
  await page.getByRole('button', { name: 'Look up' }).click();

  await expect(page).toHaveURL(/aircraft\/N12345/);
});
