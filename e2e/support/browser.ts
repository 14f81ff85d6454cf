import { chromium, type Browser } from 'playwright-core';
import which from 'which';

/** In order of preference. The headless shell has no browser UI, so each page opens much faster. */
const CHROMIUM_COMMANDS = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome'];

function findChromiumPath(): string {
  if (process.env.CHROMIUM_PATH) return process.env.CHROMIUM_PATH;

  for (const command of CHROMIUM_COMMANDS) {
    const executablePath = which.sync(command, { nothrow: true });
    if (executablePath !== null) return executablePath;
  }
  throw new Error(`None of ${CHROMIUM_COMMANDS.join(', ')} is on PATH. Install one, or set CHROMIUM_PATH.`);
}

export function launchBrowser(): Promise<Browser> {
  return chromium.launch({
    executablePath: findChromiumPath(),
    args: ['--disable-gpu', '--disable-quic', '--font-render-hinting=none'],
  });
}
