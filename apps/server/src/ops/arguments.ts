import {
  idInput,
  inputCauses,
  isInputCause,
  latitude,
  longitude,
  phoneNumber,
  plainCharacters,
} from '@delivery-partner/rules'
import { Argument, type Command, InvalidArgumentError, Option } from 'commander'
import { z } from 'zod'

export const causeOf = ({ message }: { message: string }) =>
  isInputCause(message) ? inputCauses[message] : message

/** A parser for Commander, which reads an argument as the forms read a field. */
export const readAs =
  <Value>(schema: z.ZodType<Value>) =>
  (typed: string) => {
    const result = schema.safeParse(typed)
    if (result.success) return result.data
    throw new InvalidArgumentError(result.error.issues.map(causeOf).join('; '))
  }

export const wholeNumber = (most = Infinity) =>
  readAs(
    z
      .string()
      .overwrite(plainCharacters)
      .regex(/^[1-9]\d*$/, 'use a whole number, from 1')
      .transform(Number)
      .refine((number) => number <= most, `it can be ${most} at most`),
  )

export const position = readAs(
  z
    .string()
    .overwrite(plainCharacters)
    .regex(/^-?[\d.]+ ?, ?-?[\d.]+$/, 'give it like 12.9719,77.6412')
    .transform((text) => text.split(',').map(Number))
    .pipe(z.tuple([latitude, longitude])),
)

export type PartnerName = { id: string } | { phone: string }

export function partnerName(typed: string): PartnerName {
  const id = idInput.safeParse(typed.trim()).data
  return id ? { id } : { phone: readAs(phoneNumber)(typed) }
}

/** Commander hands a variadic parser one value at a time. */
export const several =
  <Value>(read: (typed: string) => Value) =>
  (typed: string, before: Value[] = []) => [...before, read(typed)]

export const partnerArgument = () =>
  new Argument('<partner>', 'phone number or id').argParser(partnerName)

export const statusOption = (statuses: readonly string[]) =>
  new Option('--status <status>', 'only those with this status').choices(
    statuses,
  )

export const limitOption = () =>
  new Option('--limit <count>', 'only the newest so many').argParser(
    wholeNumber(),
  )

/** Adds a `list` of things that belong to partners, with its filters. */
export const ownedList = (
  group: Command,
  description: string,
  statuses: readonly string[],
) =>
  group
    .command('list')
    .description(description)
    .addOption(statusOption(statuses))
    .option('--partner <partner>', 'only this partner’s', partnerName)
    .addOption(limitOption())
