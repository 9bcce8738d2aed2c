import { type DestinationStream, pino } from 'pino'
import { rootCause } from './plain-error'

// Database errors can quote a query's values, so only these parts are logged.
function withoutValues(error: unknown) {
  const { name, code, constraint, message, stack = '' } = rootCause(error)
  return {
    name,
    code,
    constraint,
    message: message.replace(/: ".*"|\d{4,}/gs, '…'),
    stack: stack.replace(message, '').match(/(?<=^ +at ).*/gm),
  }
}

export const createLog = (level: string, destination?: DestinationStream) =>
  pino(
    {
      level,
      base: null,
      timestamp: pino.stdTimeFunctions.isoTime,
      serializers: { err: withoutValues },
    },
    destination,
  )
