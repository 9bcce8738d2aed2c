import {
  accountDeletionRefusal,
  type BankAccount,
  bankAccountRequest,
} from '@delivery-partner/rules'
import { zodResolver } from '@hookform/resolvers/zod'
import { useEffect } from 'react'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { showToast } from '@/stores/toast.store'
import { outdate } from '@/sync/cache'
import { useAction } from './use-action'
import { useFetched } from './use-fetched'
import { useFormSave } from './use-form-save'
import { usePartner } from './use-partner'
import { useSession } from './use-session'

export const useBankAccounts = () =>
  useFetched(['bankAccounts'], async (api) => (await api.bankAccounts()).items)

/** Shows a write in the list at once, then reads the list, since a reply can be lost. */
function useListChange() {
  const { cache } = useSession()
  return async function change<Reply>(
    write: Promise<Reply>,
    apply: (accounts: BankAccount[], reply: Reply) => BankAccount[],
  ) {
    try {
      const reply = await write
      cache.setQueryData<BankAccount[]>(
        ['bankAccounts'],
        (accounts) => accounts && apply(accounts, reply),
      )
      return reply
    } finally {
      outdate(cache, 'bankAccounts')
    }
  }
}

const without = (accounts: BankAccount[], { id }: BankAccount) =>
  accounts.filter((account) => account.id !== id)

export function useBankAccountActions(
  account: BankAccount,
  all: BankAccount[],
) {
  const { t } = useTranslation()
  const { api } = useSession()
  const change = useListChange()

  return {
    canBePrimary: account.status === 'verified' && !account.isPrimary,
    deletionRefusal: accountDeletionRefusal(account, all),
    makePrimary: useAction(() =>
      change(api.makePrimary(account.id), (accounts, { id }) =>
        accounts.map((listed) => ({ ...listed, isPrimary: listed.id === id })),
      ),
    ),
    remove: useAction(
      () =>
        change(api.deleteBankAccount(account.id), (accounts) =>
          without(accounts, account),
        ),
      { onDone: () => showToast(t('bank.deleted'), 'success') },
    ),
  } as const
}

export function useBankAccountForm() {
  const { t } = useTranslation()
  const { api } = useSession()
  const change = useListChange()

  const form = useForm({
    mode: 'onTouched',
    resolver: zodResolver(bankAccountRequest),
    defaultValues: {
      holderName: usePartner()?.name ?? '',
      accountNumber: '',
      accountNumberAgain: '',
      ifsc: '',
    },
  })
  const save = useFormSave(form, async (request) => {
    const { status } = await change(
      api.addBankAccount(request),
      (accounts, added) => [added, ...without(accounts, added)],
    )
    return t(status === 'verified' ? 'bank.alreadyAdded' : 'bank.added')
  })

  // A mismatch is marked on the second number, but may be mended in the first.
  useEffect(
    () =>
      form.subscribe({
        name: 'accountNumber',
        exact: true,
        formState: { values: true },
        callback({ type }) {
          if (
            type === 'change' &&
            form.getFieldState('accountNumberAgain').invalid
          )
            void form.trigger('accountNumberAgain')
        },
      }),
    [form],
  )

  return { control: form.control, save, submit: form.handleSubmit(save.run) }
}
