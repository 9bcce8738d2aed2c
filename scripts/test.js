import { installIfStale } from './install.js'
import { runNpm } from './project.js'

// Both runners keep a NODE_ENV that is already set.
const options = { env: { ...process.env, NODE_ENV: 'test' } }

await installIfStale()
await runNpm(
  ['exec', '--', 'vitest', 'run', '--project=rules', '--project=embedded'],
  options,
)
await runNpm(['test', '--workspace=apps/mobile'], options)
