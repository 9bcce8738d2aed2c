import { z } from 'zod'
import { phoneNumber, signInCode } from '../typed/identifiers'
import { id } from './common'

export const sendCodeRequest = z.object({ phone: phoneNumber })
export const verifyCodeRequest = sendCodeRequest.extend({ code: signInCode })
export const refreshRequest = z.object({ refreshToken: z.string().max(2000) })

export const tokensSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
})
export type Tokens = z.infer<typeof tokensSchema>

export const signedInSchema = tokensSchema.extend({
  isNew: z.boolean(),
  partnerId: id,
})
export type SignedIn = z.infer<typeof signedInSchema>
