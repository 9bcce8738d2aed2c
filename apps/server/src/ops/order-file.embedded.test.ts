import { readFileSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { expect, test } from 'vitest'
import { scratchFolder } from '../../testing/run-command'
import { readOrderFile } from './order-file'

const example = readFileSync('docs/example-order.json', 'utf8')
const fromWindows = `\ufeff${example.replaceAll('\n', '\r\n')}`

function read(content) {
  const file = join(scratchFolder(), 'new order (1).json')
  writeFileSync(file, content)
  return readOrderFile(file)
}

test.each([
  ['UTF-8 with a mark', fromWindows],
  ['UTF-16 LE', Buffer.from(fromWindows, 'utf16le')],
  ['UTF-16 BE', Buffer.from(fromWindows, 'utf16le').swap16()],
])('%s gives the same order', async (_, content) => {
  const order = await read(content)
  expect(order.customerName).toBe('Joseph D’Souza')
  expect(order).toEqual(await read(example))
})

test.each([
  ['save it as UTF-8', Buffer.from(example.replace('’', '\x92'), 'latin1')],
  ['not valid JSON', example.slice(0, -10)],
  ['tipPaisa', example.replace('tipPaise', 'tipPaisa')],
  ['basePaise: use a whole number of paise', example.replace('4500', '45.5')],
  ['slotStart: use an ISO 8601 time', example.replace('+05:30', '')],
  ['expected object', `[${example}]`],
  ['1 MB at most', example.padEnd(2_000_000)],
])('a bad file is refused with "%s"', async (cause, content) => {
  await expect(read(content)).rejects.toThrow(cause)
})
