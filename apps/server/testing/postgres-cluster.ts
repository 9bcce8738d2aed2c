import { execFileSync } from 'node:child_process'
import { once } from 'node:events'
import { chownSync, mkdtempSync, rmSync } from 'node:fs'
import { createServer } from 'node:net'
import { tmpdir } from 'node:os'
import { join } from 'node:path'

const output = (command, ...args) =>
  execFileSync(command, args, { encoding: 'utf8' }).trim()

export async function freePort() {
  const server = createServer().listen(0, '127.0.0.1')
  await once(server, 'listening')
  const { port } = server.address()
  await once(server.close(), 'close')
  return port
}

/** A throwaway PostgreSQL on loopback, from the programs that `pg_config` names. */
export async function startCluster(configuration = {}) {
  const programs = output('pg_config', '--bindir')
  const folder = mkdtempSync(join(tmpdir(), 'delivery-partner-pg-'))
  // PostgreSQL will not run as root.
  const owner =
    process.getuid?.() === 0
      ? {
          uid: Number(output('id', '-u', 'nobody')),
          gid: Number(output('id', '-g', 'nobody')),
        }
      : {}
  if (owner.uid) chownSync(folder, owner.uid, owner.gid)

  const run = (program, ...args) =>
    execFileSync(join(programs, program), ['-D', folder, ...args], {
      ...owner,
      cwd: folder,
    })
  const port = await freePort()
  const options = Object.entries({
    port,
    listen_addresses: '127.0.0.1',
    unix_socket_directories: folder,
    max_connections: 300,
    ...configuration,
  }).map(([name, value]) => `-c ${name}=${value}`)

  const start = () =>
    run('pg_ctl', '-l', join(folder, 'log'), '-o', options.join(' '), 'start')
  const stop = () => run('pg_ctl', '-m', 'immediate', 'stop')
  run(
    'initdb',
    '-U',
    'postgres',
    '-A',
    'trust',
    '-E',
    'UTF8',
    '--no-locale',
    '--no-sync',
  )
  start()

  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start,
    stop,
    remove() {
      stop()
      rmSync(folder, { recursive: true })
    },
  }
}
