/** Returns an SVG scene of a tail with `marking` painted on the fuselage. */
export function drawAircraft(marking, { scale = 1 } = {}) {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 900 1200"
    width="${900 * scale}" height="${1200 * scale}">
    <rect width="900" height="1200" fill="#8DB9E2"/>
    <rect y="600" width="900" height="600" fill="#6F8A5B"/>
    <rect y="660" width="900" height="540" fill="#666C73"/>
    <path d="M0 390L540 440Q640 430 680 360L790 170H880L840 560L0 680Z" fill="#F7F7F4"/>
    <path d="M0 600L842 540L840 560L0 630ZM761 220H875L871 260H738Z" fill="#9C2B2B"/>
    <text x="450" y="540" text-anchor="middle" font-family="sans-serif" font-size="80"
      font-weight="bold" fill="#16263F">${marking}</text>
  </svg>`;
}

/** Grants the camera permission, and replaces the camera's video with a drawn aircraft. */
export async function mockCamera(page, marking) {
  await page.context().grantPermissions(['camera']);
  await page.addInitScript((svg) => {
    navigator.mediaDevices.getUserMedia = async () => {
      const image = new Image();
      image.src = `data:image/svg+xml,${encodeURIComponent(svg)}`;
      await image.decode();
      const canvas = document.createElement('canvas');
      Object.assign(canvas, { width: image.width, height: image.height });
      const context = canvas.getContext('2d');
      // The stream emits a frame only when the canvas is painted.
      setInterval(() => context.drawImage(image, 0, 0), 200);
      const stream = canvas.captureStream();
      // expo-camera mirrors the preview of any other camera.
      stream.getVideoTracks()[0].getSettings = () => ({ facingMode: 'environment' });
      return stream;
    };
  }, drawAircraft(marking));
}

export async function waitForCameraFrame(page) {
  await page.waitForFunction(
    () => document.querySelector('video')?.readyState === HTMLMediaElement.HAVE_ENOUGH_DATA,
  );
}

export async function takePhoto(page) {
  await waitForCameraFrame(page);
  await page.getByRole('button', { name: 'Take photo' }).click();
}
