import {
  type InputCause,
  inputCauses,
  isInputCause,
  type RefusalBody,
  type RefusalCode,
  type RefusalDetails,
  refusals,
} from '@delivery-partner/rules'

/**
 * A 4xx answer. Thrown from a write, it rolls everything back. Returned from
 * one, what was written is committed first, as a counted wrong code must be.
 */
export class Refusal extends Error {
  readonly status: number
  readonly body: RefusalBody

  constructor(
    code: RefusalCode,
    details?: RefusalDetails & { message?: string },
  ) {
    const [status, message] = refusals[code]
    super(message)
    this.status = status
    this.body = { code, message, ...details }
  }
}

/** Takes each field's cause as a key of `inputCauses` or as plain words. */
export function invalidInput(
  causes: Record<string, InputCause | (string & {})>,
) {
  const fields: Record<string, string> = {}
  const fieldCauses: Record<string, InputCause> = {}
  for (const [field, cause] of Object.entries(causes)) {
    fields[field] = isInputCause(cause) ? inputCauses[cause] : cause
    if (isInputCause(cause)) fieldCauses[field] = cause
  }
  const message = Object.entries(fields)
    .map(([field, cause]) => `${field}: ${cause}`)
    .join('; ')
  return new Refusal('invalid_input', { message, fields, fieldCauses })
}

export function refuseCauses(causes: Record<string, InputCause>) {
  if (Object.keys(causes).length) throw invalidInput(causes)
}

/** The first row, or a 404 when there is none. */
export function found<Row>([row]: (Row | undefined)[]) {
  if (row === undefined) throw new Refusal('not_found')
  return row
}
