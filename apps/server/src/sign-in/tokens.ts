import { DAY, HOUR, SECOND } from '@delivery-partner/rules'
import { createSigner, createVerifier } from 'fast-jwt'
import type { Platform } from '../platform/context'
import type { Session } from '../platform/stream/phone-socket'

const LIFE_MS = { access: HOUR, refresh: 90 * DAY }
const TOKENS_REMEMBERED = 20_000

interface Claims {
  use: keyof typeof LIFE_MS
  sub: string
  sid: string
  gen: number
  exp: number
}

export function createTokens({
  cipher,
  clock,
}: Pick<Platform, 'cipher' | 'clock'>) {
  const key = cipher.tokenKey.toString('hex')
  const sign = createSigner({ key, algorithm: 'HS256', noTimestamp: true })
  // Expiry is checked below, against the clock that is handed in.
  const verify = createVerifier({
    key,
    algorithms: ['HS256'],
    ignoreExpiration: true,
    cache: TOKENS_REMEMBERED,
  })

  return {
    issue({ id, partnerId }: Session, generation: number) {
      const token = (use: Claims['use']) =>
        sign({
          use,
          sub: partnerId,
          sid: id,
          gen: generation,
          exp: Math.floor((clock() + LIFE_MS[use]) / SECOND),
        } satisfies Claims)
      return { accessToken: token('access'), refreshToken: token('refresh') }
    },

    read(use: Claims['use'], token: string) {
      try {
        const claims: Claims = verify(token)
        if (claims.use !== use || claims.exp * SECOND <= clock()) return null
        return { id: claims.sid, partnerId: claims.sub, generation: claims.gen }
      } catch {
        return null
      }
    },
  }
}

export type TokenIssuer = ReturnType<typeof createTokens>
