import { statSync } from 'node:fs'
import { filesIn } from './fingerprint.js'
import { exportPhoneApps, exportWebApp } from './app-export.js'

const bytesIn = (folder, ending) =>
  filesIn(folder)
    .filter((file) => file.endsWith(ending))
    .reduce((bytes, file) => bytes + statSync(file).size, 0)

/** Exports the app, and gives the size of its web JavaScript and phone bytecode. */
export async function measureBundles(phonePlatforms) {
  await exportWebApp()
  const folder = await exportPhoneApps(phonePlatforms)
  const sizes = { webBytes: bytesIn('apps/mobile/dist', '.js') }
  for (const platform of phonePlatforms)
    sizes[`${platform}Bytes`] =
      bytesIn(`${folder}/_expo/static/js/${platform}`, '.hbc') || null
  return sizes
}
