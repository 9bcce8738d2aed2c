import type { FastifyInstance } from 'fastify'
import { validatorCompiler } from 'fastify-type-provider-zod'
import { z } from 'zod'

/** Checks requests, and trims replies to their fields, with compiled zod schemas. */
export function applySchemas(app: FastifyInstance) {
  app.setValidatorCompiler<z.ZodType>((route) =>
    validatorCompiler({ ...route, schema: z.compile(route.schema) }),
  )
  app.setSerializerCompiler<z.ZodType>(({ schema }) => {
    const compiled = z.compile(schema)
    return (reply) => JSON.stringify(compiled.parse(reply))
  })
}
