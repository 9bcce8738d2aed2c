// The `delivery-partner` command from a checkout. It runs in this process, so
// signals and the exit code need no passing on.
import { bundleServer } from './server-bundle.js'

await bundleServer()
await import('../apps/server/dist/cli.js')
