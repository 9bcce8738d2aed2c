import { DAY } from '@delivery-partner/rules'
import { expect, test } from 'vitest'
import { atOnce, moneyAt, newKey } from '../../testing/back-office'
import { searchDatabase } from '../../testing/database-search'
import { documentForm, sampleJpeg } from '../../testing/samples'
import { useServer } from '../../testing/use-server'

const server = await useServer()
const { adjust, partnerWith, settle, withdraw } = moneyAt(server)

const availableTo = async ({ id }) =>
  (await server.ops.ok(`GET /ops/partners/${id}`)).availableBalancePaise

test('one key sent many times at once writes once, and all get that result', async () => {
  const [partner, key] = [await server.signIn(), newKey()]
  const replies = await atOnce(25, () => adjust(partner, 10_00, key))
  expect(replies).toEqual(Array(25).fill(replies[0]))
  expect(await availableTo(partner)).toBe(10_00)
})

test('a payout retried after it was paid, and after a restart, is not made again', async () => {
  const [partner, key] = [await partnerWith(500_00), newKey()]
  const first = await withdraw(partner, 100_00, key)
  await settle(first, 'processing', 'completed')
  await server.restart()

  expect(await withdraw(partner, 100_00, key)).toEqual(first)
  expect(await availableTo(partner)).toBe(400_00)
})

test('a key belongs to one request: its route, its subject and its body', async () => {
  const [partner, other, key] = [
    await server.signIn(),
    await server.signIn(),
    newKey(),
  ]
  const post = async ({ id }, route, body) =>
    (await server.ops.send(`POST /ops/partners/${id}/${route}`, body, key)).body
  const body = { totalPaise: 5_00, reason: 'Toll' }
  const first = await post(partner, 'adjustments', body)

  for (const request of [
    [partner, 'adjustments', { ...body, totalPaise: 6_00 }],
    [other, 'adjustments', body],
    [partner, 'closing-payout'],
  ])
    expect((await post(...request)).code).toBe('idempotency_conflict')
  expect(
    await post(partner, 'adjustments', { reason: 'Toll', totalPaise: 5_00 }),
  ).toEqual(first)
  expect([await availableTo(partner), await availableTo(other)]).toEqual([
    5_00, 0,
  ])
})

test('a key belongs to one caller, and what it stores is encrypted', async () => {
  const key = newKey()
  for (const partner of [await server.signIn(), await server.signIn()]) {
    expect((await partner.ok('PATCH /me', { name: 'Old Name' }, key)).id).toBe(
      partner.id,
    )
    await partner.ok('PATCH /me', { name: 'New Name' })
  }
  expect(await searchDatabase(server, ['Old Name'])).toEqual({
    'Old Name': ['idempotency_records'],
  })
  expect(
    await searchDatabase(server, ['Old Name'], { decrypt: false }),
  ).toEqual({})
})

test('an upload is the same request only with the same bytes', async () => {
  const [partner, key] = [await server.signIn(), newKey()]
  const upload = async (front) =>
    (
      await partner.send(
        'POST /documents/pan',
        documentForm('pan', { front }),
        key,
      )
    ).body
  const { frontFileId } = await upload(sampleJpeg)

  expect(await upload(sampleJpeg)).toMatchObject({
    status: 'pending',
    frontFileId,
  })
  expect((await upload(sampleJpeg.subarray(0, -1))).code).toBe(
    'idempotency_conflict',
  )
})

test('a refusal that changed nothing is forgotten', async () => {
  const [partner, key] = [await partnerWith(80_00), newKey()]
  await expect(withdraw(partner, 100_00, key)).rejects.toThrow('minimum_payout')
  await adjust(partner, 20_00)
  expect((await withdraw(partner, 100_00, key)).status).toBe('requested')
})

test('a wrong handover code is remembered, and costs one attempt however often it is retried', async () => {
  const [partner, key] = [await server.onlinePartner(), newKey()]
  const { id, deliveryOtp } = await server.orderAt('out_for_delivery', partner)
  const code = deliveryOtp === '0000' ? '0001' : '0000'
  const enter = (headers) =>
    partner.refused(`POST /orders/${id}/otp`, { code }, headers)

  const first = { code: 'wrong_otp', message: 'wrong code', attemptsLeft: 4 }
  expect(await atOnce(6, () => enter(key))).toEqual(Array(6).fill(first))
  expect((await enter(newKey())).attemptsLeft).toBe(3)
  expect(await enter(key)).toEqual(first)
})

test('a key over 255 characters is refused', async () => {
  const key = { 'idempotency-key': 'k'.repeat(256) }
  await expect(adjust(await server.signIn(), 1, key)).rejects.toThrow(
    'Idempotency-Key: this is too long',
  )
})

test('a key lasts 30 days, and for good if it moved money', async () => {
  const [partner, key] = [await server.signIn(), newKey()]
  const rename = async (name) =>
    (
      await (
        await server.signIn(partner.phone)
      ).send('PATCH /me', { name }, key)
    ).body
  await rename('Asha')
  const credit = await adjust(partner, 7_00, key)

  await server.pass(29.9 * DAY)
  expect((await rename('Usha')).code).toBe('idempotency_conflict')
  await server.pass(0.2 * DAY)
  expect((await rename('Usha')).name).toBe('Usha')

  await server.pass(3650 * DAY)
  expect(await adjust(partner, 7_00, key)).toEqual(credit)
  expect(await availableTo(partner)).toBe(7_00)
})
