import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { defineConfig } from '@playwright/test';

function findChromium() {
  const names = ['chromium', 'chromium-browser', 'google-chrome'];
  const onPath = process.env.PATH.split(delimiter).flatMap((folder) => names.map((name) => join(folder, name)));

  const path = process.env.CHROMIUM_PATH ?? onPath.find((candidate) => existsSync(candidate));
  if (!path) throw new Error('The browser tests need Chromium. Put it on PATH, or set CHROMIUM_PATH to it.');
  return path;
}

/** A zone where it is now about noon, so that midnight never passes during a test. Etc/GMT+3 is behind UTC. */
function zoneAtNoon() {
  const hoursBehindUtc = new Date().getUTCHours() - 12;
  return `Etc/GMT${hoursBehindUtc < 0 ? '' : '+'}${hoursBehindUtc}`;
}

export default defineConfig({
  testDir: 'e2e/browser',
  testMatch: '*.spec.ts',
  globalSetup: './e2e/browser/bundle-preview.ts',
  forbidOnly: true,
  workers: 1,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },

  // These start in turn, on free ports. Playwright puts each named group in the environment, in capitals.
  webServer: [
    {
      name: 'server',
      command: 'node e2e/support/server-main.ts',
      wait: { stdout: /Listening on (?<test_server_url>(?<expo_public_server_url>\S+))/ },
      gracefulShutdown: { signal: 'SIGTERM', timeout: 20_000 },
    },
    {
      name: 'metro',
      command: 'npx expo start --dev-client --localhost --port 0',
      cwd: 'dev',
      // CI stops Metro from watching files, so that saving one doesn't reload a test's page.
      env: { CI: '1', EXPO_OFFLINE: '1', EXPO_UNSTABLE_HEADLESS: '1' },
      wait: { stdout: /Waiting on .*?(?<playwright_test_base_url>http:\/\/localhost:\d+)/ },
    },
  ],

  use: {
    viewport: { width: 390, height: 844 },
    isMobile: true,
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: zoneAtNoon(),
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: ['--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1', '--no-proxy-server'],
    },
  },
});
