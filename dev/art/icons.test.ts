import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import { ASSETS_FOLDER } from './json-assets.ts';

async function open(file) {
  return sharp(await readFile(new URL(file, ASSETS_FOLDER)));
}

async function visiblePixels(file) {
  const { data, info } = await (await open(file)).ensureAlpha().raw().toBuffer({ resolveWithObject: true });
  const pixels = [];
  for (let index = 0; index < info.width * info.height; index += 1) {
    if (data[4 * index + 3] === 0) continue;
    const fromCentre = Math.hypot((index % info.width) / info.width - 0.5, index / info.width / info.height - 0.5);
    pixels.push({ fromCentre, color: data.readUIntBE(4 * index, 3) });
  }
  return pixels;
}

test('the App Store icon has no alpha channel', async () => {
  expect(await (await open('icon.png')).metadata()).toMatchObject({ width: 1024, height: 1024, hasAlpha: false });
});

test.each(['adaptive-foreground.png', 'adaptive-monochrome.png'])("%s stays in Android's safe zone", async (file) => {
  const reach = (await visiblePixels(file)).map((pixel) => pixel.fromCentre).reduce((a, b) => Math.max(a, b));

  expect(reach).toBeLessThan(33 / 108);
});

test('the notification icon is white alone', async () => {
  const pixels = await visiblePixels('notification-icon.png');

  expect(new Set(pixels.map((pixel) => pixel.color))).toEqual(new Set([0xffffff]));
});
