import { expect, type Page } from '@playwright/test';
import sharp from 'sharp';
import { LIGHT } from '../../mobile/src/ui/palette.ts';
import { test } from './fixtures.ts';
import { openSampleFamily, openTab } from './steps.ts';

async function openWeeksChart(phone: Page) {
  await openSampleFamily(phone, 'Mia');
  await openTab(phone, 'Stats');
  await phone.getByRole('radio', { name: 'Week' }).click();
  return phone.getByRole('slider', { name: /^Minutes by week/ });
}

async function countPixels(png: Buffer, color: string) {
  const rgb = await sharp(png).removeAlpha().raw().toBuffer();
  const pixels = rgb.toString('hex').toUpperCase().match(/.{6}/g);
  return pixels.filter((pixel) => `#${pixel}` === color).length;
}

test('the minutes chart draws its bars', async ({ phone }) => {
  const canvas = (await openWeeksChart(phone)).locator('canvas');

  await expect.poll(async () => countPixels(await canvas.screenshot(), LIGHT.growth)).toBeGreaterThan(2_000);
});

test('a touch on a bar shows its week and its minutes', async ({ phone }) => {
  const chart = await openWeeksChart(phone);

  await chart.tap();

  await expect(chart.getByText(/ – .* · \d+ (h|min)/)).toBeVisible();
});

test('a swipe that starts on a chart scrolls the screen', async ({ phone }) => {
  const chart = await openWeeksChart(phone);
  const { x, y, width, height } = await chart.boundingBox();
  const chromium = await phone.context().newCDPSession(phone);

  const middle = { x: x + width / 2, y: y + height / 2 };
  await chromium.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [middle] });
  for (const rise of [40, 80, 120]) {
    await chromium.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: [{ ...middle, y: middle.y - rise }],
    });
  }

  await expect.poll(async () => (await chart.boundingBox()).y).toBeLessThan(y - 80);
});
