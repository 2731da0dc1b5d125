import { STORE_ACCOUNT_KEY } from '../../dev/billing.fake';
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
import {
  captureWithText,
  failRequests,
  mockResponse,
  suspendRequests,
  test,
} from '../support/test';

const TRIAL_LABEL = 'Start 7-day free trial';

/** The fake store reads its account at each call, so this needs no page load. */
async function setStoreMode(page, mode) {
  await page.evaluate(
    ([key, value]) => localStorage.setItem(key, value),
    [STORE_ACCOUNT_KEY, JSON.stringify({ mode })],
  );
}

async function refuseNextRequest(page, path, status, json) {
  await mockResponse(page, path, { status, json }, { times: 1 });
}

test('sign-in @dense', async ({ page }) => {
  const email = createUniqueEmail();
  await page.clock.install();
  await page.goto('/sign-in');
  await captureWithText(page, 'Send code', 'sign-in-email');

  await page.getByRole('button', { name: 'Send code' }).click();
  await captureWithText(page, 'Enter a valid email address.', 'sign-in-email-invalid');

  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  const message = 'We couldn’t send the email. Try again later.';
  await refuseNextRequest(page, '/auth/code', 503, { message });
  await page.getByRole('button', { name: 'Send code' }).click();
  await captureWithText(page, message, 'sign-in-mail-failure');

  await page.getByRole('button', { name: 'Send code' }).click();
  await captureWithText(page, 'Check your email', 'sign-in-code');

  await page.clock.fastForward(30_000);
  await page.getByRole('button', { name: 'Resend code' }).click();
  await captureWithText(page, 'New code sent', 'sign-in-code-resent');

  const code = await getLatestSignInCode(page, email);
  await page.getByLabel('6-digit code').fill(code === '123456' ? '654321' : '123456');
  await captureWithText(page, 'That code isn’t right', 'sign-in-code-wrong');

  await page.getByLabel('6-digit code').fill(code);
  await captureWithText(page, 'Choose a name', 'sign-in-name');
});

test('sign-in after the session has ended', async ({ page }) => {
  const { headers } = await signIn(page);
  await page.request.delete(`${SERVER_URL}/auth/session`, { headers });
  await page.goto('/profile');
  await captureWithText(page, 'Your session has ended', 'sign-in-session-ended');
});

test('paywall @dense', async ({ page }) => {
  await page.goto('/paywall');
  await captureWithText(page, TRIAL_LABEL, 'paywall');

  await page.getByRole('button', { name: 'Restore' }).click();
  await captureWithText(page, 'Nothing to restore', 'paywall-nothing-to-restore');

  await failRequests(page, '/entitlements');
  await page.getByRole('button', { name: TRIAL_LABEL }).click();
  await captureWithText(page, 'not unlocked yet', 'paywall-unverified');

  await refuseNextRequest(page, '/entitlements', 422, { code: 'receipt_refused' });
  await page.getByRole('button', { name: 'Restore' }).click();
  await captureWithText(page, 'couldn’t be verified', 'paywall-refused');
});

test('paywall with a failing store', async ({ page }) => {
  await page.goto('/paywall');
  await page.getByRole('button', { name: TRIAL_LABEL }).waitFor();
  for (const [name, mode, buttonLabel, expectedText] of [
    ['paywall-canceled', 'userCancels', TRIAL_LABEL, 'Purchase canceled'],
    ['paywall-failed', 'paymentFails', TRIAL_LABEL, 'didn’t go through'],
    ['paywall-restore-failed', 'unavailable', 'Restore', 'Couldn’t restore'],
    ['paywall-purchasing', 'unresponsive', TRIAL_LABEL, 'Purchasing…'],
  ]) {
    await setStoreMode(page, mode);
    await page.getByRole('button', { name: buttonLabel }).click();
    await captureWithText(page, expectedText, name);
  }
});

for (const [name, storeAccount, expectedText] of [
  ['paywall-loading', { mode: 'unresponsive' }, 'Compliance reports'],
  ['paywall-trial-used', { hasUsedTrial: true }, 'Subscribe'],
  ['paywall-store-unavailable', { mode: 'unavailable' }, 'The store is unavailable'],
  ['paywall-no-plans', { mode: 'noPlans' }, 'aren’t sold in this version'],
]) {
  test(name, async ({ page }) => {
    await updateStoreAccount(page, storeAccount);
    await page.goto('/paywall');
    await captureWithText(page, expectedText, name);
  });
}

test('a subscriber who has been offline for 72 hours', async ({ page, context }) => {
  await updateCredentials(page, { purchase: buildPurchase({ verifiedAtMs: 0 }) });
  await updateStoreAccount(page, { mode: 'unavailable' });
  await page.goto('/profile');
  await captureWithText(page, 'Pro is paused', 'profile-pro-paused');

  await context.setOffline(true);
  await page.getByRole('button', { name: 'Pro is paused' }).click();
  await captureWithText(page, 'The plans will load', 'paywall-offline');
});

test('profile @dense', async ({ page }) => {
  await page.goto('/profile');
  await captureWithText(page, 'Not signed in', 'profile-signed-out');

  await signIn(page, { email: 'test.pilot@example.com' });
  await becomePaid(page, 'trial');
  await page.reload();
  await captureWithText(page, 'Tailscope Pro trial', 'profile');

  await page.getByRole('button', { name: 'Edit name' }).click();
  await captureWithText(page, 'Save name', 'profile-edit-name');

  await failRequests(page, '/me');
  page.once('dialog', (dialog) => dialog.accept());
  await page.getByRole('button', { name: 'Delete account' }).click();
  await captureWithText(page, 'Couldn’t delete your account', 'profile-deletion-failed');
});

test('terms and privacy', async ({ page }) => {
  await page.goto('/terms');
  await captureWithText(page, 'A reference tool', 'profile-terms');

  await page.goto('/privacy');
  await captureWithText(page, 'No ads, no tracking', 'profile-privacy');
});

test('data sources', async ({ page }) => {
  await suspendRequests(page, '/datasets');
  await page.goto('/data-sources');
  await captureWithText(page, 'Credits', 'profile-data-sources-loading');

  await failRequests(page, '/datasets');
  await page.reload();
  await captureWithText(page, 'Couldn’t load this', 'profile-data-sources-error');

  await page.unrouteAll();
  await page.getByRole('button', { name: 'Retry' }).click();
  await captureWithText(page, 'Aircraft registry', 'profile-data-sources');
});
