import { expect, test } from 'vitest'
import { shop } from '../testing/samples'
import { useServer } from '../testing/use-server'

const server = await useServer()

test('a partner takes an order, delivers it and is paid out', async () => {
  const partner = await server.onlinePartner(shop)
  const stream = await partner.listen()

  const { id, deliveryOtp } = await server.createOrder()
  expect(await stream.next('offer')).toMatchObject({
    orderId: id,
    itemCount: 3,
    totalWeightGrams: 1450,
  })
  await partner.ok(`POST /orders/${id}/accept`)
  for (const status of ['packing', 'ready_for_pickup'])
    await server.ops.ok(`POST /ops/orders/${id}/status`, { status })
  for (const status of ['picked_up', 'out_for_delivery'])
    await partner.ok(`POST /orders/${id}/status`, { status, ...shop })
  await expect.poll(() => server.lastCodeTo('9845012345')).toBe(deliveryOtp)

  await partner.ok(`POST /orders/${id}/otp`, { code: deliveryOtp })
  expect(await stream.next('balance')).toMatchObject({ availablePaise: 6200 })

  const payout = await server.ops.ok(
    `POST /ops/partners/${partner.id}/closing-payout`,
  )
  for (const status of ['processing', 'completed'])
    await server.ops.ok(`POST /ops/payouts/${payout.id}/status`, { status })
  expect(await partner.ok('GET /balance')).toMatchObject({
    availablePaise: 0,
    paidOutPaise: 6200,
  })
  expect(await server.ops.ok('GET /ops/audit')).toEqual({
    partnersChecked: 1,
    differences: [],
  })
  expect(await partner.ok('DELETE /me')).toMatchObject({ erased: true })
})

test('a restart comes back to the same order at the same step', async () => {
  const partner = await server.onlinePartner()
  await server.orderAt('picked_up', partner)
  const before = await partner.ok('GET /orders/active')

  await server.restart()

  expect(before.order.status).toBe('picked_up')
  expect(await partner.ok('GET /orders/active')).toEqual(before)
})

test('the OpenAPI document describes the routes', async () => {
  const { paths } = await server.anyone.ok('GET /openapi.json')
  const { schema } =
    paths['/ops/orders'].post.requestBody.content['application/json']
  expect(schema.required).toContain('customerPhone')
  expect(paths['/documents/{type}'].post.requestBody.content).toHaveProperty([
    'multipart/form-data',
  ])
})
