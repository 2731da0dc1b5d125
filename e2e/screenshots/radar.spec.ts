import {
  buildGroundTarget,
  buildTarget,
  buildTrafficResponse,
  formatServerTime,
} from '@test/fixtures/traffic';

import { locatedDevice, mockTraffic, turnCompass } from '../support/radar';
import { captureScreen, expect, failRequests, suspendRequests, test } from '../support/test';

async function captureWhenVisible(page, text, name) {
  await expect(page.getByText(text).first()).toBeVisible();
  await captureScreen(page, `radar-${name}`);
}

test('radar without location @dense', async ({ page }) => {
  await page.goto('/radar');
  await captureWhenVisible(page, 'Location is off', 'location-off');

  await page.getByLabel('Airport').fill('qqzz');
  await captureWhenVisible(page, 'No airport found', 'airport-no-match');

  await page.getByLabel('Airport').fill('oakland');
  await captureWhenVisible(page, /^OAK$/, 'airport-search');

  await page.getByText(/^OAK$/).click();
  await captureWhenVisible(page, /airborne/, 'airport');
});

test.describe('with location', () => {
  test.use(locatedDevice);

  test('radar @dense', async ({ page }) => {
    await page.goto('/radar');
    await expect(page.getByText(/airborne/)).toBeVisible();
    await turnCompass(page, 60);
    await captureScreen(page, 'radar-scope');

    await page.keyboard.press('ArrowDown');
    await captureWhenVisible(page, /Compass may be off/, 'calibration');
    await page.keyboard.press('ArrowUp');

    await page.getByRole('button', { name: 'Show list' }).click();
    await page.getByRole('button', { name: /^N\d/ }).first().click();
    await captureWhenVisible(page, 'Specs and directives', 'list');

    await page.getByRole('button', { name: 'Show scope' }).click();
    await expect(page.getByText('Specs and directives')).toBeInViewport({ ratio: 1 });
    await captureScreen(page, 'radar-selected');

    await page.getByRole('button', { name: 'Radar options' }).click();
    await page.getByRole('checkbox', { name: 'Above 24,000 ft' }).click();
    await captureWhenVisible(page, /filtered out/, 'options');
  });

  test('radar without a position @dense', async ({ page }) => {
    await page.addInitScript(() => (navigator.geolocation.watchPosition = () => 1));
    await page.clock.install();
    await page.goto('/radar');
    await captureWhenVisible(page, 'Finding your position…', 'locating');

    await page.clock.fastForward(15_000);
    await captureWhenVisible(page, 'Can’t find your position', 'no-position');
  });

  test('radar feed states @dense', async ({ page, context }) => {
    const staleTime = formatServerTime(-32);
    const targets = [buildTarget({ seenAt: staleTime, groundSpeedKt: 96, bearingDeg: 320 })];
    const states = [
      ['empty', /No traffic reported/, {}],
      ['all-hidden', '1 aircraft hidden', { targets: [buildGroundTarget()] }],
      ['delayed', 'Traffic is delayed', { feedStatus: 'delayed', updatedAt: staleTime, targets }],
      ['unavailable', 'Traffic is unavailable', { feedStatus: 'unavailable', updatedAt: null }],
    ];
    for (const [name, text, fields] of states) {
      await mockTraffic(page, buildTrafficResponse([], fields));
      await page.goto('/radar');
      await captureWhenVisible(page, text, name);
    }

    await suspendRequests(page, '/traffic*');
    await page.getByRole('radio', { name: '25 NM' }).click();
    await captureWhenVisible(page, 'Loading', 'loading');

    await failRequests(page, '/traffic*');
    await page.getByRole('radio', { name: '10 NM' }).click();
    await captureWhenVisible(page, /Something went wrong/, 'error');

    await context.setOffline(true);
    await captureWhenVisible(page, "You're offline", 'offline');
  });
});
