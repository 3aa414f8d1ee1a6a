import { test as base, expect, type BrowserContextOptions, type Page } from '@playwright/test';

const LOOPBACK = ['localhost', '127.0.0.1'];

type OpenPhone = (options?: BrowserContextOptions) => Promise<Page>;

/** A test fails if one of its phones throws, logs an error, or asks for anything beyond this machine. */
export const test = base.extend<{ openPhone: OpenPhone; phone: Page }>({
  /** Each call opens the app in a browser context of its own, which shares no storage with the others. */
  async openPhone({ browser }, runTest) {
    const phones: Page[] = [];
    const faults: string[] = [];

    await runTest(async (options) => {
      const context = await browser.newContext(options);
      context.on('weberror', (error) => faults.push(`Threw ${error.error().message}\n${error.error().stack}`));
      context.on('console', (message) => {
        if (message.type() === 'error' && !isFailedRequest(message.text())) faults.push(`Logged ${message.text()}`);
      });
      context.on('request', (request) => {
        if (leavesThisMachine(new URL(request.url()))) faults.push(`Asked for ${request.url()}`);
      });

      const phone = await context.newPage();
      phones.push(phone);
      await phone.goto('/');
      return phone;
    });

    for (const phone of phones) await phone.context().close();
    expect(faults).toEqual([]);
  },

  async phone({ openPhone }, runTest) {
    await runTest(await openPhone());
  },
});

/** Chromium itself logs these, whether or not the app copes. */
function isFailedRequest(logged: string) {
  return logged.startsWith('Failed to load resource');
}

function leavesThisMachine({ hostname }: URL) {
  return hostname !== '' && !LOOPBACK.includes(hostname);
}
