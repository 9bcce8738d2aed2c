import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { setTimeout as sleep } from 'node:timers/promises'
import { fileURLToPath } from 'node:url'
import { networkAt } from './network'
import { freePort } from './postgres-cluster'
import { testKeys } from './samples'

const cli = fileURLToPath(new URL('../src/cli.ts', import.meta.url))

/** `serve` in a process of its own, which can be killed and started again. */
export async function spawnServer(variables, gateway) {
  const PORT = String(await freePort())
  const env = {
    PATH: process.env.PATH,
    ...testKeys,
    PORT,
    SMS_URL: gateway.url,
    ...variables,
  }
  let child
  let exited

  const server = {
    url: `http://127.0.0.1:${PORT}`,
    sms: gateway.sms,
    output: '',

    async start() {
      child = spawn(process.execPath, ['--import', 'tsx', cli, 'serve'], {
        env,
      })
      exited = once(child, 'exit')
      for (const stream of [child.stdout, child.stderr])
        stream.on('data', (text) => (server.output += text))
      while (!(await fetch(`${server.url}/health`).catch(() => null))?.ok) {
        if (child.exitCode !== null) throw new Error(server.output)
        await sleep(50)
      }
    },

    /** Gives the exit code. */
    async stop(signal = 'SIGTERM') {
      child.kill(signal)
      return (await exited)[0]
    },
  }

  await server.start()
  return Object.assign(server, networkAt(server))
}
