import { SECOND } from '@delivery-partner/rules'
import { z } from 'zod'
import { createApi } from '../api'
import type { Authorised } from '../api/authorise'
import { succeeds } from '../utils/promises'
import { createActions } from './actions'
import { createCache } from './cache'
import { createEventStream } from './event-stream'
import { createMirror } from './mirror'
import type { Parts } from './parts'
import type { Fix, Phone } from './phone'
import { createShelf } from './saved'
import { CLOCK_JUMP_MS, type ServerClock } from './server-clock'
import { createStatus } from './status'

const PING_EVERY_MS = { online: 15 * SECOND, delivering: 5 * SECOND }

/** Everything that runs for one signed-in partner, with or without a screen. */
export async function openSession(
  phone: Phone,
  clock: ServerClock,
  auth: Authorised,
  { partnerId, signedInAt }: { partnerId: string; signedInAt: number },
) {
  const shelf = createShelf(phone, partnerId)
  const [api, cache, status] = [
    createApi(auth.call),
    createCache(),
    createStatus(),
  ]
  const parts: Parts = {
    phone,
    clock,
    api,
    cache,
    status,
    saved: shelf.saved,
    signedInAt,
  }
  const mirror = createMirror(parts)
  const { partner, order, offers, pings, announcer, catchUp } = mirror
  const actions = createActions(parts, mirror)
  const stream = createEventStream(parts, auth, mirror)
  const push = phone.pushChannel(mirror.pushes.listen)
  const clockOffset = shelf.saved('clock', {
    shape: z.number(),
    empty: 0,
    onChange: clock.assume,
  })
  let trackedEveryMs: number | null | undefined
  // The last launch may have been killed just as duty ended.
  let wasOnDuty = true
  let isClosed = false

  function pingEveryMs() {
    // From the tap on, as Android changes the rate only while the app is in front.
    if (order.active() || offers.inDoubt()) return PING_EVERY_MS.delivering
    return partner.current()?.isOnline ? PING_EVERY_MS.online : null
  }

  /** Brings tracking, the stream and the stored clock in line with the state. */
  function reconcile() {
    if (isClosed) return
    const everyMs = pingEveryMs()
    const isOnDuty = everyMs !== null
    const hasDutyEnded = wasOnDuty && !isOnDuty
    wasOnDuty = isOnDuty
    // The notification that says why it ended may be yet to come.
    if (hasDutyEnded) void catchUp.on('pings')
    // In a pocket only tracking wakes the app, so it stays while anything is owed.
    const mayChange =
      isOnDuty || phone.isInFront() || status.getState().isCaughtUp
    if (mayChange && everyMs !== trackedEveryMs)
      phone.track((trackedEveryMs = everyMs))
    stream.setWanted(phone.isInFront() || isOnDuty)
    // A stored offset that is even a little low would show an offer late after a kill.
    const gainMs = clock.offsetMs() - clockOffset.get()
    if (gainMs > 0 || gainMs < -CLOCK_JUMP_MS)
      void clockOffset.set(clock.offsetMs())
  }

  /** Call whenever the app comes to the front or leaves it. */
  async function onForegroundChange() {
    trackedEveryMs = undefined
    reconcile()
    await offers.check()
    if (!phone.isInFront()) return
    stream.check()
    stream.retryNow()
    await catchUp.all()
  }

  /** A run of the location task, which in a pocket is the only time that we have. */
  async function onFixes(fixes: Fix[]) {
    const lastFix = fixes.at(-1)
    if (lastFix) status.setState({ lastFix })
    const everyMs = pingEveryMs()
    stream.check()
    const [isReachable] = await Promise.all([
      succeeds(() => everyMs && pings.record(fixes, everyMs)),
      offers.check(),
      catchUp.on('steps'),
    ])
    if (isReachable) await catchUp.onOwed()
  }

  await shelf.load()
  await offers.check()
  // What is stored may be from just before the app was killed.
  catchUp.owe('order', 'partner', 'balance')
  const subscriptions = [
    cache
      .getQueryCache()
      .subscribe(({ type }) => type === 'updated' && reconcile()),
    status.subscribe(reconcile),
    clock.onHeard(offers.check),
    push.onMessage(async (notification) => {
      const isNew = await announcer.announce(notification)
      if (isNew && notification.kind !== 'order_update')
        await catchUp.on('partner')
    }),
    push.onOpen(actions.openNotification),
  ]
  void onForegroundChange()

  return {
    ...actions,
    partnerId,
    api,
    cache,
    status,
    now: clock.now,
    registerForPushes: push.register,
    onForegroundChange,
    onFixes,

    async refresh() {
      stream.retryNow()
      await Promise.all([catchUp.all(), cache.invalidateQueries()])
    },

    async close(options: { forgetAll: boolean }) {
      isClosed = true
      auth.revoke()
      for (const unsubscribe of subscriptions) unsubscribe()
      stream.setWanted(false)
      phone.track(null)
      await offers.withdraw()
      await shelf.close(options)
      cache.clear()
      await phone.tell({ type: 'signed_out', notificationIds: announcer.ids() })
    },
  }
}

export type Session = Awaited<ReturnType<typeof openSession>>
