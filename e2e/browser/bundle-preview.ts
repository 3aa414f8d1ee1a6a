import { chromium, type FullConfig } from '@playwright/test';

const FIRST_BUNDLE_TIMEOUT_MS = 10 * 60_000;

/** Opens the preview once before the tests, so that none of them waits for Metro's first bundle. */
export default async function bundlePreview(config: FullConfig) {
  const browser = await chromium.launch(config.projects[0].use.launchOptions);
  try {
    const page = await browser.newPage();
    page.setDefaultTimeout(FIRST_BUNDLE_TIMEOUT_MS);

    const crashed = new Promise((_, reject) => {
      page.on('pageerror', reject);
      page.on('response', async (response) => {
        if (response.status() === 500) reject(new Error(`Metro could not bundle the app: ${await response.text()}`));
      });
    });
    const opened = page.goto(process.env.PLAYWRIGHT_TEST_BASE_URL).then(() => page.getByRole('heading').waitFor());
    await Promise.race([opened, crashed]);
  } finally {
    await browser.close();
  }
}
