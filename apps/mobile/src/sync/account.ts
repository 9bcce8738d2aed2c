import { tokensSchema } from '@delivery-partner/rules'
import { z } from 'zod'
import { createStore } from 'zustand/vanilla'
import { authorise } from '../api/authorise'
import { createClient } from '../api/client'
import { signInApi } from '../api/sign-in'
import { oneAtATime, succeeds } from '../utils/promises'
import type { Phone } from './phone'
import { pack, unpack } from './saved'
import { createServerClock } from './server-clock'
import { openSession, type Session } from './session'

const credentialsShape = tokensSchema.extend({
  partnerId: z.string(),
  signedInAt: z.number().default(0),
})
type Credentials = z.infer<typeof credentialsShape>

interface AccountState {
  /** `locked` is a secure store that cannot be read now, which is not signed out. */
  stage: 'starting' | 'locked' | 'ready'
  session: Session | null
  /** The session began with this partner's first sign-in. */
  isNew: boolean
}

/** Who is signed in on this phone, and their session. */
export function createAccount(phone: Phone) {
  const clock = createServerClock(phone)
  const call = createClient({ ...phone, startRoundTrip: clock.startRoundTrip })
  const openApi = signInApi(call)
  const state = createStore<AccountState>(() => ({
    stage: 'starting',
    session: null,
    isNew: false,
  }))
  const inTurn = oneAtATime()

  async function keep(credentials: Credentials) {
    const isKept = await succeeds(() => phone.vault.write(pack(credentials)))
    if (!isKept) await phone.tell({ type: 'storage_failed' })
  }

  function open({ partnerId, signedInAt, ...tokens }: Credentials) {
    const auth = authorise(call, {
      tokens,
      onRenewed: (renewed) => keep({ partnerId, signedInAt, ...renewed }),
      async onRefused() {
        if (isLeaving) return
        await end({ forgetAll: false })
        await phone.tell({ type: 'session_refused' })
      },
    })
    return openSession(phone, clock, auth, { partnerId, signedInAt })
  }

  const end = (options: { forgetAll: boolean }) =>
    inTurn(async () => {
      const { session } = state.getState()
      await succeeds(phone.vault.clear)
      state.setState({ session: null })
      await session?.close(options)
    })

  // The server closes the stream before it answers, which must not look like a refusal.
  let isLeaving = false
  async function leave<Result>(request: () => Promise<Result>) {
    isLeaving = true
    return request().finally(() => (isLeaving = false))
  }

  return {
    state,
    sendCode: openApi.sendCode,
    demo: openApi.demo,

    /** Safe to call again; gives the session, if somebody is signed in. */
    restore: () =>
      inTurn(async () => {
        if (state.getState().stage !== 'ready') {
          const text = await phone.vault.read().catch(() => undefined)
          const credentials = text && unpack(text, credentialsShape)
          const session = credentials ? await open(credentials) : null
          state.setState({
            stage: text === undefined ? 'locked' : 'ready',
            session,
          })
          if (text !== undefined && !session) phone.track(null)
        }
        return state.getState().session
      }),

    async signIn(phoneNumber: string, code: string) {
      const { isNew, ...given } = await openApi.verifyCode(phoneNumber, code)
      const credentials = { ...given, signedInAt: clock.lastHeard() }
      await inTurn(async () => {
        await keep(credentials)
        state.setState({
          stage: 'ready',
          session: await open(credentials),
          isNew,
        })
      })
    },

    /** Works with no connection too: the server stops offering to a silent phone. */
    signOut: ({ api }: Session) =>
      leave(async () => {
        await succeeds(api.signOut)
        await end({ forgetAll: false })
      }),

    requestDeletion: (session: Session) =>
      leave(async () => {
        const deletion = await session.api.requestDeletion()
        await (deletion.erased ? end({ forgetAll: true }) : session.refresh())
        return deletion
      }),
  }
}
