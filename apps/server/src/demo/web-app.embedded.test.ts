import { mkdtempSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { gzipSync } from 'node:zlib'
import { afterAll, expect, test } from 'vitest'
import { freshDatabase } from '../../testing/databases'
import { startTestServer } from '../../testing/test-server'
import { webApp } from './web-app'

const script = `index-${'a1'.repeat(16)}.js`
const folder = mkdtempSync(join(tmpdir(), 'web-app-'))
writeFileSync(join(folder, 'index.html'), '<main></main>')
writeFileSync(join(folder, script), 'start()')
writeFileSync(join(folder, `${script}.gz`), gzipSync('start()'))

const { anyone, stop } = await startTestServer(await freshDatabase(), {
  extraRoutes: webApp(folder),
})
afterAll(async () => {
  await stop()
  rmSync(folder, { recursive: true })
})

test('the page is checked on each visit, and runs only its own script', async () => {
  const { headers, body } = await anyone.send('GET /')
  expect(String(body)).toBe('<main></main>')
  expect(headers.get('cache-control')).toBe('no-cache')
  expect(headers.get('content-security-policy')).toContain("default-src 'self'")
})

test('a hashed file is compressed, and cached for good', async () => {
  const { headers, body } = await anyone.send(`GET /${script}`, undefined, {
    'accept-encoding': 'gzip, deflate, br',
  })
  expect(String(body)).toBe('start()')
  expect(headers.get('content-encoding')).toBe('gzip')
  expect(headers.get('cache-control')).toContain('immutable')
})

test('replies of the API carry none of the page’s headers', async () => {
  const { headers } = await anyone.send('GET /health')
  expect(headers.has('content-security-policy')).toBe(false)
})

test.each(['/missing.js', '/missing/', '/%00', `/${'long'.repeat(100)}`])(
  'an unknown path is refused like any other (%#)',
  async (path) => {
    expect(await anyone.refused(`GET ${path}`)).toHaveProperty('code')
  },
)
