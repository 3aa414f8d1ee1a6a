import { globSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, resolve } from 'node:path';
import ts from 'typescript';

const MOBILE = resolve(import.meta.dirname, '../..');
const HEAVY_PACKAGES = ['victory-native', '@shopify/react-native-skia', 'budoux', 'papaparse'];

/** The packages that these files load, directly or through files of ours. */
function packagesLoadedBy(patterns: string[]) {
  const files = new Set(globSync(patterns, { cwd: MOBILE }).map((file) => resolve(MOBILE, file)));
  const packages = new Set();

  for (const file of files) {
    const source = readFileSync(file, 'utf8').replace(/^import type [^;]*;/gm, '');
    for (const { fileName } of ts.preProcessFile(source, true, true).importedFiles) {
      if (fileName.startsWith('.')) files.add(resolve(dirname(file), fileName));
      else if (fileName.startsWith('@journal/')) files.add(createRequire(file).resolve(fileName));
      else packages.add(fileName);
    }
  }
  return HEAVY_PACKAGES.filter((name) => packages.has(name));
}

// The router loads every layout at launch, and each other route when it is first shown.
test('opening on Home loads no chart, word splitter or import code', () => {
  expect(packagesLoadedBy(['index.ts', 'src/app/**/{_layout,index}.tsx'])).toEqual([]);
});

test('the other routes do load them', () => {
  expect(packagesLoadedBy(['src/app/**/*.tsx'])).toEqual(HEAVY_PACKAGES);
});
