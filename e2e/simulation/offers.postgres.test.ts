import { HOUR, MINUTE, SECOND } from '@delivery-partner/rules'
import { expect, test } from 'vitest'
import { markHeard } from '../../apps/server/src/locations/presence'
import { atOnce } from '../../apps/server/testing/back-office'
import { createHandset } from './handset'
import { witnessOffers } from './offer-witness'
import { createWorld } from './world'

const OFFERS = Number(process.env.SIMULATION_OFFERS ?? 100)
const WEATHER = { good: 9, slow: 4, patchy: 1, deaf: 1, stalled: 1, down: 1 }
const MISHAPS = { opened: 5, pocketed: 4, jumped: 2, killed: 1 }

/** Phones that are all offered each order, with a witness on each. */
async function createFleet(world, size, weather) {
  const handsets = await atOnce(size, () => createHandset(world, weather))
  const witnesses = new Map(
    handsets.map((each) => [each.partner.id, witnessOffers(world, each)]),
  )
  world.onTell = (partnerId, type, data) => {
    if (type === 'offer') witnesses.get(partnerId).expect(data)
    if (type === 'order_update')
      witnesses.get(partnerId).closeOnServer(data.orderId)
  }
  const offers = () => [...witnesses.values()].flatMap(({ all }) => all())
  return { handsets, offers }
}

/** What a partner does about the offer on screen, if there is one. */
async function react({ time, chance }, handset) {
  const answer = chance.among({ ignore: 24, reject: 8, accept: 7, rest: 1 })
  if (answer === 'ignore' || handset.isResting) return
  await time.sleep(
    chance.between(chance.of(0.2) ? 0 : 33 * SECOND, 45 * SECOND),
  )
  if (answer !== 'rest')
    return handset.use((session) => {
      const offer = handset.held('offer')
      return offer && session[answer](offer, { reason: 'too_far' })
    })

  handset.isResting = true
  await handset.use((session) => session.setOnline(false))
  await time.sleep(50 * SECOND)
  while (
    !('value' in (await handset.use((session) => session.setOnline(true))))
  )
    await time.sleep(5 * SECOND)
  handset.isResting = false
}

test(
  `${OFFERS} offers over a bad link: none missed, stale or alerted twice`,
  { timeout: 2 * HOUR },
  async ({ annotate }) => {
    const world = await createWorld('offers')
    const { time, chance, ops } = world

    const offers = await time.play(async () => {
      const { handsets, offers } = await createFleet(world, 4, WEATHER)
      // So that access tokens run out even in a short run.
      time.skip(55 * MINUTE)
      for (const handset of handsets) handset.misbehave(MISHAPS)
      world.restartNowAndThen()
      for (let made = 0; made < OFFERS;) {
        const order = await world.offerTo(handsets)
        made += order.offers.length
        for (const handset of handsets) void react(world, handset)
        await time.sleep(
          chance.between(chance.of(0.15) ? 1 : 35 * SECOND, 55 * SECOND),
        )
        await ops(`POST /ops/orders/${order.id}/cancel`, { reason: 'Sold out' })
        await time.sleep(chance.between(1, 3 * SECOND))
      }
      return offers()
    })

    const count = (field) => offers.filter((offer) => offer[field]).length
    await annotate(
      `${offers.length} offers, ${count('hadLink')} with 30 s of link, ${count('shownAt')} shown, ${world.restarts} restarts`,
    )
    expect(count('hadLink')).toBeGreaterThan(offers.length / 2)
    expect(world.restarts).toBeGreaterThan(0)
    expect(world.server.logLines).toEqual([])
  },
)

test.each([
  { name: 'the stream', road: 'stream', isInFront: true },
  { name: 'the refetch on foreground', road: 'GET /offer', isReopened: true },
  { name: 'the reply to a ping', road: 'POST /locations' },
])(
  '$name alone brings every offer',
  async ({ road, isInFront = false, isReopened }) => {
    const world = await createWorld(road)
    const { time, chance } = world

    const offers = await time.play(async () => {
      const { handsets, offers } = await createFleet(world, 1, { good: 1 })
      const [handset] = handsets
      handset.isBlocked = (other) => other !== road
      handset.kill()
      for (let made = 0; made < 4; made++) {
        handset.setInFront(isInFront)
        await time.sleep(chance.between(SECOND, 15 * SECOND))
        // Stands in for the closed roads in keeping the partner heard from.
        await time.meanwhile(() =>
          markHeard(world.server.platform.context(), [handset.partner.id]),
        )
        await world.offerTo(handsets)
        await time.sleep(10 * SECOND)
        if (isReopened) handset.setInFront(true)
        await time.sleep(40 * SECOND)
      }
      return offers()
    })

    expect(offers).toMatchObject(Array(4).fill({ hadLink: true, alerts: 1 }))
  },
)
