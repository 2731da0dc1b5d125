import { buildPurchase } from '../../test/fixtures/accounts';
import {
  becomePaid,
  createUniqueEmail,
  getLatestSignInCode,
  signIn,
  updateCredentials,
  updateStoreAccount,
} from '../support/account';
import { SERVER_URL } from '../support/addresses';
import { captureScreen, expect, failRequests, suspendRequests, test } from '../support/test';

const TRIAL_LABEL = 'Start 7-day free trial';

async function captureState(page, name, expectedText) {
  await expect(page.getByText(expectedText).filter({ visible: true }).first()).toBeVisible();
  await captureScreen(page, name);
}

test('sign-in @dense', async ({ page }) => {
  const email = createUniqueEmail();
  await page.goto('/sign-in');
  await captureState(page, 'sign-in-email', 'Send code');

  await page.getByRole('button', { name: 'Send code' }).click();
  await captureState(page, 'sign-in-email-invalid', 'Enter a valid email address.');

  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
  await captureState(page, 'sign-in-code', 'Check your email');

  const code = await getLatestSignInCode(page, email);
  await page.getByLabel('6-digit code').fill(code === '123456' ? '654321' : '123456');
  await captureState(page, 'sign-in-code-wrong', 'That code isn’t right');

  await page.getByLabel('6-digit code').fill(code);
  await captureState(page, 'sign-in-name', 'Choose a name');
});

test('sign-in after the session has ended', async ({ page }) => {
  const { headers } = await signIn(page);
  await page.request.delete(`${SERVER_URL}/auth/session`, { headers });
  await page.goto('/profile');
  await captureState(page, 'sign-in-session-ended', 'Your session has ended');
});

test('paywall @dense', async ({ page }) => {
  await page.goto('/paywall');
  await captureState(page, 'paywall', TRIAL_LABEL);

  await page.getByRole('button', { name: 'Restore' }).click();
  await captureState(page, 'paywall-nothing-to-restore', 'Nothing to restore');

  await failRequests(page, '/entitlements');
  await page.getByRole('button', { name: TRIAL_LABEL }).click();
  await captureState(page, 'paywall-unverified', 'not unlocked yet');
});

for (const [name, mode, expectedText] of [
  ['paywall-purchasing', 'unresponsive', 'Purchasing…'],
  ['paywall-canceled', 'userCancels', 'Purchase canceled'],
  ['paywall-failed', 'paymentFails', 'didn’t go through'],
]) {
  test(name, async ({ page }) => {
    await updateStoreAccount(page, { mode });
    await page.goto('/paywall');
    await page.getByRole('button', { name: TRIAL_LABEL }).click();
    await captureState(page, name, expectedText);
  });
}

for (const [name, storeAccount, expectedText] of [
  ['paywall-trial-used', { hasUsedTrial: true }, 'Subscribe'],
  ['paywall-store-unavailable', { mode: 'unavailable' }, 'The store is unavailable'],
  ['paywall-no-plans', { mode: 'noPlans' }, 'aren’t sold in this version'],
]) {
  test(name, async ({ page }) => {
    await updateStoreAccount(page, storeAccount);
    await page.goto('/paywall');
    await captureState(page, name, expectedText);
  });
}

test('a subscriber who has been offline for 72 hours', async ({ page, context }) => {
  await updateCredentials(page, { purchase: buildPurchase({ verifiedAtMs: 0 }) });
  await updateStoreAccount(page, { mode: 'unavailable' });
  await page.goto('/profile');
  await captureState(page, 'profile-pro-paused', 'Pro is paused');

  await context.setOffline(true);
  await page.getByRole('button', { name: 'Pro is paused' }).click();
  await captureState(page, 'paywall-offline', 'The plans will load');
});

test('profile @dense', async ({ page }) => {
  await page.goto('/profile');
  await captureState(page, 'profile-signed-out', 'Not signed in');

  await signIn(page, { email: 'test.pilot@example.com' });
  await becomePaid(page, 'trial');
  await page.reload();
  await captureState(page, 'profile', 'Tailscope Pro trial');

  await page.getByRole('button', { name: 'Edit name' }).click();
  await captureState(page, 'profile-edit-name', 'Save name');
});

test('terms and privacy', async ({ page }) => {
  await page.goto('/terms');
  await captureState(page, 'profile-terms', 'A reference tool');

  await page.goto('/privacy');
  await captureState(page, 'profile-privacy', 'No ads, no tracking');
});

test('data sources', async ({ page }) => {
  await suspendRequests(page, '/datasets');
  await page.goto('/data-sources');
  await captureState(page, 'profile-data-sources-loading', 'Credits');

  await failRequests(page, '/datasets');
  await page.reload();
  await captureState(page, 'profile-data-sources-error', 'Couldn’t load this');

  await page.unrouteAll();
  await page.getByRole('button', { name: 'Retry' }).click();
  await captureState(page, 'profile-data-sources', 'Aircraft registry');
});
