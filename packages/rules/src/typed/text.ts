import { z } from 'zod'
import { limits } from '../limits'
import { because } from './causes'
import { tidyText } from './characters'
import { typedValue } from './typed-value'

export const lineOfText = (longest: number) =>
  typedValue(tidyText, (text, refuse) =>
    text.length > longest ? refuse('too_long') : text,
  )

export const personName = typedValue(tidyText, (text, refuse) => {
  if (text.length > limits.nameLength) return refuse('too_long')
  return /\p{L}/u.test(text) ? text : refuse('name_letters')
})

export const reasonText = lineOfText(limits.reasonLength)

/** A reason that may be left out, which a blank one also counts as. */
export const optionalReasonText = z
  .string()
  .max(limits.reasonLength, because('too_long'))
  .nullable()
  .transform((typed) => tidyText(typed ?? '') || undefined)
  .optional()
