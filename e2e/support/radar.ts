import { mockResponse } from './test';

export const locatedDevice = {
  permissions: ['geolocation'],
  geolocation: { latitude: 37.62, longitude: -122.38 },
};

export async function mockTraffic(page, response) {
  await mockResponse(page, '/traffic*', { json: response });
}

/** Turns the simulated compass from north to `headingDeg`, which is a multiple of 15. */
export async function turnCompass(page, headingDeg) {
  for (let turnedDeg = 0; turnedDeg < headingDeg; turnedDeg += 15) {
    await page.keyboard.press('ArrowRight');
  }
  await page.getByLabel(`Heading ${String(headingDeg).padStart(3, '0')} true`).waitFor();
}
