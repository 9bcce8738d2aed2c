import { SECOND } from '@delivery-partner/rules'

const ENOUGH_LINK_MS = 30 * SECOND
// What arrived this shortly before a kill may not have reached storage.
const UNSTORED_FOR_MS = SECOND / 4

/**
 * Judges one phone by what crossed its link and what it showed, with no help
 * from the app's own bookkeeping.
 */
export function witnessOffers({ time }, handset) {
  const offers = new Map()
  const tray = new Set()
  const faults = []
  let recent = []
  let linkSince = time.now()
  let setBack = null

  const fault = (offer, what) =>
    faults.push(
      `${what} at ${new Date(time.now()).toJSON()}: ${JSON.stringify(offer)}`,
    )

  function learnClosed(which) {
    for (const offer of recent.filter(which)) offer.learnedAt ??= time.now()
  }

  function hearOf(offer) {
    if (offer) learnClosed(({ offeredAt }) => offeredAt < offer.offeredAt)
  }

  function show(offer) {
    offer.shownAt ??= time.now()
    if (offer.learnedAt)
      fault(offer, 'Shown after the phone learned that it closed')
    // A clock set back under a sleeping or dead app is unknowable until the server answers.
    const isBlind = setBack?.wasUnwatched && !setBack.answeredAt
    if (time.now() > offer.deadline && !isBlind)
      fault(offer, 'Shown past its deadline')
  }

  handset.on('frame', ({ type, data }) => {
    if (type === 'offer') hearOf(data)
    if (type === 'order_update') learnClosed(({ id }) => id === data.offerId)
  })

  handset.on('reply', ({ line, body: sent, sentAt }, { status, body }) => {
    if (sentAt > setBack?.at) setBack.answeredAt ??= time.now()
    if (status === 401) return
    hearOf(body.offer)
    if (body.offer === null) learnClosed(({ shownAt }) => shownAt < sentAt)
    if (sent?.isOnline === false) learnClosed(() => true)
    if (line.includes('/orders/') && body.status !== 'offered')
      learnClosed(({ orderId }) => line.includes(orderId))
  })

  handset.on('offer_opened', ({ offer: { id } }) => {
    const offer = offers.get(id)
    if (offer.alerts++) fault(offer, 'Alerted twice')
    show(offer)
    tray.add(offer)
  })
  handset.on('offer_closed', ({ offer }) => tray.delete(offers.get(offer.id)))

  handset.on('jumped', (ms) => {
    const wasUnwatched = setBack?.wasUnwatched && !setBack.answeredAt
    if (ms < 0) setBack = { at: time.now(), wasUnwatched }
  })

  handset.on('killed', () => {
    const isUnstored = (at) => time.now() - at < UNSTORED_FOR_MS
    linkSince = time.now()
    if (isUnstored(setBack?.answeredAt)) setBack.answeredAt = undefined
    for (const offer of recent)
      if (isUnstored(offer.learnedAt)) offer.learnedAt = undefined
  })

  time.afterEachEvent(() => {
    if (setBack && !handset.isInFront) setBack.wasUnwatched = true
    const onScreen = handset.isInFront && handset.held('offer')
    if (onScreen) show(offers.get(onScreen.id))
    for (const offer of tray)
      if (offer.learnedAt) fault(offer, 'Left in the tray after it closed')

    if (!handset.link.isUnbroken()) linkSince = time.now()
    const last = recent.at(-1)
    if (last && time.now() < last.closesAt) {
      const since = Math.max(linkSince, Date.parse(last.offeredAt))
      last.hadLink ||= time.now() - since >= ENOUGH_LINK_MS
      if (last.hadLink && !last.shownAt) fault(last, 'Missed')
    }
    if (faults.length) throw new Error(faults.join('\n'))
  })

  return {
    all: () => [...offers.values()],

    expect({ id, orderId, offeredAt, offerExpiresAt }) {
      const deadline = Date.parse(offerExpiresAt)
      const offer = {
        id,
        orderId,
        offeredAt,
        deadline,
        closesAt: deadline,
        alerts: 0,
      }
      offers.set(offer.id, offer)
      recent = [...recent.slice(-9), offer]
    },

    closeOnServer(orderId) {
      const offer = recent.find((each) => each.orderId === orderId)
      if (offer) offer.closesAt = Math.min(offer.closesAt, time.now())
    },
  }
}
