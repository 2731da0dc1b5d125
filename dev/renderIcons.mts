// Renders the app icons from assets/logo.svg: `npm run generate:icons`.
import { readFile } from 'node:fs/promises';

import { chromium } from '@playwright/test';

import appConfig from '../app.json';
import { findChromium } from './findChromium';

const ICON_SIZE_PX = 1024;

const icons = [
  {
    path: 'assets/icon.png',
    background: appConfig.expo.android.adaptiveIcon.backgroundColor,
    scale: 1,
  },
  // Android masks an adaptive icon to the central 66 of 108 dp.
  { path: 'assets/adaptive-icon.png', background: 'transparent', scale: 0.7 },
];

const logoSvg = await readFile('assets/logo.svg', 'utf8');
const browser = await chromium.launch({ executablePath: findChromium() });
const page = await browser.newPage({ viewport: { width: ICON_SIZE_PX, height: ICON_SIZE_PX } });
for (const { path, background, scale } of icons) {
  await page.setContent(
    `<body style="margin:0;background:${background}"><div style="display:grid;scale:${scale}">${logoSvg}</div>`,
  );
  await page.screenshot({ path, omitBackground: background === 'transparent' });
}
await browser.close();
