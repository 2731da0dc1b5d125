import { buildTarget, buildTrafficResponse, formatServerTime } from '@test/fixtures/traffic';

import { locatedDevice, mockTraffic, turnCompass } from '../support/radar';
import { expect, test } from '../support/test';

async function getCenter(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

test('without location, an airport leads to a target and its aircraft', async ({ page }) => {
  await page.goto('/radar');
  await page.getByLabel('Airport').fill('kpao');
  await page.getByRole('button', { name: /Palo Alto Airport/ }).click();
  await page.getByRole('radio', { name: '50 NM' }).click();
  await page.getByRole('button', { name: 'Show list' }).click();
  const callsign = page.getByText(/^N\d\w*$/).first();
  const tailNumber = await callsign.textContent();

  await page.getByText(tailNumber, { exact: true }).click();
  await page.getByRole('button', { name: 'Specs and directives' }).click();

  await expect(page).toHaveURL(`/aircraft/${tailNumber}`);
});

test.describe('with location', () => {
  test.use(locatedDevice);

  test.beforeEach(async ({ page }) => {
    const targets = [
      buildTarget({ icao24: 'east', callsign: 'UAL1542', bearingDeg: 90, distanceNm: 10 }),
      buildTarget({ icao24: 'expired', seenAt: formatServerTime(-70) }),
    ];
    await mockTraffic(page, buildTrafficResponse(targets));
    await page.goto('/radar');
    await expect(page.getByTestId('marker-east')).toBeVisible();
    await turnCompass(page, 90);
  });

  test('acceptance check 7: at heading 90, a target 10 NM east is ahead on the ring', async ({
    page,
  }) => {
    const ring = await page.getByTestId('outer-ring').boundingBox();
    const marker = await getCenter(page.getByTestId('marker-east'));

    expect(Math.hypot(marker.x - (ring.x + ring.width / 2), marker.y - ring.y)).toBeLessThan(2);
  });

  test('acceptance check 8: a record 70 s old is not drawn', async ({ page }) => {
    await expect(page.getByTestId(/^marker-/)).toHaveCount(1);
  });

  test('a label stays upright on a turned scope', async ({ page }) => {
    const { width, height } = await page.getByTestId('label-east').boundingBox();

    expect(width).toBeGreaterThan(1.5 * height);
  });

  test('a tap beside a marker on a turned scope opens its card', async ({ page }) => {
    const marker = await getCenter(page.getByTestId('marker-east'));

    await page.mouse.click(marker.x + 15, marker.y + 15);

    await expect(page.getByRole('heading', { name: 'UAL1542' })).toBeVisible();
  });

  test.describe('on a short screen', () => {
    test.use({ viewport: { width: 320, height: 568 } });

    test.beforeEach(async ({ page }) => {
      await page.getByRole('button', { name: /UAL1542/ }).click();
      await expect(page.getByText(/Not matched/)).toBeInViewport({ ratio: 1 });
    });

    test('the whole scope stays visible above the card', async ({ page }) => {
      await expect(page.getByTestId('outer-ring')).toBeInViewport({ ratio: 1 });
    });

    test('closing the card shows the range control again', async ({ page }) => {
      await page.getByRole('button', { name: 'Close details' }).click();

      await expect(page.getByRole('radio', { name: '10 NM' })).toBeInViewport({ ratio: 1 });
    });
  });
});
