// The one script that npm runs both for `npm pack` and for an install from a
// git URL. It also runs after an install in the checkout, which needs no build.
import { realpathSync } from 'node:fs'
import { installIfStale } from './install.js'
import { inProject } from './project.js'
import { bundleServer } from './server-bundle.js'
import { exportWebApp } from './app-export.js'

const { npm_command, npm_config_global, npm_config_local_prefix } = process.env

const isForElsewhere =
  ['pack', 'publish', 'link'].includes(npm_command) ||
  npm_config_global === 'true' ||
  realpathSync(npm_config_local_prefix) !== inProject()

if (isForElsewhere) {
  await installIfStale()
  await bundleServer()
  await exportWebApp()
}
