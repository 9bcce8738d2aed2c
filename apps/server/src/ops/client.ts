import {
  type Balance,
  type BankAccount,
  type KycDocument,
  limits,
  type Page,
  type PageQuery,
  type Payout,
  type Transaction,
} from '@delivery-partner/rules'
import type {
  Adjustment,
  Audit,
  BankReview,
  cancelRequest,
  Correction,
  DocumentReview,
  NewOrderInput,
  OpsBankAccount,
  opsBankAccountQuery,
  opsDocumentQuery,
  OpsOrder,
  OpsOrderQuery,
  OpsOrderSummary,
  OpsPartner,
  OpsPartnerQuery,
  OpsPayout,
  opsPayoutQuery,
  PayoutStatusChange,
  ShopStep,
} from '@delivery-partner/rules/ops'
import type { z } from 'zod'
import { type Connection, createCaller } from './caller'

/** A list, fetched a page at a time as it is read. */
export type Pages<Item> = AsyncIterable<Item[]>

export async function everyItem<Item>(pages: Pages<Item>) {
  const items: Item[] = []
  for await (const page of pages) items.push(...page)
  return items
}

export async function firstItem<Item>(pages: Pages<Item>) {
  for await (const [item] of pages) return item
}

/** The operations API, for the command line and the simulated shop. */
export function createOpsClient(connection: Connection) {
  const { json, raw } = createCaller(connection)

  /** Here `limit` bounds the whole list, not a page. */
  const list = <Item, Query extends PageQuery>(name: string) =>
    async function* ({
      limit: left = Infinity,
      ...filters
    }: Query): Pages<Item> {
      const query = new URLSearchParams()
      for (const [filter, value] of Object.entries(filters))
        if (value !== undefined) query.set(filter, String(value))
      while (left > 0) {
        query.set('limit', String(Math.min(left, limits.pageSize)))
        const page = await json<Page<Item>>(`GET /ops/${name}?${query}`)
        if (page.items.length) yield page.items
        if (!page.nextCursor) return
        query.set('cursor', page.nextCursor)
        left -= page.items.length
      }
    }

  const changeOrder = (id: string, action: string, body?: object) =>
    json<OpsOrder>(`POST /ops/orders/${id}/${action}`, body)

  return {
    orders: list<OpsOrderSummary, OpsOrderQuery>('orders'),
    order: (id: string) => json<OpsOrder>(`GET /ops/orders/${id}`),
    createOrder: (order: NewOrderInput) =>
      json<OpsOrder>('POST /ops/orders', order),
    correctOrder: (id: string, correction: Correction) =>
      json<OpsOrder>(`PATCH /ops/orders/${id}`, correction),
    offerOrder: (id: string, partnerIds?: string[]) =>
      changeOrder(id, 'offer', { partnerIds }),
    stepOrder: (id: string, status: ShopStep) =>
      changeOrder(id, 'status', { status }),
    cancelOrder: (id: string, request: z.input<typeof cancelRequest>) =>
      changeOrder(id, 'cancel', request),
    unlockOrder: (id: string) => changeOrder(id, 'unlock'),
    rateOrder: (id: string, stars: number) =>
      changeOrder(id, 'rating', { stars }),

    partners: list<OpsPartner, OpsPartnerQuery>('partners'),
    partner: (id: string) => json<OpsPartner>(`GET /ops/partners/${id}`),
    adjustBalance: (id: string, adjustment: Adjustment) =>
      json<Transaction>(`POST /ops/partners/${id}/adjustments`, adjustment),
    recordCash: (id: string, amountPaise: number) =>
      json<Balance>(`POST /ops/partners/${id}/cash-deposits`, { amountPaise }),
    makeClosingPayout: (id: string) =>
      json<Payout>(`POST /ops/partners/${id}/closing-payout`),

    documents: list<KycDocument, z.infer<typeof opsDocumentQuery>>('documents'),
    documentFile: (fileId: string) => raw(`GET /ops/files/${fileId}`),
    reviewDocument: (id: string, review: DocumentReview) =>
      json<KycDocument>(`POST /ops/documents/${id}/review`, review),

    bankAccounts: list<OpsBankAccount, z.infer<typeof opsBankAccountQuery>>(
      'bank-accounts',
    ),
    reviewBankAccount: (id: string, review: BankReview) =>
      json<BankAccount>(`POST /ops/bank-accounts/${id}/review`, review),

    payouts: list<OpsPayout, z.infer<typeof opsPayoutQuery>>('payouts'),
    markPayout: (id: string, change: PayoutStatusChange) =>
      json<Payout>(`POST /ops/payouts/${id}/status`, change),

    audit: () => json<Audit>('GET /ops/audit'),
  }
}

export type OpsClient = ReturnType<typeof createOpsClient>
