import { exportWebApp } from './web-export.js'

await exportWebApp()
