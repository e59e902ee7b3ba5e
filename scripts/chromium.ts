import which from 'which';

/** From `CHROMIUM_PATH` or the PATH. Without either, Playwright takes its own download. */
export const installedChromium = () =>
  process.env.CHROMIUM_PATH ||
  ['chromium', 'chromium-browser', 'google-chrome']
    .map((name) => which.sync(name, { nothrow: true }))
    .find((found) => found !== null);

export const launchOptions = (args: string[] = []) => ({
  executablePath: installedChromium(),
  // The full browser: Playwright's default, a bare headless shell, shows no PDF.
  channel: 'chromium',
  args: ['--disable-gpu', '--disable-quic', ...args],
});

export const PHONE = { width: 390, height: 844 };
export const SMALL_PHONE = { width: 320, height: 640 };
