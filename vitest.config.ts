import { defineConfig } from 'vitest/config'

const serverTests = (name: string, notThese: string) => ({
  test: {
    name,
    include: ['{apps/server,e2e/simulation}/**/*.test.ts'],
    exclude: ['**/node_modules/**', `**/*.${notThese}.test.ts`],
    globalSetup: `apps/server/testing/set-up-${name}.ts`,
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 15_000 } },
  },
})

// A server test runs on both databases, unless its file name chooses one.
export default defineConfig({
  test: {
    projects: [
      { test: { name: 'rules', include: ['packages/rules/src/**/*.test.ts'] } },
      serverTests('embedded', 'postgres'),
      serverTests('postgres', 'embedded'),
    ],
  },
})
