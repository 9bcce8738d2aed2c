import { phoneNumber, withoutSeparators } from '@delivery-partner/rules'
import { z } from 'zod'
import { trustedProxies } from './http/trust-proxy'
import { DEFAULT_DATA_DIR, keptKeys } from './kept-keys'
import { PlainError } from './plain-error'
import { smsSettings } from './sms-settings'

const key = z.string().min(32, 'must have at least 32 characters')
const whole = (least: number, most: number) =>
  z.coerce
    .number(`must be a whole number from ${least} to ${most}`)
    .int()
    .min(least)
    .max(most)

// Support may be a landline or a toll-free number, which is dialled as given.
const dialable = z
  .string()
  .transform(
    (typed) => phoneNumber.safeParse(typed).data ?? withoutSeparators(typed),
  )
  .pipe(z.string().regex(/^\+?\d{3,15}$/, 'must be a phone number'))

const environment = z.object({
  NODE_ENV: z.string().toLowerCase().optional(),
  HOST: z.string().default('127.0.0.1'),
  PORT: whole(0, 65535).default(3000),
  TRUST_PROXY: trustedProxies.default(0),
  LOG_LEVEL: z
    .string()
    .toLowerCase()
    .pipe(z.enum(['debug', 'info', 'warn', 'error', 'silent']))
    .default('info'),
  DATA_DIR: z.string().default(DEFAULT_DATA_DIR),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
    .optional(),
  DATABASE_CONNECTIONS: whole(2, 500).default(10),
  DATABASE_TIMEOUT_SECONDS: whole(1, 3600).default(40),
  SECRET_KEY: key.optional(),
  OPS_KEY: key
    .regex(/^[ -~]*$/, 'must be ASCII, to fit in a header')
    .optional(),
  SUPPORT_PHONE: dialable.optional(),
  OFFER_SECONDS: whole(1, 86_400).default(45),
  OFFER_RADIUS_KM: z.coerce
    .number('must be a number above 0')
    .positive()
    .default(10),
  REQUESTS_PER_MINUTE: whole(1, 1e9).default(3000),
  ...smsSettings,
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
