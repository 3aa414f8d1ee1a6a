// Makes everything in mobile/assets from the drawings. Run `node dev/art/build.ts` after changing one.
import { mkdir, writeFile } from 'node:fs/promises';
import { iconImages } from './icons.ts';
import { ASSETS_FOLDER, jsonAssets } from './json-assets.ts';

await mkdir(new URL('lottie', ASSETS_FOLDER), { recursive: true });

for (const { file, content } of jsonAssets()) {
  await writeFile(new URL(file, ASSETS_FOLDER), JSON.stringify(content));
}

for (const [file, image] of Object.entries(iconImages())) {
  await writeFile(new URL(file, ASSETS_FOLDER), await image.png({ compressionLevel: 9 }).toBuffer());
}
