import { refusals } from '@delivery-partner/rules'
import { instant, serverNow } from './clocks'
import { aBalance, anOrder, aPartner } from './samples'

export const refusal = (code, details) => ({
  httpStatus: refusals[code][0],
  code,
  message: refusals[code][1],
  ...details,
})

export const noAnswer = () => Promise.reject(new Error('Network Error'))

const tokensOf = (id) => ({
  accessToken: `${id} access ${server.tokenRound}`,
  refreshToken: `${id} refresh`,
})

const usualRoutes = {
  'POST /auth/otp/verify': ({ phone }) => ({
    ...tokensOf(phone),
    partnerId: phone,
    isNew: false,
  }),
  'POST /auth/refresh': ({ refreshToken }) =>
    tokensOf(refreshToken.split(' ')[0]),
  'GET /me': () => server.partner,
  'PUT /me/online': (change) => Object.assign(server.partner, change),
  'GET /balance': () => server.balance,
  'GET /offer': () => ({ offer: server.offer }),
  'GET /orders/active': () => ({
    order: server.order?.cancelledAt ? null : server.order,
  }),
  'GET /orders/order-1': () => server.order ?? refusal('not_found'),
  'POST /payouts': () => ({ requestedAt: instant() }),
  'POST /locations'({ announced = [] }) {
    server.notices = server.notices.filter(({ id }) => !announced.includes(id))
    return { offer: server.offer, notifications: server.notices }
  },
  'POST /orders/order-1/accept'() {
    server.offer = null
    return (server.order = anOrder({ status: 'accepted' }))
  },
  'POST /orders/order-1/status': ({ status }) =>
    server.order.cancelledAt
      ? refusal('order_cancelled')
      : Object.assign(server.order, {
          status,
          version: server.order.version + 1,
        }),
}

/** Just enough of a server to stage one moment. The simulation uses the real one. */
export const server = {
  reset: () =>
    Object.assign(server, {
      routes: { ...usualRoutes },
      isReachable: true,
      /** Raising it expires every access token. */
      tokenRound: 0,
      partner: aPartner(),
      balance: aBalance(500_00),
      offer: null,
      order: null,
      notices: [],
      requests: [],
      sockets: [],
    }),

  got: (line) => server.requests.filter((request) => request.line === line),
  keysOf: (line) => server.got(line).map(({ key }) => key),

  /** The route's next reply is made at once, and arrives when this is called back. */
  delayReply(line) {
    const usual = server.routes[line]
    let release
    const released = new Promise((resolve) => (release = resolve))
    server.routes[line] = (body) => {
      server.routes[line] = usual
      const reply = { ...usual(body) }
      return released.then(() => reply)
    }
    return release
  },

  async adapter({ method, url, data, headers }) {
    if (!server.isReachable) return noAnswer()
    const line = `${method.toUpperCase()} ${url}`
    const body = data && JSON.parse(data)
    const { Authorization: token, 'Idempotency-Key': key } = headers
    server.requests.push({ line, body, token, key })
    const { httpStatus = 200, ...reply } =
      token && !token.endsWith(` ${server.tokenRound}`)
        ? refusal('unauthorized')
        : ((await server.routes[line]?.(body)) ?? {})
    return {
      status: httpStatus,
      headers: { 'x-server-time': String(serverNow()) },
      data: JSON.stringify(reply),
    }
  },

  /** Stays connecting until a test opens it. */
  Socket: class {
    sent = []
    isClosed = false
    constructor(url) {
      server.sockets.push(Object.assign(this, { url }))
    }
    send = (text) => this.sent.push(JSON.parse(text))
    close = () => (this.isClosed = true)
  },
}
