import {
  limits,
  type Notification,
  offerEndings,
  type OrderUpdate,
  type Ping,
  type ServerFrame,
} from '@delivery-partner/rules'
import { createActionQueue } from './action-queue'
import { createAnnouncer } from './announcer'
import { createCatchUp } from './catch-up'
import { createHeldOrder } from './held-order'
import { createHeldPartner } from './held-partner'
import { createLiveBalance } from './live-balance'
import { createOfferAnswers } from './offer-answers'
import { createOpenOffer } from './open-offer'
import type { Parts } from './parts'
import { createPingBuffer } from './ping-buffer'
import { createFeed } from './push-channel'
import type { Link } from './status'

/** The phone's copy of the partner's state, and the three roads that feed it. */
export function createMirror(parts: Parts) {
  const { api, cache, status } = parts
  const partner = createHeldPartner(parts)
  const balance = createLiveBalance(parts)
  const offers = createOpenOffer(parts)
  const order = createHeldOrder(parts, offers)
  const answers = createOfferAnswers(parts, offers, order)
  const steps = createActionQueue(parts, order)
  const pings = createPingBuffer(parts, sendPings)
  const announce = createAnnouncer(parts)
  const pushes = createFeed<Notification>()
  let toConfirm: string[] = []
  let lastFrameAt = 0

  // The second road: asking.
  const catchUp = createCatchUp(
    {
      steps: steps.drain,
      offer: () => Promise.all([answers.settleDoubt(), offers.refresh()]),
      order: order.refresh,
      balance: refreshBalance,
      partner: partner.refresh,
      pings: pings.sendLeftovers,
    },
    (name, isDone) => {
      if (name === 'balance' || name === 'partner')
        status.setState({ [`${name}Failed`]: !isDone })
    },
  )

  async function refreshBalance() {
    const isLive = () => status.getState().link === 'live'
    // Only a read made with the stream already open leaves no gap between the two.
    const wasLive = isLive()
    await balance.refresh()
    if (wasLive && isLive()) status.setState({ isBalanceLive: true })
  }

  // The third road: the reply to a ping.
  async function sendPings(sent: Ping[]) {
    const announced = toConfirm.length ? toConfirm : undefined
    const reply = await offers.receiveFrom(() =>
      api.sendPings({ pings: sent, announced }),
    )
    toConfirm = reply.notifications
      .slice(0, limits.pageSize)
      .map(({ id }) => id)
    const wereNew = await Promise.all(reply.notifications.map(announce))
    const contradictsOrder = offers.inDoubt() || (reply.offer && order.active())
    if (wereNew.includes(true))
      await catchUp.on('order', 'steps', 'partner', 'balance')
    else if (contradictsOrder) await catchUp.on('offer', 'order')
    return reply
  }

  // The first road: the stream.
  async function onFrame(frame: ServerFrame) {
    lastFrameAt = frame.serverTime
    switch (frame.type) {
      case 'ready':
        void cache.invalidateQueries({}, { cancelRefetch: false })
        return catchUp.all()
      case 'heartbeat':
        await offers.check()
        return catchUp.retryFailed()
      case 'offer':
        // One that arrives with no time left suggests a clock that has jumped.
        return offers.msLeft(frame.data) > 0
          ? offers.receive(frame.data)
          : catchUp.on('offer')
      case 'balance':
        return balance.receive(frame.data)
      case 'notification':
        return pushes.emit(frame.data)
      case 'order_update':
        return onOrderUpdate(frame.data)
    }
  }

  async function onOrderUpdate(update: OrderUpdate) {
    const { offerId, reason } = update
    const ending = offerEndings.find((name) => name === update.status)
    if (offerId && ending)
      return offers.close(offerId, reason === 'went_offline' ? reason : ending)
    await order.update(update)
    await catchUp.on(
      'order',
      update.status === 'delivered' ? 'partner' : 'steps',
    )
  }

  function onLink(link: Link) {
    const before = status.getState()
    if (link === before.link) return
    if (before.isBalanceLive) void balance.heldUntil(lastFrameAt)
    status.setState({ link, isBalanceLive: false })
  }

  return {
    partner,
    balance,
    offers,
    order,
    answers,
    steps,
    pings,
    pushes,
    announce,
    catchUp,
    onFrame,
    onLink,
  }
}

export type Mirror = ReturnType<typeof createMirror>
