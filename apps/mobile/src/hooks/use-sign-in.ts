import { MINUTE, SECOND } from '@delivery-partner/rules'
import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { failureText } from '@/i18n'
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
  return { secondsLeft, start }
}

export function useSignIn() {
  const { t } = useTranslation()
  const resendWait = useResendWait()
  const [sentTo, setSentTo] = useState<string | null>(null)
  const [busyWith, setBusyWith] = useState<'sending' | 'verifying' | null>(null)
  const [error, setError] = useState<string>()

  function explain(failure: unknown) {
    const { retryAfterSeconds } = failure instanceof Refused ? failure.body : {}
    return retryAfterSeconds
      ? t('signIn.waitMinutes', {
          count: Math.ceil((retryAfterSeconds * SECOND) / MINUTE),
        })
      : failureText(failure)
  }

  async function attempt(job: typeof busyWith, request: () => Promise<void>) {
    if (busyWith) return
    setBusyWith(job)
    setError(undefined)
    await request().catch((failure: unknown) => setError(explain(failure)))
    setBusyWith(null)
  }

  return {
    sentTo,
    busyWith,
    error,
    resendInSeconds: resendWait.secondsLeft,
    clearError: () => setError(undefined),

    sendCode: (phone: string) =>
      attempt('sending', async () => {
        await account.sendCode(phone)
        setSentTo(phone)
        resendWait.start()
      }),

    verify: (phone: string, code: string) =>
      attempt('verifying', () => account.signIn(phone, code)),

    changeNumber() {
      setSentTo(null)
      setError(undefined)
    },
  }
}

export type SignInFlow = ReturnType<typeof useSignIn>
