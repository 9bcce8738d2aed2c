import { z } from 'zod'
import { because, type InputCause } from './causes'

const LONGEST_INPUT = 2000

export type Refuse = (cause: InputCause) => never

/** A schema that turns what a person typed into its one stored form. */
export const typedValue = <Value>(
  clean: (typed: string) => string,
  read: (cleaned: string, refuse: Refuse) => Value,
) =>
  z
    .string({
      error: ({ input }) => (input == null ? 'required' : undefined),
    })
    .max(LONGEST_INPUT, because('too_long'))
    .transform((typed, context) => {
      const refuse: Refuse = (cause) => {
        context.issues.push({ code: 'custom', message: cause, input: typed })
        return z.NEVER
      }
      const cleaned = clean(typed)
      return cleaned ? read(cleaned, refuse) : refuse('required')
    })
