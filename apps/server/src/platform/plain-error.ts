/** A failure that its one-line message explains in full, with no stack. */
export class PlainError extends Error {}

/** The driver's own error, out of the wrapper that repeats a query's values. */
export const rootCause = (
  error: unknown,
): Error & { code?: string; constraint?: string } =>
  error instanceof Error
    ? error.cause
      ? rootCause(error.cause)
      : error
    : new Error(String(error))

/** What could not be done, and the system's reason, unless it is plain already. */
export function explained(failure: string, error: unknown) {
  if (error instanceof PlainError) return error
  const { message, code } = rootCause(error)
  return new PlainError(`${failure}: ${message || code}`)
}
