import { decimalRupees, istDate } from '@delivery-partner/rules'
import type { OpsPayout } from '@delivery-partner/rules/ops'
import { stringify } from 'csv-stringify/sync'
import { plainText } from './terminal'

const columns: Record<string, (payout: OpsPayout) => string | null> = {
  payout_id: ({ id }) => id,
  holder_name: ({ holderName }) => holderName && plainText(holderName),
  account_number: ({ accountNumber }) => accountNumber,
  ifsc: ({ ifsc }) => ifsc,
  amount_rupees: ({ amountPaise }) => decimalRupees(amountPaise),
  status: ({ status }) => status,
  requested_on: ({ requestedAt }) => istDate(requestedAt),
  // A bank needs bare digits, which a spreadsheet rounds however they are quoted.
  account_as_text: ({ accountNumber }) =>
    accountNumber && `A/c ${accountNumber}`,
}

/** Payouts as CSV. Without the byte order mark, Excel garbles Indian scripts. */
export const bankFile = (payouts: OpsPayout[]) =>
  stringify(
    payouts.map((payout) => Object.values(columns).map((cell) => cell(payout))),
    {
      columns: Object.keys(columns),
      header: true,
      bom: true,
      quoted: true,
      escape_formulas: true,
      record_delimiter: 'windows',
    },
  )
