import { open } from 'node:fs/promises'
import { promisify } from 'node:util'
import { brotliCompress, brotliDecompressSync, constants } from 'node:zlib'
import type { Cipher } from '../platform/cipher'
import { keyMark } from '../platform/database/key-check'
import { PlainError } from '../platform/plain-error'

// A backup is a line of text (title, version, key mark) and then its parts.
// Each is a length and sealed bytes: the last bytes before it in the file, so
// that no part can be dropped or moved, and then compressed JSON.
const TITLE = 'delivery-partner-backup'
const VERSION = 1
const LONGEST_HEADING = 200
const LENGTH_BYTES = 4
const LINK_BYTES = 16
const LARGEST_PART_BYTES = 256 * 1024 * 1024

export type Part =
  | { migration: number }
  /** Each row is in PostgreSQL's text form, which loses nothing. */
  | { table: string; rows: string[] }
  | { rowsInAll: number }

const compress = promisify(brotliCompress)
const QUICKLY = {
  chunkSize: 256 * 1024,
  params: { [constants.BROTLI_PARAM_QUALITY]: 1 },
}

export async function* encodeParts(parts: AsyncIterable<Part>, cipher: Cipher) {
  let previous = Buffer.from(`${TITLE} ${VERSION} ${keyMark(cipher)}\n`)
  yield previous
  for await (const part of parts) {
    const packed = await compress(JSON.stringify(part), QUICKLY)
    previous = cipher.sealBytes(
      Buffer.concat([previous.subarray(-LINK_BYTES), packed]),
    )
    const length = Buffer.alloc(LENGTH_BYTES)
    length.writeUInt32BE(previous.length)
    yield Buffer.concat([length, previous])
  }
}

function checkedHeading(start: Buffer, file: string, cipher: Cipher) {
  const heading = start.subarray(0, start.indexOf('\n') + 1)
  const [title, version, mark] = heading.toString().trim().split(' ')
  if (title !== TITLE)
    throw new PlainError(`${file} is not a Delivery Partner backup.`)
  if (version !== String(VERSION))
    throw new PlainError(`${file} was made by a newer release. Upgrade first.`)
  if (mark !== keyMark(cipher))
    throw new PlainError(
      `SECRET_KEY is not the key that the backup's data was stored with.`,
    )
  return heading
}

/** Fails before its end unless the file is whole. */
export async function* readParts(
  file: string,
  cipher: Cipher,
  onProgress: (bytes: number, ofBytes: number) => void,
) {
  const damaged = new PlainError(`The backup ${file} is cut off or damaged.`)
  const handle = await open(file)
  let position = 0

  async function take(bytes: number) {
    if (bytes > LARGEST_PART_BYTES) throw damaged
    const read = await handle.read(Buffer.alloc(bytes), 0, bytes, position)
    if (read.bytesRead < bytes) throw damaged
    position += bytes
    return read.buffer
  }

  function unseal(sealed: Buffer) {
    try {
      return cipher.openBytes(sealed)
    } catch {
      throw damaged
    }
  }

  try {
    const { size } = await handle.stat()
    const start = await handle.read(Buffer.alloc(LONGEST_HEADING))
    let previous = checkedHeading(start.buffer, file, cipher)
    position = previous.length
    let part: Part
    do {
      const sealed = await take((await take(LENGTH_BYTES)).readUInt32BE())
      const plain = unseal(sealed)
      if (!plain.subarray(0, LINK_BYTES).equals(previous.subarray(-LINK_BYTES)))
        throw damaged
      previous = sealed
      part = JSON.parse(
        brotliDecompressSync(plain.subarray(LINK_BYTES)).toString(),
      )
      yield part
      onProgress(position, size)
    } while (!('rowsInAll' in part))
    if (position !== size) throw damaged
  } finally {
    await handle.close()
  }
}

/** Reads a backup to its end, and gives what it says of itself. */
export async function summaryOf(parts: AsyncIterable<Part>) {
  const summary = { migration: 0, rowsInAll: 0 }
  for await (const part of parts)
    if (!('table' in part)) Object.assign(summary, part)
  return summary
}
