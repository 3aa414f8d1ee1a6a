import { expect } from '@playwright/test';
import sharp from 'sharp';
import { test } from './fixtures.ts';
import { openSampleFamily, press } from './steps.ts';

test('a shared card is a PNG of 1080 by 1350, though its preview is small', async ({ phone }) => {
  await openSampleFamily(phone, 'Leo');
  await phone.goto('/share?source=level');
  const download = phone.waitForEvent('download');

  await press(phone, 'Share');
  await press(phone, 'Download');

  const picture = await sharp(await (await download).path()).metadata();
  expect(picture).toMatchObject({ format: 'png', width: 1080, height: 1350 });
});
