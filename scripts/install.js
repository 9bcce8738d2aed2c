import { readFileSync, statSync } from 'node:fs'
import { ALL_TO_STDERR, inProject, runNpm } from './project.js'

const changedAt = (file) =>
  statSync(file, { throwIfNoEntry: false })?.mtimeMs ?? -Infinity

const listsDevTools = (file) => readFileSync(file).includes('"dev": true')

export async function installIfStale(folder = '.') {
  const wanted = inProject(folder, 'package-lock.json')
  // npm writes this last, so an install that was cut short leaves none.
  const installed = inProject(folder, 'node_modules/.package-lock.json')
  const isCurrent =
    changedAt(installed) >= statSync(wanted).mtimeMs &&
    listsDevTools(installed) === listsDevTools(wanted)
  if (isCurrent) return

  console.error('Installing packages…')
  // The flags undo NODE_ENV=production, and those of the npm that called us.
  await runNpm(
    ['ci', '--include=dev', '--no-global', '--no-dry-run', '--no-audit'],
    { cwd: inProject(folder), stdio: ALL_TO_STDERR },
  )
}
