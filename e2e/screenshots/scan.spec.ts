import { mockCamera, takePhoto, waitForCameraFrame } from '../support/camera';
import {
  captureWithText,
  failRequests,
  mockResponse,
  suspendRequests,
  test,
} from '../support/test';

async function retakePhoto(page) {
  await page.getByRole('button', { name: 'Retake' }).click();
  await takePhoto(page);
}

test('scan permission @dense', async ({ page }) => {
  await page.goto('/scan');
  await captureWithText(page, 'Turn on camera', 'scan-permission');

  await page.context().grantPermissions([]);
  await page.getByRole('button', { name: 'Turn on camera' }).click();
  await captureWithText(page, 'Camera access is off', 'scan-denied');
});

test('scan with a failing camera', async ({ page }) => {
  await page.context().grantPermissions(['camera']);
  await page.addInitScript(() => {
    navigator.mediaDevices.getUserMedia = () =>
      Promise.reject(new DOMException('Device in use', 'NotReadableError'));
  });
  await page.goto('/scan');
  await captureWithText(page, 'The camera didn’t start', 'scan-camera-failed');
});

test('scan candidates @dense', async ({ page }) => {
  await mockCamera(page, 'N1234S');
  await page.goto('/scan');
  await waitForCameraFrame(page);
  await captureWithText(page, 'Fit the tail number in the frame', 'scan-camera');

  await page.context().setOffline(true);
  await captureWithText(page, 'Reading a photo needs a connection', 'scan-camera-offline');
  await page.context().setOffline(false);

  await takePhoto(page);
  await captureWithText(page, 'Not in the FAA registry', 'scan-candidates');

  await page.getByRole('button', { name: /Not in the FAA registry/ }).click();
  await page.getByRole('button', { name: 'Look up' }).click();
  await captureWithText(page, 'N1234S is not in our copy', 'scan-correction');
});

test('scan without a result', async ({ page }) => {
  await mockCamera(page, 'G-ABCD');
  await page.goto('/scan');
  await takePhoto(page);
  await captureWithText(page, 'No tail number found', 'scan-empty');

  await suspendRequests(page, '/scan');
  await retakePhoto(page);
  await captureWithText(page, 'Reading the tail number', 'scan-recognizing');

  await failRequests(page, '/scan');
  await retakePhoto(page);
  await captureWithText(page, 'Couldn’t scan this photo', 'scan-error');

  await mockResponse(page, '/scan', {
    status: 503,
    json: { code: 'scanner_busy', message: 'Try again in a moment.' },
  });
  await page.getByRole('button', { name: 'Retry this photo' }).click();
  await captureWithText(page, 'The scanner is busy', 'scan-busy');

  await page.context().setOffline(true);
  await captureWithText(page, "You're offline", 'scan-offline');
});
