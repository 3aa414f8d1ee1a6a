import { readFile } from 'node:fs/promises';
import { ASSETS_FOLDER, jsonAssets } from './json-assets.ts';

test.each(jsonAssets())('$file matches its drawing (if not, run node dev/art/build.ts)', async ({ file, content }) => {
  expect(await readFile(new URL(file, ASSETS_FOLDER), 'utf8')).toBe(JSON.stringify(content));
});
