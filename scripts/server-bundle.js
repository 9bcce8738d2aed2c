import {
  mkdirSync,
  readFileSync,
  renameSync,
  rmSync,
  writeFileSync,
} from 'node:fs'
import { buildIfChanged, filesIn } from './fingerprint.js'
import { inProject } from './project.js'

const folder = 'apps/server/dist'

// What CommonJS libraries expect to find around them.
const COMMON_JS = `import { createRequire as requireFrom } from 'node:module'
const require = requireFrom(import.meta.url), __dirname = import.meta.dirname;`

async function bundle() {
  const { build } = await import('esbuild')
  const manifest = JSON.parse(readFileSync(inProject('package.json'), 'utf8'))
  const { outputFiles } = await build({
    absWorkingDir: inProject(),
    entryPoints: ['apps/server/src/cli.ts'],
    outdir: folder,
    bundle: true,
    splitting: true,
    format: 'esm',
    platform: 'node',
    target: 'node20',
    // The root package depends only on what cannot be bundled: WebAssembly
    // and native code. The rest ships at the versions that were tested.
    external: Object.keys(manifest.dependencies),
    banner: { js: COMMON_JS },
    write: false,
  }).catch(() => process.exit(1)) // esbuild has printed why.

  // Commands may start side by side, so none may see half a file.
  mkdirSync(inProject(folder), { recursive: true })
  for (const { path, contents } of outputFiles) {
    const draft = `${path}.${process.pid}`
    writeFileSync(draft, contents, { mode: 0o755 })
    renameSync(draft, path)
  }
  for (const file of filesIn(folder))
    if (file.endsWith('.js') && !outputFiles.some(({ path }) => path === file))
      rmSync(file, { force: true })
}

export const bundleServer = () =>
  buildIfChanged(
    { folder, sources: [import.meta.filename, ...filesIn('apps/server/src')] },
    bundle,
  )
