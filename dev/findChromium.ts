import which from 'which';

/** Returns CHROMIUM_PATH, or the first Chromium on PATH. Undefined selects Playwright's own build. */
export function findChromium(): string | undefined {
  const installedPaths = ['chromium', 'chromium-browser', 'google-chrome'].flatMap(
    (command) => which.sync(command, { nothrow: true }) ?? [],
  );
  return process.env.CHROMIUM_PATH ?? installedPaths[0];
}
