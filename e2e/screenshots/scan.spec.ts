import { SERVER_URL } from '../support/addresses';
import { mockCamera, takePhoto, waitForCameraFrame } from '../support/camera';
import { captureScreen, expect, failRequests, suspendRequests, test } from '../support/test';

async function captureState(page, visibleText, name) {
  await expect(page.getByText(visibleText).filter({ visible: true })).toBeVisible();
  await captureScreen(page, `scan-${name}`);
}

async function retakePhoto(page) {
  await page.getByRole('button', { name: 'Retake' }).click();
  await takePhoto(page);
}

test('scan permission @dense', async ({ page }) => {
  await page.goto('/scan');
  await captureState(page, 'Turn on camera', 'permission');

  await page.context().grantPermissions([]);
  await page.getByRole('button', { name: 'Turn on camera' }).click();
  await captureState(page, 'Camera access is off', 'denied');
});

test('scan candidates @dense', async ({ page }) => {
  await mockCamera(page, 'N1234S');
  await page.goto('/scan');
  await waitForCameraFrame(page);
  await captureState(page, 'Fit the tail number in the frame', 'camera');

  await takePhoto(page);
  await captureState(page, 'Not in the FAA registry', 'candidates');

  await page.getByRole('button', { name: 'Edit N1234S' }).click();
  await page.getByLabel('Tail number', { exact: true }).fill('N1234SS');
  await page.getByRole('button', { name: 'Look up' }).click();
  await captureState(page, 'Enter a US tail number', 'correction');
});

test('scan without a result', async ({ page }) => {
  await mockCamera(page, 'G-ABCD');
  await page.goto('/scan');
  await takePhoto(page);
  await captureState(page, 'No tail number found', 'empty');

  await suspendRequests(page, '/scan');
  await retakePhoto(page);
  await captureState(page, 'Reading the tail number', 'recognizing');

  await failRequests(page, '/scan');
  await retakePhoto(page);
  await captureState(page, 'Couldn’t scan this photo', 'error');

  await page.route(`${SERVER_URL}/scan`, (route) =>
    route.fulfill({
      status: 503,
      headers: { 'Access-Control-Allow-Origin': '*' },
      json: { code: 'scanner_busy', message: 'Try again in a moment.' },
    }),
  );
  await page.getByRole('button', { name: 'Retry this photo' }).click();
  await captureState(page, 'The scanner is busy', 'busy');

  await page.context().setOffline(true);
  await captureState(page, "You're offline", 'offline');
});
