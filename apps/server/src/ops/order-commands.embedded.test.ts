import { expect, test } from 'vitest'
import { oneLineFailure, opsAt } from '../../testing/run-command'
import { useServer } from '../../testing/use-server'

const server = await useServer({ OFFER_SECONDS: '600' })
const ops = opsAt(server)

test('an order is created, offered again, packed, corrected and cancelled', async () => {
  const partner = await server.onlinePartner()
  const { id } = await ops.json(
    `orders create docs/example-order.json --to +91-${partner.phone}`,
  )
  await partner.ok(`POST /orders/${id}/reject`, { reason: 'too_far' })
  expect(await ops.text('orders attention')).toMatch(/FM-1042.*waiting/)

  expect(await ops.text('orders offer', ' #fm 1042')).toBe(
    'Order FM-1042 is offered.\n',
  )
  await partner.ok(`POST /orders/${id}/accept`)
  expect(await ops.run('orders step fm1042 ready_for_pickup')).toEqual(
    oneLineFailure(/does not fit the current status \(accepted\)/),
  )
  await ops.text(`orders step ${id} packing`)
  await ops.text(
    'orders correct FM-1042 --drop-at 12.98,77.63 --cash',
    'Rs. 1,250/-',
  )
  expect(await partner.ok(`GET /orders/${id}`)).toMatchObject({
    status: 'packing',
    codAmountPaise: 1250_00,
    dropLat: 12.98,
    dropLng: 77.63,
  })

  expect(
    await ops.text(
      'orders cancel FM-1042 --reason Breakdown --compensation ₹25 --redispatch',
    ),
  ).toMatch(/cancelled\. The partner gets ₹25\. Its copy, FM-1042-R/)
  expect((await partner.ok('GET /balance')).availablePaise).toBe(25_00)
  expect(await ops.text('orders show FM-1042')).toMatch(
    /cash ₹1,250.*Mutton keema.*rejected: too_far.*Breakdown/s,
  )
})

test('an order is unlocked, and rated once delivered', async () => {
  const partner = await server.onlinePartner({ lat: 28.6, lng: 77.2 })
  const { id, code, deliveryOtp } = await server.orderAt(
    'out_for_delivery',
    partner,
  )
  await partner.refused(`POST /orders/${id}/otp`, {
    code: deliveryOtp === '0000' ? '1111' : '0000',
  })

  expect(await ops.json(`orders unlock ${code}`)).toMatchObject({
    otpAttempts: 0,
  })
  await partner.ok(`POST /orders/${id}/otp`, { code: deliveryOtp })
  await ops.text(`orders rate ${code} 4`)
  expect((await partner.ok('GET /me')).avgRating).toBe(4)
})

test('a list runs through every page, or as far as its limit', async () => {
  const offline = await server.signIn()
  for (let number = 1; number <= 105; number++)
    await server.offerTo(offline, { code: `PAGED-${number}` })
  const pagedCodes = (output) => output.match(/PAGED-\d+/g)

  const all = pagedCodes(await ops.text('orders list --status waiting'))
  const newest = await ops.json('orders list --limit 102')

  expect(new Set(all).size).toBe(105)
  expect(newest.map(({ code }) => code)).toEqual(all.slice(0, 102))
  expect(await ops.json('orders list --status picked_up')).toEqual([])
})
