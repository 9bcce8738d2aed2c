import {
  type BankAccount,
  decimalRupees,
  limits,
  payoutRefusal,
  type PayoutRequest,
  typedRupees,
} from '@delivery-partner/rules'
import { zodResolver } from '@hookform/resolvers/zod'
import { useState } from 'react'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { z } from 'zod'
import { showToast } from '@/stores/toast.store'
import { useAction } from './use-action'
import { useLiveBalance } from './use-live-balance'
import { useSession } from './use-session'

const payoutForm = z.object({
  amountPaise: typedRupees,
  bankAccountId: z.string(),
})

// Against a balance that may be out of date, only the server can refuse.
const ANY_BALANCE = { availablePaise: limits.amountPaise, onItsWayPaise: 0 }

export function usePayoutForm(
  accounts: BankAccount[],
  onRequested: () => void,
) {
  const { t } = useTranslation()
  const session = useSession()
  const { state, balance } = useLiveBalance()
  const [toConfirm, setToConfirm] = useState<PayoutRequest | null>(null)

  const { control, handleSubmit, setError, setValue } = useForm({
    resolver: zodResolver(payoutForm),
    defaultValues: {
      amountPaise: '',
      bankAccountId: accounts.find(({ isPrimary }) => isPrimary)?.id ?? '',
    },
  })

  const request = useAction(session.requestPayout, {
    showsFailure: true,
    onDone(outcome) {
      showToast(
        t(`payouts.outcomes.${outcome}`),
        outcome === 'requested' ? 'success' : 'warning',
      )
      onRequested()
    },
  })

  const allPaise = Math.min(balance?.availablePaise ?? 0, limits.amountPaise)

  return {
    control,
    toConfirm,
    request,
    allPaise,
    fillAll: () =>
      setValue('amountPaise', decimalRupees(allPaise).replace(/\.00$/, ''), {
        shouldValidate: true,
      }),

    review: handleSubmit((values) => {
      const refusal = payoutRefusal(
        values.amountPaise,
        state === 'live' ? balance : ANY_BALANCE,
      )
      if (refusal)
        setError('amountPaise', { message: t(`refusals.${refusal}`) })
      else setToConfirm(values)
    }),

    cancel() {
      setToConfirm(null)
      request.reset()
    },
  }
}
