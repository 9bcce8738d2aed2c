import { afterAll } from 'vitest'
import { freshDatabase } from './databases'
import { startTestServer } from './test-server'

/** One server, on its own database, for all the tests of a file. */
export async function useServer(variables = {}) {
  const server = await startTestServer({
    ...(await freshDatabase()),
    ...variables,
  })
  afterAll(server.stop)
  return server
}
