import {
  bankAccountRequest,
  bankAccountSchema,
  pageOf,
} from '@delivery-partner/rules'
import {
  bankReviewRequest,
  opsBankAccountQuery,
  opsBankAccountSchema,
} from '@delivery-partner/rules/ops'
import { mapPage, readOwnedPage } from '../platform/database/paging'
import type { Router } from '../platform/http/router'
import {
  addAccount,
  deleteAccount,
  listAccounts,
  makePrimary,
  reviewAccount,
} from './bank-accounts'
import { bankAccounts } from './tables'

export function bankAccountRoutes({ partner, operations }: Router) {
  partner.read(
    'GET /bank-accounts',
    {
      summary: 'The partner’s bank accounts',
      reply: pageOf(bankAccountSchema),
    },
    async (context, { partnerId }) => ({
      items: await listAccounts(context, partnerId),
      nextCursor: null,
    }),
  )

  partner.write(
    'POST /bank-accounts',
    {
      summary: 'Add a bank account',
      body: bankAccountRequest,
      reply: bankAccountSchema,
    },
    (work, { partnerId, body }) => addAccount(work, partnerId, body),
  )

  partner.write(
    'POST /bank-accounts/:id/primary',
    {
      summary: 'Make a verified account the primary one',
      reply: bankAccountSchema,
    },
    (work, { partnerId, id }) => makePrimary(work, partnerId, id),
  )

  partner.write(
    'DELETE /bank-accounts/:id',
    { summary: 'Delete a bank account' },
    (work, { partnerId, id }) => deleteAccount(work, partnerId, id),
  )

  operations.read(
    'GET /ops/bank-accounts',
    {
      summary: 'List bank accounts, with their whole numbers',
      query: opsBankAccountQuery,
      reply: pageOf(opsBankAccountSchema),
    },
    async ({ db, cipher }, { query }) =>
      mapPage(
        await readOwnedPage(
          db.select().from(bankAccounts),
          bankAccounts,
          query,
        ),
        (account) => ({
          ...account,
          accountNumber: cipher.open(account.accountEncrypted),
        }),
      ),
  )

  operations.write(
    'POST /ops/bank-accounts/:id/review',
    {
      summary: 'Mark a bank account verified or failed',
      body: bankReviewRequest,
      reply: bankAccountSchema,
    },
    (work, { id, body }) => reviewAccount(work, id, body),
  )
}
