import {
  limits,
  type Notification,
  offerEndings,
  type OrderUpdate,
  type Ping,
  SECOND,
  type ServerFrame,
} from '@delivery-partner/rules'
import { createActionQueue } from './action-queue'
import { createAnnouncer } from './announcer'
import { createCatchUp } from './catch-up'
import { createFeed } from './feed'
import { createHeldOrder } from './held-order'
import { createHeldPartner } from './held-partner'
import { createLiveBalance } from './live-balance'
import { createOfferAnswers } from './offer-answers'
import { createOpenOffer } from './open-offer'
import type { Parts } from './parts'
import { createPingBuffer } from './ping-buffer'
import type { Link } from './status'

// A frame that seems older than this suggests that the phone's clock has jumped on.
const OLDEST_LIKELY_FRAME_MS = 5 * SECOND

/** The phone's copy of the partner's state, and the three roads that feed it. */
export function createMirror(parts: Parts) {
  const { phone, clock, api, cache, status } = parts
  const partner = createHeldPartner(parts)
  const balance = createLiveBalance(parts)
  const offers = createOpenOffer(parts)
  const order = createHeldOrder(parts, offers)
  const answers = createOfferAnswers(parts, offers, order)
  const steps = createActionQueue(parts, order)
  const pings = createPingBuffer(parts, sendPings)
  const announcer = createAnnouncer(parts)
  const pushes = createFeed<Notification>()
  let toConfirm: string[] = []
  let lastFrameAt = 0
  let gaps = 0

  // The second road: asking.
  const catchUp = createCatchUp(
    {
      steps: steps.drain,
      offer: () => Promise.all([answers.settleDoubt(), offers.refresh()]),
      order: order.refresh,
      balance: refreshBalance,
      partner: partner.refresh,
      // In a pocket, only a ping's reply brings the notifications that were missed.
      pings: async () =>
        (pings.isEmpty() && phone.isInFront()) || pings.flush(),
    },
    {
      onProgress: (isCaughtUp) => status.setState({ isCaughtUp }),
      onOutcome(name, isDone) {
        if (name === 'balance' || name === 'partner')
          status.setState({ [`${name}Failed`]: !isDone })
      },
    },
  )

  async function refreshBalance() {
    // Only a read made with the stream already open leaves no gap between the two.
    const gapsBefore = gaps
    await balance.refresh()
    if (gaps === gapsBefore && status.getState().link === 'live')
      status.setState({ isBalanceLive: true })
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
    const wereNew = await Promise.all(
      reply.notifications.map(announcer.announce),
    )
    // Left for after the ping, so that a slow read cannot hold up the next one.
    if (wereNew.includes(true))
      catchUp.owe('order', 'steps', 'partner', 'balance')
    if (reply.offer && order.active()) catchUp.owe('order', 'balance')
    if (offers.inDoubt()) catchUp.owe('offer')
  }

  // The first road: the stream.
  async function onFrame(frame: ServerFrame) {
    if (frame.type === 'ready') noteGap()
    lastFrameAt = frame.serverTime
    if (clock.now() - lastFrameAt > OLDEST_LIKELY_FRAME_MS)
      void catchUp.on('offer')
    switch (frame.type) {
      case 'ready':
        void cache.invalidateQueries({}, { cancelRefetch: false })
        return catchUp.all()
      case 'heartbeat':
        return catchUp.onOwed()
      case 'offer':
        // Offline, it is either from before going offline or ahead of going online.
        return partner.current()?.isOnline === false
          ? catchUp.on('offer', 'partner')
          : offers.receive(frame.data)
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

  /** Frames may have been missed since the last one. */
  function noteGap() {
    gaps++
    if (!status.getState().isBalanceLive) return
    void balance.heldUntil(lastFrameAt)
    status.setState({ isBalanceLive: false })
  }

  function onLink(link: Link) {
    if (link === status.getState().link) return
    status.setState({ link })
    noteGap()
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
    announcer,
    catchUp,
    onFrame,
    onLink,
  }
}

export type Mirror = ReturnType<typeof createMirror>
