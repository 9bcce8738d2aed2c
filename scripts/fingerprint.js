import { createHash } from 'node:crypto'
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { inProject } from './project.js'

export const filesIn = (folder, { recursive = true } = {}) =>
  readdirSync(inProject(folder), { recursive, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => join(entry.parentPath, entry.name))

/** By content, since a checkout or a copy changes times and nothing else. */
export function fingerprint(files, settings = '') {
  const hash = createHash('sha1').update(settings)
  for (const file of files.toSorted())
    hash.update(file.slice(inProject().length)).update(readFileSync(file))
  return hash.digest('hex')
}

/** Runs `build` unless `folder` was last built from just these sources. */
export async function buildIfChanged({ folder, sources, settings }, build) {
  const inputs = [
    ...sources,
    ...filesIn('packages/rules/src'),
    inProject('package-lock.json'),
  ].filter((file) => !/\.(test\.ts|tsbuildinfo)$/.test(file))
  const wanted = fingerprint(inputs, settings)
  const stamp = inProject(folder, '.built-from')
  if (existsSync(stamp)) {
    if (readFileSync(stamp, 'utf8') === wanted) return
    writeFileSync(stamp, '')
  }
  await build()
  writeFileSync(stamp, wanted)
}
