import { expect, test } from '@playwright/test';

// The first request builds the bundle, which takes longer than a test's timeout allows.
test('the app starts', async ({ page }) => {
  await page.goto('/');

  await expect(page.getByRole('button', { name: 'I understand' })).toBeVisible();
});
