import { z } from 'zod'
import { limits } from '../limits'
import { because } from '../typed/causes'

const LAST_INSTANT = Date.UTC(9999, 0)

// Replies are ours, so their formats are documented rather than re-checked.
export const id = z.string().meta({ format: 'uuid' })
export const instant = z.string().meta({ format: 'date-time' })
export const date = z.string().meta({ format: 'date' })

export const idInput = z.guid().toLowerCase()

export const instantInput = z.iso
  .datetime({ offset: true, abort: true, ...because('time_format') })
  .refine((text) => {
    const time = Date.parse(text)
    return time >= 0 && time < LAST_INSTANT
  }, because('time_format'))
  .transform((text) => new Date(text).toISOString())

export const dateInput = z.iso
  .date({
    abort: true,
    error: ({ input }) => (input ? 'date_format' : 'required'),
  })
  .refine((text) => text >= '1900' && text < '2200', because('date_format'))

export const signedPaise = z
  .number({
    error: ({ input }) => (input == null ? 'required' : 'amount_whole_paise'),
  })
  .min(-limits.amountPaise, because('amount_limit'))
  .max(limits.amountPaise, because('amount_limit'))
  .int(because('amount_whole_paise'))

export const paise = signedPaise.min(0, because('amount_negative'))

export const latitude = z.number().min(-90).max(90)
export const longitude = z.number().min(-180).max(180)

export const idParams = z.object({ id: idInput })

/** A query parameter, which counts as left out when it is blank. */
export const filter = <Schema extends z.ZodType>(schema: Schema) =>
  z.preprocess((value) => value || undefined, schema.optional()).optional()

export const pageQuery = z.object({
  cursor: filter(idInput),
  limit: filter(z.coerce.number().int().min(1).max(limits.pageSize)),
})
export type PageQuery = z.infer<typeof pageQuery>

export const pageOf = <Item extends z.ZodType>(item: Item) =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() })

export interface Page<Item> {
  items: Item[]
  nextCursor: string | null
}

/** One of a list, which reads as `required` while none is chosen. */
export const choice = <const Values extends readonly string[]>(
  values: Values,
) => z.enum(values, { error: ({ input }) => (input ? undefined : 'required') })
