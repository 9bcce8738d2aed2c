import { phone } from '../fakes/phone'
import { setImmediate as nextTurn } from 'node:timers/promises'
import axios from 'axios'
import { serverNow, sleep, startClocks } from './clocks'
import { server } from './stand-in-server'

process.env.EXPO_PUBLIC_API_URL = 'https://api.test'
axios.defaults.adapter = server.adapter
globalThis.WebSocket = server.Socket

// These hold none of the app's state, and loading them at every launch is slow.
for (const name of [
  'axios',
  'zod',
  '@delivery-partner/rules',
  '@tanstack/react-query',
]) {
  const library = jest.requireActual(name)
  jest.doMock(name, () => library)
}

/** Lets everything finish that needs no timer. */
export const settle = () => nextTurn()

/** The real runtime with no React mounted. Timers are frozen unless a test moves them. */
export const app = {
  get session() {
    return app.account.state.getState().session
  },
  status: () => app.session.status.getState(),
  held: (name) => app.session.cache.getQueryData(['held', name]),
  destination: () =>
    require('@/stores/destination.store').useDestination.getState().next,

  async launch(appState = 'active') {
    phone.killApp()
    // A new clock, without the last process's timers.
    jest.useFakeTimers({ now: Date.now() })
    phone.system.appState = appState
    const toasts = (app.toasts = [])
    require('@/stores/toast.store').useToast.subscribe(({ message }) =>
      toasts.push(message),
    )
    require('@/runtime/start')
    app.account = require('@/runtime/this-phone').account
    await settle()
  },

  async signIn(name = 'ravi') {
    await app.account.signIn(name, '123456')
    await settle()
  },

  async moveTo(appState) {
    phone.system.moveTo(appState)
    await settle()
  },

  /** Time passes and no timer fires. Then the location task runs. */
  async wakeAfter(ms) {
    sleep(ms)
    await phone.location.deliver()
  },

  async openStream() {
    server.sockets.at(-1).onopen()
    await app.hear('ready')
  },

  async hear(type, data = null, socket = server.sockets.at(-1)) {
    socket.onmessage({
      data: JSON.stringify({ type, data, serverTime: serverNow() }),
    })
    await settle()
  },
}

export const raisedIds = () => phone.notifications.raised.map(({ id }) => id)

beforeEach(async () => {
  startClocks()
  server.reset()
  await app.launch()
})
