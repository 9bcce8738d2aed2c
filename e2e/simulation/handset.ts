import { EventEmitter } from 'node:events'
import { HOUR, MINUTE, SECOND } from '@delivery-partner/rules'
import { createAccount } from '../../apps/mobile/src/sync/account'
import { heldKeys } from '../../apps/mobile/src/sync/cache'
import { streamPushChannel } from '../../apps/mobile/src/sync/push-channel'
import { shop } from '../../apps/server/testing/samples'
import { createLink } from './link'
import { httpOver, socketOver } from './wires'

/** An Android phone with the real sync code on it, signed in and online. */
export async function createHandset(world, weather) {
  const { time, chance, server } = world
  const link = createLink(world, weather)
  const disk = new Map()
  let wrongByMs = chance.between(-HOUR, HOUR)
  let uptime = { ms: 0, at: time.now() }
  let trackingMs = null
  let app = null

  const phoneNow = () => time.now() + wrongByMs
  const isAwake = () => handset.isInFront || app?.tasksRunning > 0

  function readUptime() {
    const ms = uptime.ms + (isAwake() ? time.now() - uptime.at : 0)
    uptime = { ms, at: time.now() }
    return ms
  }

  /** Timers and uptime run only in front, or while the location task does. */
  function changeWakefulness(change) {
    readUptime()
    change()
    if (isAwake()) for (const fire of app?.frozen ?? []) time.after(0, fire)
  }

  function launch() {
    const own = { tasksRunning: 0, frozen: new Set(), onKill: new Set() }
    const isAlive = () => app === own
    const emit = (...event) => isAlive() && handset.emit(...event)
    const whileAlive = (promise) =>
      promise.finally(() => isAlive() || new Promise(() => {}))
    const onDisk = (effect) =>
      whileAlive(time.sleep(chance.between(1, 20))).then(effect)
    const storage = {
      getItem: (key) => onDisk(() => disk.get(key) ?? null),
      setItem: (key, text) => onDisk(() => disk.set(key, text)),
      removeItem: (key) => onDisk(() => disk.delete(key)),
    }
    const wiring = {
      isAlive,
      isBlocked: (road) => handset.isBlocked(road),
      onFrame: (frame) => emit('frame', frame),
      onRequest(line, body) {
        const request = { line, body, sentAt: time.now() }
        return (reply) => emit('reply', request, reply)
      },
    }
    const http = httpOver(world, link, wiring)

    app = own
    own.account = createAccount({
      serverUrl: server.url,
      adapter: (config) => whileAlive(http(config)),
      openSocket: () => socketOver(world, link, wiring),
      pushChannel: (stream) =>
        streamPushChannel(stream, { onTap: () => () => {} }),
      storage,
      vault: {
        read: () => storage.getItem('vault'),
        write: (text) => storage.setItem('vault', text),
        clear: () => storage.removeItem('vault'),
      },
      now: phoneNow,
      uptime: readUptime,
      setTimer(action, ms) {
        const fire = () =>
          isAlive() && isAwake() && own.frozen.delete(fire) && void action()
        const cancel = time.after(ms, () => own.frozen.add(fire) && fire())
        return () => (cancel(), own.frozen.delete(fire))
      },
      random: chance.share,
      randomId: chance.id,
      isInFront: () => handset.isInFront,
      track(everyMs) {
        if (!everyMs || handset.isInFront) trackingMs = everyMs
      },
      tell: (news) => void emit(news.type, news),
    })
    return own
  }

  async function runLocationTask() {
    const own = app ?? launch()
    const fix = { ...shop, accuracyM: 8, time: phoneNow() }
    changeWakefulness(() => own.tasksRunning++)
    await (await own.account.restore()).onFixes([fix])
    changeWakefulness(() => own.tasksRunning--)
  }

  const handset = Object.assign(new EventEmitter(), {
    link,
    partner: await time.meanwhile(() => server.readyPartner()),
    isInFront: true,
    isBlocked: () => false,
    session: () => app?.account.state.getState().session,
    held: (name) => handset.session()?.cache.getQueryData(heldKeys[name]),

    setInFront(isInFront) {
      if (isInFront === handset.isInFront) return
      changeWakefulness(() => (handset.isInFront = isInFront))
      const { account } = app ?? launch()
      void account.restore().then((session) => session.onForegroundChange())
    },

    kill() {
      app?.onKill.forEach((interrupt) => interrupt())
      changeWakefulness(() => {
        app = null
        handset.isInFront = false
      })
      handset.emit('killed')
    },

    jumpClock() {
      const size = chance.between(20 * SECOND, chance.of(0.5) ? MINUTE : HOUR)
      const ms = chance.of(0.5) ? size : -size
      wrongByMs += ms
      handset.emit('jumped', ms)
    },

    /** The partner opens the app and acts. Gives `{ value }`, `{ error }` or, if killed, `{}`. */
    use(action) {
      handset.setInFront(true)
      const { account, onKill } = app
      return new Promise((resolve) => {
        const end = (outcome = {}) => (onKill.delete(end), resolve(outcome))
        onKill.add(end)
        account
          .restore()
          .then(action)
          .then(
            (value) => end({ value }),
            (error) => end({ error }),
          )
      })
    },

    /** Lets go of the link, and pockets, kills and mis-sets the phone at random. */
    misbehave(mishaps) {
      link.force('good', 0)
      const effects = {
        opened: () => handset.setInFront(true),
        pocketed: () => handset.setInFront(false),
        killed: handset.kill,
        jumped: handset.jumpClock,
      }
      time.repeat(() => {
        if (!handset.isSpared) effects[chance.among(mishaps)]()
        return chance.between(SECOND, 90 * SECOND)
      })
    },
  })

  handset.on('session_refused', () => {
    throw new Error('A partner was signed out')
  })
  time.repeat(() => {
    if (trackingMs) void runLocationTask()
    return trackingMs ?? SECOND
  })

  link.force('good', Infinity)
  const { phone } = handset.partner
  await time.meanwhile(() => server.anyone.ok('POST /auth/otp/send', { phone }))
  await launch().account.signIn(phone, server.lastCodeTo(phone))
  await handset.session().setOnline(true)
  return handset
}
