import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

// Vitest runs what needs no React Native: every *.test.ts. Jest runs the screens: every *.test.tsx.
export default defineConfig({
  test: {
    globals: true,
    include: ['{domain,server,mobile,dev,e2e}/**/*.test.ts'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
    // Every core, up to as many servers as PostgreSQL's usual 100 connections can carry.
    maxWorkers: Math.min(availableParallelism(), 4),
    // Its hints are about sharing modules between test files, which we keep apart on purpose.
    experimental: { diagnostics: false },
  },
});
