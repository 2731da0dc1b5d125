import { captureScreen, expect, freshInstallState, test } from '../support/test';

test.use({ storageState: freshInstallState });

test('onboarding @dense', async ({ page }) => {
  await page.goto('/');
  await expect(page.getByText('For reference only')).toBeVisible();
  await captureScreen(page, 'onboarding-disclaimer');

  await page.getByRole('button', { name: 'I understand' }).click();
  await expect(page.getByText('See traffic around you')).toBeVisible();
  await captureScreen(page, 'onboarding-location');
});
