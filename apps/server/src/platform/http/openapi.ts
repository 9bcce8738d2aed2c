import { refusals } from '@delivery-partner/rules'
import swagger from '@fastify/swagger'
import type { FastifyInstance } from 'fastify'
import { jsonSchemaTransform } from 'fastify-type-provider-zod'
import { z } from 'zod'
import { LONGEST_IDEMPOTENCY_KEY } from './router'

const refusal = z
  .looseObject({ code: z.enum(Object.keys(refusals)), message: z.string() })
  .describe('A refusal. Some codes add details, such as `fields`.')

const idempotencyHeader = z.object({
  'Idempotency-Key': z.string().max(LONGEST_IDEMPOTENCY_KEY).optional(),
})

/** Serves a description of every route that is declared after this call. */
export async function serveOpenApi(app: FastifyInstance) {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Delivery Partner', version: '1' },
      components: {
        securitySchemes: {
          partner: {
            type: 'http',
            scheme: 'bearer',
            description: 'An access token',
          },
          operations: {
            type: 'http',
            scheme: 'bearer',
            description: 'OPS_KEY',
          },
        },
      },
    },
    transform({ schema, ...rest }) {
      const takesKey = rest.route.method !== 'GET' && schema?.security?.length
      return jsonSchemaTransform({
        ...rest,
        schema: {
          ...schema,
          hide: !schema?.summary,
          response: { ...(schema?.response as object), '4XX': refusal },
          ...(takesKey && { headers: idempotencyHeader }),
        },
      })
    },
  })
  app.get('/openapi.json', async () => app.swagger())
}
