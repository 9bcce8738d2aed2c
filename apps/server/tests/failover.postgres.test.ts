import { randomUUID } from 'node:crypto'
import { setTimeout as sleep } from 'node:timers/promises'
import { MINUTE } from '@delivery-partner/rules'
import { afterAll, expect, test, vi } from 'vitest'
import { callerAt, openStream } from '../testing/callers'
import { everyItem } from '../testing/every-item'
import { moneyTraffic } from '../testing/money-traffic'
import { startCluster } from '../testing/postgres-cluster'
import { sampleOrder, shop } from '../testing/samples'
import { startSmsGateway } from '../testing/sms-gateway'
import { spawnServer } from '../testing/spawn-server'

const cluster = await startCluster()
afterAll(cluster.remove)
const gateway = await startSmsGateway()
afterAll(gateway.stop)
const variables = { DATABASE_URL: cluster.url, OFFER_SECONDS: '600' }
const servers = await Promise.all(
  [1, 2].map(() => spawnServer(variables, gateway)),
)
const [doomed, survivor] = servers
const { ops } = survivor
let isOver = false
afterAll(() => {
  isOver = true
  return Promise.all(servers.map((server) => server.stop('SIGKILL')))
})

let turn = 0
/** As through a load balancer: tries the servers in turn until one answers. */
async function send(
  token,
  line,
  body,
  headers = { 'idempotency-key': randomUUID() },
) {
  while (!isOver) {
    const reply = await callerAt(servers[turn++ % 2], token)
      .send(line, body, headers)
      .catch(() => null)
    if (reply?.status < 500) return reply
    await sleep(20)
  }
}

/** Knows only what its stream says, and what it refetches at each `ready`. */
function phoneOf({ token }, index) {
  const phone = { balance: { at: '' }, offered: new Set() }
  async function onFrame({ type, data }) {
    if (type === 'offer') phone.offered.add(data.orderId)
    if (type === 'balance' && data?.at > phone.balance.at) phone.balance = data
    if (type === 'ready')
      await onFrame({
        type: 'balance',
        data: (await send(token, 'GET /balance'))?.body,
      })
  }
  async function stayConnected() {
    for (let attempt = index; !isOver; attempt++) {
      const stream = await openStream(servers[attempt % 2], token).catch(
        () => null,
      )
      stream?.frames.forEach(onFrame)
      stream?.socket.on('message', (text) => onFrame(JSON.parse(text)))
      await (stream?.closed ?? sleep(100))
    }
  }
  stayConnected()
  return phone
}

const winners = new Map()

/** Two partners accept one order at once, and the winner is paid for it. */
async function contest(rivals) {
  for (const { token } of rivals)
    await send(token, 'POST /locations', { pings: [] })
  const partnerIds = rivals.map(({ id }) => id)
  const { body: order } = await send(
    ops.token,
    'POST /ops/orders',
    sampleOrder({ partnerIds }),
  )
  const replies = await Promise.all(
    rivals.map(({ token }) => send(token, `POST /orders/${order.id}/accept`)),
  )
  const [won, lost] = replies.toSorted(
    (one, other) => one.status - other.status,
  )
  expect([won.status, lost.body.code]).toEqual([200, 'order_taken'])
  await send(ops.token, `POST /ops/orders/${order.id}/cancel`, {
    reason: 'Out of stock',
    compensationPaise: 10_00,
  })
  winners.set(order.id, won.body.partnerId)
}

test(
  'offers and money outlive a killed server and a crashed database',
  { timeout: 4 * MINUTE },
  async () => {
    const partners = await Promise.all(
      [0, 1, 0, 1].map((index) => servers[index].onlinePartner(shop)),
    )
    const phones = partners.map(phoneOf)
    const rivals = partners.slice(0, 2)
    const ledgers = partners.slice(2).map((partner, lane) =>
      moneyTraffic({
        partner: { ...partner, ...callerAt(survivor, partner.token) },
        ops,
        send,
        lane,
      }),
    )

    const lanes = [
      () => contest(rivals),
      ...ledgers.map(({ playRound }) => playRound),
    ]
    const rounds = lanes.map(() => 0)
    let isBusy = true
    const traffic = Promise.all(
      lanes.map(async (playRound, lane) => {
        for (; isBusy; rounds[lane]++) await playRound()
      }),
    )
    function moreRounds() {
      const wanted = rounds.map((played) => played + 3)
      const havePlayed = () =>
        rounds.every((played, lane) => played >= wanted[lane])
      return Promise.race([traffic, vi.waitUntil(havePlayed, MINUTE)])
    }

    await moreRounds()
    await doomed.stop('SIGKILL')
    await moreRounds()
    cluster.stop()
    expect((await survivor.anyone.send('GET /health')).status).toBe(503)
    cluster.start()
    await moreRounds()
    isBusy = false
    await traffic

    await survivor.anyone.ok('GET /health')
    expect(await ops.ok('GET /ops/audit')).toEqual({
      partnersChecked: 4,
      differences: [],
    })
    for (const ledger of ledgers) await ledger.checkStatements()
    const paid = await Promise.all(
      rivals.map(({ token }) =>
        everyItem(callerAt(survivor, token), '/transactions'),
      ),
    )
    expect(
      paid
        .flat()
        .map(({ orderId, partnerId }) => [orderId, partnerId])
        .sort(),
    ).toEqual([...winners].sort())

    for (const [index, { token }] of partners.entries()) {
      const { body } = await send(token, 'GET /balance')
      await expect.poll(() => phones[index].balance).toEqual(body)
    }

    // Every phone is on the survivor now, so this offer has to cross.
    await doomed.start()
    await rivals[0].ping()
    const { id } = await doomed.offerTo(rivals[0])
    await expect.poll(() => phones[0].offered.has(id)).toBe(true)
    expect(await Promise.all(servers.map((server) => server.stop()))).toEqual([
      0, 0,
    ])
  },
)
