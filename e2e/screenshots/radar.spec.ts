import {
  buildGroundTarget,
  buildTarget,
  buildTrafficResponse,
  formatServerTime,
} from '@test/fixtures/traffic';

import { locatedDevice, mockTraffic, turnCompass } from '../support/radar';
import {
  captureScreen,
  captureWithText,
  expect,
  failRequests,
  suspendRequests,
  test,
} from '../support/test';

test('radar without location @dense', async ({ page }) => {
  await page.goto('/radar');
  await captureWithText(page, 'Location is off', 'radar-location-off');

  await page.getByLabel('Airport').fill('qqzz');
  await captureWithText(page, 'No airport found', 'radar-airport-no-match');

  await page.getByLabel('Airport').fill('oakland');
  await captureWithText(page, /^OAK$/, 'radar-airport-search');

  await page.getByText(/^OAK$/).click();
  await captureWithText(page, /airborne/, 'radar-airport');
});

test.describe('with location', () => {
  test.use(locatedDevice);

  test('radar @dense', async ({ page }) => {
    await page.goto('/radar');
    await expect(page.getByText(/airborne/)).toBeVisible();
    await turnCompass(page, 60);
    await captureScreen(page, 'radar-scope');

    await page.keyboard.press('ArrowDown');
    await captureWithText(page, /Compass may be off/, 'radar-calibration');
    await page.keyboard.press('ArrowUp');

    await page.getByRole('button', { name: 'Show list' }).click();
    await page.getByRole('button', { name: /^N\d/ }).first().click();
    await captureWithText(page, 'Specs and directives', 'radar-list');

    await page.getByRole('button', { name: 'Show scope' }).click();
    await expect(page.getByText('Specs and directives')).toBeInViewport({ ratio: 1 });
    await captureScreen(page, 'radar-selected');

    await page.getByRole('button', { name: 'Radar options' }).click();
    await page.getByRole('checkbox', { name: 'Above 24,000 ft' }).click();
    await captureWithText(page, /filtered out/, 'radar-options');
  });

  test('radar without a position @dense', async ({ page }) => {
    await page.addInitScript(() => (navigator.geolocation.watchPosition = () => 1));
    await page.clock.install();
    await page.goto('/radar');
    await captureWithText(page, 'Finding your position…', 'radar-locating');

    await page.clock.fastForward(15_000);
    await captureWithText(page, 'Can’t find your position', 'radar-no-position');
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
      await captureWithText(page, text, `radar-${name}`);
    }

    await suspendRequests(page, '/traffic*');
    await page.getByRole('radio', { name: '25 NM' }).click();
    await captureWithText(page, 'Loading', 'radar-loading');

    await failRequests(page, '/traffic*');
    await page.getByRole('radio', { name: '10 NM' }).click();
    await captureWithText(page, /Something went wrong/, 'radar-error');

    await context.setOffline(true);
    await captureWithText(page, "You're offline", 'radar-offline');
  });
});
