import js from '@eslint/js'
import expo from 'eslint-config-expo/flat.js'
import importPlugin from 'eslint-plugin-import'
import { defineConfig, globalIgnores } from 'eslint/config'
import globals from 'globals'
import ts from 'typescript-eslint'

const app = (folders) => folders.map((name) => `apps/mobile/src/${name}`)

// Each zone names code (`target`) and what it must never import (`from`).
const oneWayImports = [
  { target: 'packages', from: 'apps' },
  { target: 'apps/mobile', from: 'apps/server' },
  { target: 'apps/server', from: 'apps/mobile' },
  {
    target: 'apps/server/src/platform/**/!(*.test).ts',
    from: 'apps/server/src',
    except: ['./platform'],
  },
  {
    target: app(['screens', 'components']),
    from: app(['api', 'sync']),
  },
  { target: app(['components']), from: app(['screens']) },
  { target: app(['hooks']), from: app(['screens', 'components']) },
  {
    target: app(['api', 'sync', 'stores', 'device', 'runtime', 'utils']),
    from: app(['screens', 'components', 'hooks', 'navigation']),
  },
  {
    target: app(['api', 'sync']),
    from: app(['device', 'stores', 'runtime']),
  },
]

export default defineConfig(
  globalIgnores([
    '**/dist',
    '**/.expo',
    '.data',
    'test-results',
    'apps/mobile/{android,ios}',
  ]),
  js.configs.recommended,
  { files: ['apps/mobile/**'], extends: [expo] },
  { ignores: ['apps/mobile/**'], plugins: { import: importPlugin } },
  ts.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    settings: {
      'import/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
      'import/resolver': {
        typescript: { project: 'apps/mobile/tsconfig.json' },
      },
    },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        { basePath: import.meta.dirname, zones: oneWayImports },
      ],
      // TypeScript checks these, and far faster.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['{apps,packages}/*/src/**/*.{ts,tsx}'],
    ignores: ['**/*.test.ts'],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    // Metro, Babel, Tailwind and Jest's mock factories load with `require`.
    files: ['**/*.cjs', 'apps/mobile/*.js', 'apps/mobile/__tests__/**'],
    languageOptions: { globals: globals.jest },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
)
