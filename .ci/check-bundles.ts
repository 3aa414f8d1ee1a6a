// Exports the production entry to Hermes bytecode for both platforms, and checks what went into it.
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { z } from 'zod';

const MAX_BYTECODE_MB = 10;
const NOT_SHIPPED = /^\/(dev|e2e|bench|\w+\/test)\/|^\/(domain|mobile)\/src\/.*\.test\.tsx?$/;

const MOBILE = join(import.meta.dirname, '../mobile');
const OUTPUT = join(MOBILE, 'dist');

const metadataSchema = z.object({
  fileMetadata: z.record(z.enum(['ios', 'android']), z.object({ bundle: z.string().endsWith('.hbc') })),
});
const sourceMapSchema = z.object({ sources: z.array(z.string()) });

function readJson(path: string): unknown {
  return JSON.parse(readFileSync(join(OUTPUT, path), 'utf8'));
}

function fail(problem: string): void {
  console.error(problem);
  process.exitCode = 1;
}

execFileSync('npx', ['expo', 'export', '--source-maps', '--output-dir', OUTPUT], {
  cwd: MOBILE,
  env: { ...process.env, EXPO_PUBLIC_SERVER_URL: 'https://journal.example.org' },
  stdio: 'inherit',
});

for (const [platform, { bundle }] of Object.entries(metadataSchema.parse(readJson('metadata.json')).fileMetadata)) {
  const sizeMb = statSync(join(OUTPUT, bundle)).size / 1_000_000;
  const { sources } = sourceMapSchema.parse(readJson(`${bundle}.map`));
  console.log(`${platform}: ${sizeMb.toFixed(2)} MB of bytecode, from ${sources.length} files`);

  if (sizeMb > MAX_BYTECODE_MB) fail(`The ${platform} bundle is over ${MAX_BYTECODE_MB} MB.`);

  // Were paths written another way, the check below would pass without looking at anything.
  if (!sources.includes('/mobile/index.ts')) fail(`The ${platform} source map does not list /mobile/index.ts.`);
  for (const path of sources.filter((source) => NOT_SHIPPED.test(source)))
    fail(`The ${platform} bundle holds ${path}.`);
}
