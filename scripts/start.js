import { installIfStale } from './install.js'
import { exportWebApp } from './web-export.js'

await installIfStale()
await exportWebApp()
await import('./run.js')
