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
