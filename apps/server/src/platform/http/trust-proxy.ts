import { z } from 'zod'

const address = z.union([
  z.enum(['loopback', 'linklocal', 'uniquelocal']),
  z.ipv4(),
  z.ipv6(),
  // A range of every address would believe whatever a caller claims.
  z.union([z.cidrv4(), z.cidrv6()]).refine((range) => !range.endsWith('/0')),
])

/** How many proxies stand in front of the server, or their addresses. */
export const trustedProxies = z.string().transform((typed, context) => {
  if (/^\d{1,2}$/.test(typed)) return Number(typed)
  // One proxy. Fastify's own `true` would trust the caller's header as well.
  const yesOrNo = z.stringbool().safeParse(typed)
  if (yesOrNo.success) return Number(yesOrNo.data)

  const listed = typed.toLowerCase().replaceAll('localhost', 'loopback')
  const { data } = z.array(address).safeParse(listed.match(/[^\s,]+/g))
  if (data) return data
  context.addIssue(
    'must be true, the number of proxies, or their IP addresses or ranges',
  )
  return z.NEVER
})

/** Fastify takes a count of proxies only as a function. */
export const trustProxyOption = (trusted: number | string[]) =>
  Array.isArray(trusted)
    ? trusted
    : trusted > 0 && ((_: string, hop: number) => hop < trusted)
