import { readFileSync, writeFileSync } from 'node:fs'
import { measureBundles } from './bundle-sizes.js'
import { inProject } from './project.js'

const ALLOWED_GROWTH = 1.05
const record = inProject('apps/mobile/bundle-sizes.json')

const sizes = await measureBundles(['android', 'ios'])
if (process.argv.includes('--record'))
  writeFileSync(record, `${JSON.stringify(sizes, null, 2)}\n`)

for (const [name, recorded] of Object.entries(
  JSON.parse(readFileSync(record)),
)) {
  console.log(
    `${name}: ${sizes[name] ?? 'no bytecode on this processor'} (recorded: ${recorded})`,
  )
  if (sizes[name] > recorded * ALLOWED_GROWTH) {
    console.error(
      'That is over 5% more. If it is meant, run this again with `-- --record`.',
    )
    process.exitCode = 1
  }
}
