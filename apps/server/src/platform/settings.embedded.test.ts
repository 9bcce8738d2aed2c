import { existsSync, statSync, writeFileSync } from 'node:fs'
import { expect, test } from 'vitest'
import { testKeys } from '../../testing/samples'
import { useScratchPaths } from '../../tests/stored-data'
import { keysFile } from './kept-keys'
import { PlainError } from './plain-error'
import { readSettings } from './settings'

const newPath = useScratchPaths()

test('production names all that is missing, and makes no key', () => {
  const DATA_DIR = newPath()
  expect(() =>
    readSettings({ NODE_ENV: 'Production', DATA_DIR, OPS_KEY: ' ' }),
  ).toThrow('SECRET_KEY, OPS_KEY, SMS_URL')
  expect(existsSync(DATA_DIR)).toBe(false)
})

test('elsewhere keys are made once, kept private, and never replaced', () => {
  const DATA_DIR = newPath()
  const first = readSettings({ DATA_DIR })
  expect(readSettings({ DATA_DIR })).toEqual(first)
  expect(readSettings({ DATA_DIR: newPath() }).OPS_KEY).not.toBe(first.OPS_KEY)
  expect(statSync(keysFile(DATA_DIR)).mode & 0o777).toBe(0o600)

  writeFileSync(keysFile(DATA_DIR), '{"SECRET_KEY": "ab')
  expect(() => readSettings({ DATA_DIR })).toThrow('keys.json is damaged')
  expect(() => readSettings({ DATA_DIR: keysFile(DATA_DIR) })).toThrow(
    'Cannot use the data folder',
  )
})

test.for([
  ['PORT', ' 8080\r', 8080],
  ['PORT', '', 3000],
  ['LOG_LEVEL', 'WARN', 'warn'],
  ['SUPPORT_PHONE', '1800-123-4567', '18001234567'],
  ['TRUST_PROXY', 'True', 1],
  ['TRUST_PROXY', 'false', 0],
  ['TRUST_PROXY', '2', 2],
  [
    'TRUST_PROXY',
    'localhost, 10.0.0.0/8 fd00::1',
    ['loopback', '10.0.0.0/8', 'fd00::1'],
  ],
])('%s=%j is read as %j', ([name, typed, value]) => {
  expect(readSettings({ ...testKeys, [name]: typed })[name]).toEqual(value)
})

test.for([
  ['PORT', 'eighty', 'must be a whole number'],
  ['OFFER_SECONDS', '0', 'from 1 to'],
  ['SECRET_KEY', 'short', '32 characters'],
  ['OPS_KEY', 'चाबी'.repeat(8), 'ASCII'],
  ['DATABASE_URL', 'mysql://db', 'postgres://'],
  ['TRUST_PROXY', 'my-proxy', 'IP addresses'],
  ['TRUST_PROXY', '0.0.0.0/0', 'IP addresses'],
  ['SMS_HEADERS', 'authkey: 1', 'JSON object'],
  ['SMS_HEADERS', '{"auth key": "1"}', 'HTTP headers'],
  ['SMS_BODY', '{"to": "{to}"}', '{text} or {code}'],
  ['SMS_BODY', '{"text": "{text}"}', '{to} or {phone}'],
  ['SMS_BODY', '{"sms": "{to} {text} {templateID}"}', '{templateID}'],
  [
    'SMS_BODY',
    '{"sms": "{to} {text}", "entity": 1101160000000012345}',
    'in quotes',
  ],
  ['SMS_SIGN_IN_TEXT', 'Your code is {#var#}', '{code}'],
  ['SMS_SIGN_IN_TEXT', '{code} for {order}', '{order}'],
])('%s=%j is refused with its cause', ([name, typed, cause]) => {
  const read = () => readSettings({ ...testKeys, [name]: typed })
  for (const expected of [PlainError, name, cause])
    expect(read).toThrow(expected)
})
