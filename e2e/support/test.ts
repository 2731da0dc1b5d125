import { test as baseTest, expect } from '@playwright/test';

import { APP_URL, SERVER_URL } from './addresses';

const onboardingRecord = {
  schemaVersion: 1,
  value: { acceptedDisclaimerAt: '2027-01-01T00:00:00Z' },
};

/** The storage of a device that has completed onboarding. */
const onboardedState = {
  cookies: [],
  origins: [
    {
      origin: APP_URL,
      localStorage: [{ name: 'onboarding/device', value: JSON.stringify(onboardingRecord) }],
    },
  ],
};

export const freshInstallState = { cookies: [], origins: [] };

/** Starts after onboarding, and fails on any uncaught exception in the page. */
export const test = baseTest.extend({
  storageState: onboardedState,
  page: async ({ page }, runTest) => {
    const pageErrors = [];
    page.on('pageerror', (error) => pageErrors.push(error.message));
    await runTest(page);
    expect(pageErrors).toEqual([]);
  },
});

export { expect };

/** Writes screenshots/<light|dark|small>/<name>.png. */
export async function captureScreen(page, name) {
  const variant = test.info().project.name.replace('screenshots-', '');
  await page.screenshot({ path: `screenshots/${variant}/${name}.png`, animations: 'disabled' });
}

/** Covers the loading of photos and the fade of a sheet. */
export const SETTLE_DELAY_MS = 700;

export async function captureWithText(page, text, name) {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  await page.waitForTimeout(SETTLE_DELAY_MS);
  await captureScreen(page, name);
}

/** Answers the server requests that match `pathGlob`. `routeOptions` is that of page.route. */
export async function mockResponse(page, pathGlob, response, routeOptions) {
  const headers = { 'Access-Control-Allow-Origin': '*' };
  await page.route(
    SERVER_URL + pathGlob,
    (route) => route.fulfill({ ...response, headers }),
    routeOptions,
  );
}

export async function failRequests(page, pathGlob) {
  await mockResponse(page, pathGlob, { status: 500 });
}

/** Leaves the server requests that match `pathGlob` unanswered, which holds the loading state. */
export async function suspendRequests(page, pathGlob) {
  await page.route(SERVER_URL + pathGlob, () => {});
}
