import type { Tokens } from '@delivery-partner/rules'
import { NoConnection, Refused } from '../utils/failure'
import type { Call } from './client'
import { signInApi } from './sign-in'

interface TokenKeeper {
  tokens: Tokens
  onRenewed(tokens: Tokens): Promise<void>
  /** The server refused the refresh token, which alone ends a session. */
  onRefused(): Promise<void>
}

const isUnauthorised = (error: unknown) =>
  error instanceof Refused && error.status === 401

/** Calls the API as one partner, and never as any other. */
export function authorise(
  open: Call,
  { tokens, onRenewed, onRefused }: TokenKeeper,
) {
  let renewal: Promise<void> | null = null
  let isRevoked = false

  function requireSession() {
    if (isRevoked) throw new NoConnection()
  }

  async function refresh() {
    try {
      tokens = await signInApi(open).refresh(tokens.refreshToken)
    } catch (error) {
      if (isUnauthorised(error) && !isRevoked) await onRefused()
      throw error
    }
    if (!isRevoked) await onRenewed(tokens)
  }

  /** All who were refused with one access token share a single refresh. */
  async function renew(refusedToken: string) {
    if (refusedToken !== tokens.accessToken) return
    renewal ??= refresh().finally(() => (renewal = null))
    await renewal
  }

  /** After sign-out nothing leaves, and an answer still on its way is not taken. */
  const send: Call = async (line, options) => {
    requireSession()
    try {
      return await open(line, { ...options, token: tokens.accessToken })
    } finally {
      requireSession()
    }
  }

  const call: Call = async (line, options) => {
    const token = tokens.accessToken
    try {
      return await send(line, options)
    } catch (error) {
      if (!isUnauthorised(error)) throw error
    }
    await renew(token)
    return send(line, options)
  }

  return {
    call,
    renew,
    accessToken: () => tokens.accessToken,
    revoke: () => void (isRevoked = true),
  }
}

export type Authorised = ReturnType<typeof authorise>
