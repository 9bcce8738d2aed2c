import {
  bankAccountRequest,
  bankAccountSchema,
  pageOf,
  pageQuery,
} from '@delivery-partner/rules'
import {
  bankReviewRequest,
  opsBankAccountQuery,
  opsBankAccountSchema,
} from '@delivery-partner/rules/ops'
import type { Context } from '../platform/context'
import {
  mapPage,
  type OwnedQuery,
  readOwnedPage,
} from '../platform/database/paging'
import type { Router } from '../platform/http/router'
import {
  addAccount,
  deleteAccount,
  makePrimary,
  reviewAccount,
} from './bank-accounts'
import { bankAccounts } from './tables'

const pageOfAccounts = ({ db }: Context, query: OwnedQuery) =>
  readOwnedPage(db.select().from(bankAccounts), bankAccounts, query)

export function bankAccountRoutes({ partner, operations }: Router) {
  partner.read(
    'GET /bank-accounts',
    {
      summary: 'The partner’s bank accounts',
      query: pageQuery,
      reply: pageOf(bankAccountSchema),
    },
    (context, { partnerId, query }) =>
      pageOfAccounts(context, { ...query, partnerId }),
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
    async (context, { query }) =>
      mapPage(await pageOfAccounts(context, query), (account) => ({
        ...account,
        accountNumber: context.cipher.open(account.accountEncrypted),
      })),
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
