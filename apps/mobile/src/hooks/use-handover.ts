import { limits, type Order } from '@delivery-partner/rules'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { haptics } from '@/device/haptics'
import { showToast } from '@/stores/toast.store'
import { Refused } from '@/utils/failure'
import { useAction } from './use-action'
import { useSession } from './use-session'

const attemptsLeftAfter = (error: unknown) =>
  error instanceof Refused ? error.body.attemptsLeft : undefined

export function useHandover(order: Order) {
  const { t } = useTranslation()
  const session = useSession()
  const [code, setCode] = useState('')
  // The amount, not a tick, so that a corrected amount must be confirmed again.
  const [collectedPaise, setCollectedPaise] = useState(0)
  const isCashSettled =
    collectedPaise === order.codAmountPaise || order.paymentMethod === 'prepaid'

  const confirm = useAction(
    () =>
      session
        .handOver(order.id, { code, cashCollected: collectedPaise > 0 })
        .catch((error: unknown) => {
          // Only digits known to be wrong are cleared; after no answer they are the retry.
          if (attemptsLeftAfter(error)) setCode('')
          throw error
        }),
    { showsFailure: true, onDone: haptics.success },
  )
  const resend = useAction(() => session.resendCode(order.id), {
    onDone: () => showToast(t('order.handover.resent'), 'success'),
  })

  const attemptsLeft = limits.handoverAttempts - order.otpAttempts
  const wasWrong =
    attemptsLeftAfter(confirm.error) !== undefined && order.otpAttempts > 0
  const wasLocked =
    confirm.error instanceof Refused &&
    confirm.error.body.code === 'order_locked'

  return {
    code,
    setCode(digits: string) {
      setCode(digits)
      if (!confirm.isBusy) confirm.reset()
    },
    isCashSettled,
    setCashCollected: (isCollected: boolean) =>
      setCollectedPaise(isCollected ? order.codAmountPaise : 0),
    canConfirm: isCashSettled && code.length === limits.handoverCodeDigits,
    attemptsLeft,
    error: wasWrong
      ? t('order.handover.wrong', { count: attemptsLeft })
      : wasLocked
        ? undefined
        : confirm.failure,
    resendsLeft: limits.handoverResends - order.otpResends,
    confirm,
    resend,
  }
}
