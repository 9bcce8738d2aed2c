import { installIfStale } from './install.js'
import { exportWebApp } from './app-export.js'

await installIfStale()
await exportWebApp()
await import('./run.js')
