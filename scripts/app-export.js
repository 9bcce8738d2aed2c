import { mkdirSync, readFileSync, writeFileSync } from 'node:fs'
import { createRequire } from 'node:module'
import { basename } from 'node:path'
import { gzipSync } from 'node:zlib'
import { buildIfChanged, filesIn, fingerprint } from './fingerprint.js'
import { ALL_TO_STDERR, inProject, runNode } from './project.js'

const APP = 'apps/mobile'
const folder = `${APP}/dist`

async function runExpo(cacheName, serverUrl, flags, app = APP) {
  // Metro caches code with the settings already written into it, and keeps
  // that cache in the temporary folder, so each set of settings gets its own.
  const cache = inProject('node_modules/.cache/app-export', cacheName)
  mkdirSync(cache, { recursive: true })
  const expo = createRequire(inProject(APP, 'package.json')).resolve(
    'expo/bin/cli',
  )
  await runNode([expo, 'export', ...flags], {
    cwd: inProject(app),
    stdio: ALL_TO_STDERR,
    env: {
      ...process.env,
      TMPDIR: cache,
      TEMP: cache,
      NODE_ENV: 'production',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_PUBLIC_API_URL: serverUrl,
    },
  })
}

export function exportWebApp() {
  const configuration = filesIn(APP, { recursive: false })
  const envFiles = configuration.filter((file) =>
    basename(file).startsWith('.env'),
  )
  const settings = JSON.stringify(
    Object.entries(process.env)
      .filter(([name]) => /^EXPO_PUBLIC_(?!API_URL$)/.test(name))
      .sort(),
  )
  const sources = [
    import.meta.filename,
    ...configuration,
    ...['src', 'assets', 'public'].flatMap((name) => filesIn(`${APP}/${name}`)),
  ]

  return buildIfChanged({ folder, sources, settings }, async () => {
    console.error('Building the app for the browser…')
    // A blank address outranks a .env file, and has the page call its own origin.
    await runExpo(fingerprint(envFiles, settings), '', ['--platform', 'web'])
    for (const file of filesIn(folder))
      if (/\.(js|css|ttf)$/.test(file))
        writeFileSync(`${file}.gz`, gzipSync(readFileSync(file)))
  })
}

/** The page that the benchmark sets our launch against. */
export async function exportBlankApp() {
  const app = 'bench/blank-app'
  await runExpo('blank', '', ['--platform', 'web'], app)
  return inProject(app, 'dist')
}

/** Bundles for checking, not for shipping: they name no real server. */
export async function exportPhoneApps(platforms) {
  const output = '.expo/phone-export'
  // Hermes ships no compiler for Linux on Arm.
  const hasCompiler = process.platform !== 'linux' || process.arch === 'x64'
  await runExpo('phones', 'https://example.com', [
    ...platforms.flatMap((platform) => ['--platform', platform]),
    ...['--output-dir', output],
    ...(hasCompiler ? [] : ['--no-bytecode']),
  ])
  return `${APP}/${output}`
}
