import type { Point, SignedIn, Tokens } from '@delivery-partner/rules'
import type { Call } from './client'

/** The routes that need no token. */
export const signInApi = (call: Call) => ({
  sendCode: (phone: string) => call('POST /auth/otp/send', { data: { phone } }),
  verifyCode: (phone: string, code: string) =>
    call<SignedIn>('POST /auth/otp/verify', { data: { phone, code } }),
  refresh: (refreshToken: string) =>
    call<Tokens>('POST /auth/refresh', { data: { refreshToken } }),
  /** Refused by any server but the demo. */
  demo: () => call<{ position: Point }>('GET /demo'),
})
