import {
  createCipheriv,
  createDecipheriv,
  createHmac,
  createSecretKey,
  hash,
  hkdfSync,
  randomBytes,
  randomInt,
  timingSafeEqual,
} from 'node:crypto'

const NONCE_BYTES = 12
const TAG_BYTES = 16

/** Encryption at rest and keyed digests, with a separate key for each job. */
export function createCipher(secret: string) {
  const derive = (job: string) =>
    Buffer.from(hkdfSync('sha256', secret, 'delivery-partner', job, 32))
  const sealingKey = createSecretKey(derive('sealing'))
  const digestKey = createSecretKey(derive('digests'))

  /** AES-256-GCM, stored as nonce, ciphertext, tag. */
  function sealBytes(plain: Uint8Array) {
    const nonce = randomBytes(NONCE_BYTES)
    const cipher = createCipheriv('aes-256-gcm', sealingKey, nonce)
    return Buffer.concat([
      nonce,
      cipher.update(plain),
      cipher.final(),
      cipher.getAuthTag(),
    ])
  }

  function openBytes(sealed: Uint8Array) {
    const nonce = sealed.subarray(0, NONCE_BYTES)
    const decipher = createDecipheriv('aes-256-gcm', sealingKey, nonce)
    decipher.setAuthTag(sealed.subarray(-TAG_BYTES))
    const plain = decipher.update(sealed.subarray(NONCE_BYTES, -TAG_BYTES))
    return Buffer.concat([plain, decipher.final()])
  }

  return {
    tokenKey: derive('tokens'),
    sealBytes,
    openBytes,
    seal: (text: string) => sealBytes(Buffer.from(text)),
    open: (sealed: Uint8Array) => openBytes(sealed).toString(),
    /** For finding a short secret again without storing it. */
    digest: (text: string) =>
      createHmac('sha256', digestKey).update(text).digest('base64url'),
  }
}

export type Cipher = ReturnType<typeof createCipher>

export const sameSecret = (given: string, expected: string) =>
  timingSafeEqual(
    hash('sha256', given, 'buffer'),
    hash('sha256', expected, 'buffer'),
  )

export function randomText(length: number, alphabet = '0123456789') {
  let text = ''
  while (text.length < length) text += alphabet[randomInt(alphabet.length)]
  return text
}
