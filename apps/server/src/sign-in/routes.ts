import {
  refreshRequest,
  sendCodeRequest,
  signedInSchema,
  tokensSchema,
  verifyCodeRequest,
} from '@delivery-partner/rules'
import { normalizeIP } from '@fastify/rate-limit'
import { z } from 'zod'
import type { Router } from '../platform/http/router'
import { sendSignInCode } from './codes'
import { refreshSession } from './sessions'
import { signIn, signOut } from './sign-in'
import type { TokenIssuer } from './tokens'

export function signInRoutes(
  { anyone, partner, platform }: Router,
  tokens: TokenIssuer,
) {
  anyone.handle(
    'POST /auth/otp/send',
    {
      summary: 'Send a sign-in code by SMS',
      body: sendCodeRequest,
      reply: z.object({}),
    },
    async ({ body }, { ip }) => {
      await sendSignInCode(platform, body.phone, normalizeIP(ip))
      return {}
    },
  )

  anyone.handle(
    'POST /auth/otp/verify',
    {
      summary: 'Sign in with the code',
      body: verifyCodeRequest,
      reply: signedInSchema,
    },
    ({ body }) =>
      platform.transact((work) => signIn(work, tokens, body.phone, body.code)),
  )

  anyone.handle(
    'POST /auth/refresh',
    { summary: 'Get new tokens', body: refreshRequest, reply: tokensSchema },
    ({ body }) =>
      platform.perform((work) =>
        refreshSession(work, tokens, body.refreshToken),
      ),
  )

  partner.write(
    'POST /auth/sign-out',
    { summary: 'Go offline and end the session' },
    (work, { partnerId }) => signOut(work, partnerId),
  )
}
