import { defineConfig } from 'vitest/config';

// Apart from the other suites, because Metro takes minutes and uses every core.
export default defineConfig({
  test: { fileParallelism: false, testTimeout: 900_000, hookTimeout: 900_000 },
});
