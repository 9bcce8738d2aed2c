import { z } from 'zod'

export const PLACEHOLDER = /{(\w+)}/g

/** Reads a setting with a function that throws at anything wrong. */
const readBy =
  <Given, Value>(read: (given: Given) => Value, cause: string) =>
  (given: Given, context: z.RefinementCtx) => {
    try {
      return read(given)
    } catch {
      context.addIssue(cause)
      return z.NEVER
    }
  }

const asJson = readBy<string, unknown>(JSON.parse, 'must be a JSON object')

/** Checks for one placeholder from each `needed` group, and none unknown. */
const placeholders =
  (needed: string[][], optional: string[] = []) =>
  (template: unknown, context: z.RefinementCtx) => {
    const used: string[] = JSON.stringify(template).match(PLACEHOLDER) ?? []
    for (const group of needed)
      if (!group.some((name) => used.includes(name)))
        context.addIssue(`must contain ${group.join(' or ')}`)
    const known = [...needed.flat(), ...optional]
    for (const name of used)
      if (!known.includes(name))
        context.addIssue(`${name} is not one of ${known.join(' ')}`)
  }

export const smsSettings = {
  SMS_URL: z
    .url({ protocol: /^https?$/, error: 'must be an http(s) address' })
    .optional(),
  SMS_HEADERS: z
    .string()
    .transform(asJson)
    .pipe(z.record(z.string(), z.string()))
    .transform(
      readBy(
        (given) => Object.fromEntries(new Headers(given)),
        'must hold valid HTTP headers',
      ),
    )
    .default({}),
  SMS_BODY: z
    .string()
    // A DLT id has 19 digits, and as a JSON number it would be rounded.
    .refine(
      (text) => !/"\s*:\s*\d{16}/.test(text),
      'put long numbers in quotes',
    )
    .transform(asJson)
    .pipe(z.record(z.string(), z.json()))
    .superRefine(
      placeholders(
        [
          ['{to}', '{phone}'],
          ['{text}', '{code}'],
        ],
        ['{order}', '{templateId}'],
      ),
    )
    .default({ to: '{to}', text: '{text}' }),
  SMS_SUCCESS_TEXT: z.string().default(''),
  SMS_SIGN_IN_TEXT: z
    .string()
    .superRefine(placeholders([['{code}']]))
    .default('{code} is your Delivery Partner sign-in code. Do not share it.'),
  SMS_HANDOVER_TEXT: z
    .string()
    .superRefine(placeholders([['{code}']], ['{order}']))
    .default(
      '{code} is your delivery code. Give it to the delivery partner when you get your order.',
    ),
  SMS_SIGN_IN_TEMPLATE_ID: z.string().default(''),
  SMS_HANDOVER_TEMPLATE_ID: z.string().default(''),
}
