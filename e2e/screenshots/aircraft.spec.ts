import { becomePaid } from '../support/account';
import { captureScreen, expect, failRequests, suspendRequests, test } from '../support/test';

test('aircraft detail and performance @dense', async ({ page }) => {
  await page.goto('/aircraft/N12345');
  await expect(page.getByText(/\d+ airframe/)).toBeVisible();
  await captureScreen(page, 'aircraft');
  await page.getByText('FAA aircraft registry', { exact: true }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'aircraft-sources');
  await page.getByText('Typical empty').scrollIntoViewIfNeeded();
  await captureScreen(page, 'aircraft-weights');

  await page.getByRole('button', { name: 'Handbook tables' }).click();
  await page.getByRole('textbox', { name: 'Pressure altitude' }).fill('2,500');
  await captureScreen(page, 'performance');
  await page.getByRole('textbox', { name: 'Temperature' }).fill('45');
  await captureScreen(page, 'performance-refused');
  await page.getByRole('radio', { name: 'Cruise' }).click();
  await page.getByText('4,000', { exact: true }).first().scrollIntoViewIfNeeded();
  await captureScreen(page, 'performance-table');
});

const aircraftIdsByVariant = {
  model: 'cirrus-sr22',
  deregistered: 'N9152X',
  airliner: 'N738TL',
  helicopter: 'N444RH',
  homebuilt: 'N707RV',
  balloon: 'N88HB',
  drone: 'N140UA',
};

for (const [variant, aircraftId] of Object.entries(aircraftIdsByVariant)) {
  test(`aircraft detail, ${variant}`, async ({ page }) => {
    await page.goto(`/aircraft/${aircraftId}`);
    await expect(page.getByRole('heading', { name: 'Sources' })).toBeAttached();
    await captureScreen(page, `aircraft-${variant}`);
  });
}

test('aircraft detail, loading and failed', async ({ page }) => {
  await suspendRequests(page, '/aircraft/N12345');
  await page.goto('/aircraft/N12345');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'aircraft-loading');
  await failRequests(page, '/aircraft/N12345');
  await page.reload();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen(page, 'aircraft-failed');
});

test('type data @dense', async ({ page }) => {
  await page.goto('/aircraft/N320SR/type-data');
  await expect(page.getByText('Type Data is part of Pro')).toBeVisible();
  await captureScreen(page, 'type-data-locked');
  await becomePaid(page);
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Engine limits' })).toBeAttached();
  await captureScreen(page, 'type-data');
  await page.getByRole('button', { name: 'Find the current revision' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'type-data-basis');
});
