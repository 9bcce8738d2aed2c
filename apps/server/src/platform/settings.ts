import { phoneNumber, withoutSeparators } from '@delivery-partner/rules'
import { z } from 'zod'
import { DEFAULT_DATA_DIR, keptKeys } from './kept-keys'
import { PlainError } from './plain-error'

const key = z.string().min(32, 'must have at least 32 characters')
const whole = (least: number, most: number) =>
  z.coerce.number('must be a number').int().min(least).max(most)
const smsText = z.string().includes('{code}', 'must contain {code}')

const json = <Value>(shape: z.ZodType<Value>) =>
  z
    .string()
    .transform((text, context): unknown => {
      try {
        return JSON.parse(text)
      } catch {
        context.addIssue('must be a JSON object')
        return z.NEVER
      }
    })
    .pipe(shape)

// Support may be a landline or a toll-free number, which is dialled as given.
const dialable = z
  .string()
  .transform(
    (typed) => phoneNumber.safeParse(typed).data ?? withoutSeparators(typed),
  )
  .pipe(z.string().regex(/^\+?\d{3,15}$/, 'must be a phone number'))

const environment = z.object({
  NODE_ENV: z.string().optional(),
  HOST: z.string().default('127.0.0.1'),
  PORT: whole(0, 65535).default(3000),
  TRUST_PROXY: z.string().optional(),
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error', 'silent'])
    .default('info'),
  DATA_DIR: z.string().default(DEFAULT_DATA_DIR),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
    .optional(),
  DATABASE_CONNECTIONS: whole(2, 500).default(10),
  DATABASE_TIMEOUT_SECONDS: whole(1, 3600).default(40),
  SECRET_KEY: key.optional(),
  OPS_KEY: key.optional(),
  SUPPORT_PHONE: dialable.optional(),
  OFFER_SECONDS: whole(1, 86_400).default(45),
  OFFER_RADIUS_KM: z.coerce.number('must be a number').positive().default(10),
  REQUESTS_PER_MINUTE: whole(1, 1e9).default(3000),
  SMS_URL: z
    .url({ protocol: /^https?$/, error: 'must be an http(s) address' })
    .optional(),
  SMS_HEADERS: json(z.record(z.string(), z.string())).default({}),
  SMS_BODY: json(z.record(z.string(), z.json())).default({
    to: '{to}',
    text: '{text}',
  }),
  SMS_SIGN_IN_TEXT: smsText.default(
    '{code} is your Delivery Partner sign-in code. Do not share it.',
  ),
  SMS_HANDOVER_TEXT: smsText.default(
    '{code} is your delivery code. Give it to the delivery partner when you get your order.',
  ),
  SMS_SIGN_IN_TEMPLATE_ID: z.string().default(''),
  SMS_HANDOVER_TEMPLATE_ID: z.string().default(''),
})

const NEEDED_IN_PRODUCTION = ['SECRET_KEY', 'OPS_KEY', 'SMS_URL'] as const

type Variables = Record<string, string | undefined>

/** The settings as given, with no key made and no file touched. */
export function parseSettings(variables: Variables) {
  const given = Object.entries(variables).map(([name, value]) => [
    name,
    value?.trim() || undefined,
  ])
  const { data, error } = environment.safeParse(Object.fromEntries(given))
  if (error)
    throw new PlainError(
      error.issues
        .map(({ path, message }) => `${path.join('.')}: ${message}`)
        .join('; '),
    )
  return data
}

export function readSettings(variables: Variables) {
  const data = parseSettings(variables)
  const missing = NEEDED_IN_PRODUCTION.filter((name) => !data[name])
  if (data.NODE_ENV === 'production' && missing.length)
    throw new PlainError(
      `Production needs these settings: ${missing.join(', ')}`,
    )

  return {
    ...data,
    SECRET_KEY: data.SECRET_KEY ?? keptKeys(data.DATA_DIR).SECRET_KEY,
    OPS_KEY: data.OPS_KEY ?? keptKeys(data.DATA_DIR).OPS_KEY,
  }
}

export type Settings = ReturnType<typeof readSettings>
