import { idParams } from '@delivery-partner/rules'
import type {
  FastifyInstance,
  FastifyReply,
  FastifyRequest,
  RouteShorthandOptions,
} from 'fastify'
import { z } from 'zod'
import type { Context, Platform, Work } from '../context'
import { writeOnce } from '../idempotency'
import { invalidInput, Refusal } from '../refusal'
import { refuseForms } from './bodies'
import type { Guards } from './guards'

export const LONGEST_IDEMPOTENCY_KEY = 255

type ReadLine = `GET /${string}`
export type WriteLine = `${'POST' | 'PUT' | 'PATCH' | 'DELETE'} /${string}`

type IdParams = z.infer<typeof idParams>

interface Spec<Reply extends z.ZodType, Params, Query, Body> {
  summary: string
  /** Needed only for a path with something other than `:id` in it. */
  params?: z.ZodType<Params>
  query?: z.ZodType<Query>
  body?: z.ZodType<Body>
  /** Fields that it does not name never leave the server. */
  reply?: Reply
  /** For the rare route that needs more of Fastify. */
  options?: RouteShorthandOptions
}

/** `partnerId` is the caller, on a partner route. */
type Input<Params, Query, Body> = Params & {
  partnerId: string
  query: Query
  body: Body
}

/** Declares the routes of one kind of caller: parse, authorise, call. */
function routesFor(
  caller: keyof Guards,
  app: FastifyInstance,
  platform: Platform,
  guards: Guards,
) {
  function handle<Reply extends z.ZodType, Query, Body, Params = IdParams>(
    line: ReadLine | WriteLine,
    {
      summary,
      params,
      query,
      body,
      reply,
      options,
    }: Spec<Reply, Params, Query, Body>,
    respond: (
      input: Input<Params, Query, Body>,
      request: FastifyRequest,
      reply: FastifyReply,
    ) => Promise<z.output<Reply> | Refusal>,
  ) {
    const [method = '', url = ''] = line.split(' ')
    app.route({
      ...(body && { preValidation: refuseForms }),
      ...options,
      method,
      url,
      onRequest: guards[caller],
      schema: {
        summary,
        tags: [caller],
        security: caller === 'anyone' ? [] : [{ [caller]: [] }],
        ...(url.includes(':') && { params: params ?? idParams }),
        ...(query && { querystring: query }),
        ...(body && { body }),
        ...(reply && { response: { 200: reply } }),
        ...options?.schema,
      },
      async handler(request, response) {
        const { partnerId, params, query, body } = request
        const input = {
          ...(params as Params),
          partnerId,
          query: query as Query,
          body: body as Body,
        }
        const result = await respond(input, request, response)
        if (result instanceof Refusal) throw result
        return result
      },
    })
  }

  return {
    handle,

    read<Reply extends z.ZodObject, Query>(
      line: ReadLine,
      spec: Spec<Reply, IdParams, Query, never> & { reply: Reply },
      read: (
        context: Context,
        input: Input<IdParams, Query, never>,
      ) => Promise<z.output<Reply>>,
    ) {
      handle(line, spec, (input) => read(platform.context(), input))
    },

    /** Runs in one transaction, and honours `Idempotency-Key`. */
    write<
      Body,
      Reply extends z.ZodType<object | void> = z.ZodVoid,
      Params = IdParams,
    >(
      line: WriteLine,
      spec: Spec<Reply, Params, never, Body> & {
        /** A faster way to the same result, when there is no key to record. */
        withoutKey?(
          input: NoInfer<Input<Params, never, Body>>,
        ): Promise<z.output<Reply>>
      },
      write: (
        work: Work,
        input: NoInfer<Input<Params, never, Body>>,
      ) => Promise<z.output<Reply> | Refusal>,
    ) {
      const reply = (spec.reply ?? z.object({})) as z.ZodType<object>
      handle<z.ZodType, never, Body, Params>(
        line,
        { ...spec, reply },
        (input, request) => {
          const run = async (work: Work) => (await write(work, input)) ?? {}
          const key = request.headers['idempotency-key']?.toString()
          if (!key) return spec.withoutKey?.(input) ?? platform.transact(run)
          if (key.length > LONGEST_IDEMPOTENCY_KEY)
            throw invalidInput({ 'Idempotency-Key': 'too_long' })

          const content = [line, request.params, spec.body && input.body]
          const keyed = { key, partnerId: input.partnerId || null, content }
          return platform.transact((work) =>
            writeOnce(work, keyed, async () => {
              const result = await run(work)
              return result instanceof Refusal ? result : reply.parse(result)
            }),
          )
        },
      )
    },
  }
}

export const createRouter = (
  app: FastifyInstance,
  platform: Platform,
  guards: Guards,
) => ({
  platform,
  anyone: routesFor('anyone', app, platform, guards),
  partner: routesFor('partner', app, platform, guards),
  operations: routesFor('operations', app, platform, guards),
})

export type Router = ReturnType<typeof createRouter>
