import { MINUTE, type RefusalBody, SECOND } from '@delivery-partner/rules'
import { useEffect, useState } from 'react'
import { failureText, i18n } from '@/i18n'
import { account } from '@/runtime/this-phone'
import { Refused } from '@/utils/failure'

const RESEND_AFTER_SECONDS = 30

function useResendWait() {
  const [secondsLeft, setSecondsLeft] = useState(0)
  const [readyAt, setReadyAt] = useState(0)

  useEffect(() => {
    if (!secondsLeft) return
    // From the deadline, since timers stop while the partner reads the SMS.
    const tick = () =>
      setSecondsLeft(Math.max(0, Math.ceil((readyAt - Date.now()) / SECOND)))
    const timer = setInterval(tick, SECOND / 4)
    return () => clearInterval(timer)
  }, [readyAt, secondsLeft])

  function start() {
    setReadyAt(Date.now() + RESEND_AFTER_SECONDS * SECOND)
    setSecondsLeft(RESEND_AFTER_SECONDS)
  }
  return { secondsLeft, start, end: () => setSecondsLeft(0) }
}

const refusalIn = (failure: unknown): Partial<RefusalBody> =>
  failure instanceof Refused ? failure.body : {}

function explain(failure: unknown) {
  const { retryAfterSeconds, attemptsLeft } = refusalIn(failure)
  if (retryAfterSeconds)
    return i18n.t('signIn.waitMinutes', {
      count: Math.ceil((retryAfterSeconds * SECOND) / MINUTE),
    })
  if (attemptsLeft === undefined) return failureText(failure)
  return attemptsLeft
    ? i18n.t('signIn.wrongCode', { count: attemptsLeft })
    : i18n.t('refusals.code_expired')
}

export function useSignIn() {
  const resendWait = useResendWait()
  const [sentTo, setSentTo] = useState<string | null>(null)
  const [code, setCode] = useState('')
  const [busyWith, setBusyWith] = useState<'sending' | 'verifying' | null>(null)
  const [failure, setFailure] = useState<unknown>(null)

  async function attempt(job: typeof busyWith, request: () => Promise<void>) {
    if (busyWith) return
    setBusyWith(job)
    setFailure(null)
    await request().catch((error: unknown) => {
      setFailure(error)
      const { attemptsLeft, code: refusal } = refusalIn(error)
      const isSpent = attemptsLeft === 0 || refusal === 'code_expired'
      // Only digits known to be wrong are cleared; after no answer they are the retry.
      if (attemptsLeft || isSpent) setCode('')
      if (isSpent) resendWait.end()
    })
    setBusyWith(null)
  }

  return {
    sentTo,
    code,
    busyWith,
    error: failure ? explain(failure) : undefined,
    resendInSeconds: resendWait.secondsLeft,

    setCode(digits: string) {
      setCode(digits)
      setFailure(null)
    },

    sendCode: (phone: string) =>
      attempt('sending', async () => {
        await account.sendCode(phone)
        setSentTo(phone)
        setCode('')
        resendWait.start()
      }),

    verify: (phone: string, digits: string) =>
      attempt('verifying', () => account.signIn(phone, digits)),

    changeNumber() {
      setSentTo(null)
      setFailure(null)
    },
  }
}

export type SignInFlow = ReturnType<typeof useSignIn>
