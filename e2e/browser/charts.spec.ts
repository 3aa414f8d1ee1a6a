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

  await expect.poll(async () => countPixels(await canvas.screenshot(), LIGHT.growth)).toBeGreaterThan(5_000);
});

test('a touch on a bar shows its week and its minutes', async ({ phone }) => {
  const chart = await openWeeksChart(phone);

  await chart.tap();

  await expect(chart.getByText(/ – .* · \d+ (h|min)/)).toBeVisible();
});
