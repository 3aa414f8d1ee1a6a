import { defineConfig } from 'vitest/config';

// Vitest runs what needs no React Native: every *.test.ts. Jest runs the screens: every *.test.tsx.
export default defineConfig({
  test: {
    globals: true,
    include: ['{domain,server,mobile,dev,e2e}/**/*.test.ts'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
