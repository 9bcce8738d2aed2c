import { MINUTE } from '@delivery-partner/rules'
import rateLimit, {
  normalizeIP,
  type RateLimitOptions,
} from '@fastify/rate-limit'
import type { FastifyInstance, FastifyRequest } from 'fastify'
import { sameSecret } from '../cipher'
import { Refusal } from '../refusal'
import type { Settings } from '../settings'
import type { Session } from '../stream/phone-socket'

declare module 'fastify' {
  interface FastifyRequest {
    /** Empty outside the partner routes. */
    partnerId: string
  }
}

// A carrier puts many phones behind one address; one key serves all the shops.
const ADDRESS_ALLOWANCE = 10
const OPERATIONS_ALLOWANCE = 200
const CALLERS_REMEMBERED = 50_000

export interface SessionGate {
  sessionOf(accessToken: string): Session | null
  isLive(session: Session): Promise<boolean>
}

const bearerOf = ({ headers }: FastifyRequest) =>
  /^bearer +(.+)$/i.exec(headers.authorization ?? '')?.[1] ?? ''

/** Who may call, and how often. Each runs before the body is read. */
export async function createGuards(
  app: FastifyInstance,
  settings: Settings,
  gate: SessionGate,
) {
  app.decorateRequest('partnerId', '')
  await app.register(rateLimit, { global: false })

  function limiter(
    allowance: number,
    callerOf: (request: FastifyRequest) => string,
  ) {
    const options: RateLimitOptions = {
      max: settings.REQUESTS_PER_MINUTE * allowance,
      timeWindow: MINUTE,
      cache: CALLERS_REMEMBERED,
      keyGenerator: callerOf,
    }
    const count = app.createRateLimit(options)
    return async (request: FastifyRequest) => {
      const usage = await count(request)
      if (!usage.isAllowed && usage.isExceeded)
        throw new Refusal('rate_limited', {
          retryAfterSeconds: usage.ttlInSeconds,
        })
    }
  }
  const limitPartner = limiter(1, (request) => request.partnerId)
  const limitOperations = limiter(OPERATIONS_ALLOWANCE, () => 'operations')

  return {
    anyone: limiter(ADDRESS_ALLOWANCE, ({ ip }) => normalizeIP(ip)),

    async partner(request: FastifyRequest) {
      const session = gate.sessionOf(bearerOf(request))
      if (!session || !(await gate.isLive(session)))
        throw new Refusal('unauthorized')
      request.partnerId = session.partnerId
      await limitPartner(request)
    },

    async operations(request: FastifyRequest) {
      if (!sameSecret(bearerOf(request), settings.OPS_KEY))
        throw new Refusal('unauthorized', {
          message: 'the operations key is missing or wrong',
        })
      await limitOperations(request)
    },
  }
}

export type Guards = Awaited<ReturnType<typeof createGuards>>
