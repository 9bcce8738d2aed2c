import { exportWebApp } from './app-export.js'

await exportWebApp()
