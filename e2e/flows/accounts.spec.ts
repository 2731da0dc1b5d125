import { CREDENTIALS_KEY } from '../../src/core/accounts/credentials';
import { createUniqueEmail, getLatestSignInCode, signIn } from '../support/account';
import { SERVER_URL } from '../support/addresses';
import { expect, test } from '../support/test';

async function clickButton(page, name) {
  await page.getByRole('button', { name }).click();
}

async function runDeveloperCommand(page, name) {
  await page.keyboard.press('F2');
  await clickButton(page, name);
  await clickButton(page, 'Done');
}

async function signInWithCode(page, email) {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await clickButton(page, 'Send code');
  await page.getByLabel('6-digit code').waitFor();
  await page.getByLabel('6-digit code').fill(await getLatestSignInCode(page, email));
}

test('signs in, starts the trial, restores it and deletes the account', async ({ page }) => {
  await page.goto('/search');
  await clickButton(page, 'Profile');

  await test.step('sign in', async () => {
    await clickButton(page, 'Sign in');
    await signInWithCode(page, createUniqueEmail());
    await page.getByLabel('Display name').fill('Hangar 9');
    await clickButton(page, 'Continue');
    await expect(page.getByText('Hangar 9')).toBeVisible();
  });

  await test.step('start the trial, which outlasts a restart', async () => {
    await clickButton(page, 'Free plan');
    await clickButton(page, 'Start 7-day free trial');
    await expect(page.getByText('Tailscope Pro trial')).toBeVisible();
    await page.goto('/profile');
    await expect(page.getByText('Tailscope Pro trial')).toBeVisible();
  });

  await test.step('restore', async () => {
    await runDeveloperCommand(page, 'Forget the receipt');
    await clickButton(page, 'Free plan');
    await expect(page.getByRole('button', { name: 'Subscribe' })).toBeVisible();
    await clickButton(page, 'Restore');
    await expect(page.getByText('Tailscope Pro trial')).toBeVisible();
  });

  await test.step('delete the account', async () => {
    const credentialsJson = await page.evaluate(
      (key) => localStorage.getItem(key),
      CREDENTIALS_KEY,
    );
    const headers = { Authorization: `Bearer ${JSON.parse(credentialsJson).session.token}` };
    page.once('dialog', (dialog) => dialog.accept());
    await clickButton(page, 'Delete account');
    await expect(page.getByText('Not signed in')).toBeVisible();
    await expect(page.getByText('Tailscope Pro trial')).toBeVisible();
    expect((await page.request.get(`${SERVER_URL}/me`, { headers })).status()).toBe(401);
  });
});

test('an ended session leads to sign-in and back to the typed text', async ({ page }) => {
  const { user, headers } = await signIn(page);
  await page.goto('/profile');
  await clickButton(page, 'Edit name');
  await page.getByLabel('Display name').fill('Unsaved Name');
  await page.request.delete(`${SERVER_URL}/auth/session`, { headers });

  await clickButton(page, 'Save name');
  await signInWithCode(page, user.email);
  await clickButton(page, 'Save name');

  await expect(page.getByText('Unsaved Name')).toBeVisible();
});

test('the developer menu signs in with a test login', async ({ page }) => {
  await page.goto('/profile');
  await expect(page.getByText('Not signed in')).toBeVisible();

  await page.keyboard.press('F2');
  await clickButton(page, 'Test Buyer');

  await expect(page.getByRole('button', { name: 'Sign out' })).toBeVisible();
});

test('a purchase continues to the screen that the user had tapped', async ({ page }) => {
  await page.goto('/aircraft/N12345');
  await clickButton(page, 'Type Data');

  await clickButton(page, 'Start 7-day free trial');

  await expect(page.getByText('Certification basis').first()).toBeVisible();
  await expect(page).toHaveURL(/type-data/);
});
