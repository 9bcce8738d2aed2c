import { idInput, orderCodeKey } from '@delivery-partner/rules'
import type { Command } from 'commander'
import { PlainError } from '../platform/plain-error'
import type { PartnerName } from './arguments'
import { createOpsClient, firstItem } from './client'
import { findServer, type ServerChoice } from './connection'
import { createOutput } from './output'
import { partnerLabel } from './wording'

interface DeskOptions extends ServerChoice {
  json?: boolean
  retry?: string
}

export interface OwnedFilters<Status> {
  status?: Status
  partner?: PartnerName
  limit?: number
}

/** What every command works with: the server, its look-ups and the screen. */
function openDesk(options: DeskOptions) {
  const ops = createOpsClient({
    ...findServer(options, process.env),
    retryKey: options.retry,
  })
  const labels = new Map<string, Promise<string>>()

  async function partnerId(name: PartnerName) {
    if ('id' in name) return name.id
    const partner = await firstItem(ops.partners(name))
    if (!partner)
      throw new PlainError(`No partner has the number ${name.phone}.`)
    return partner.id
  }

  return {
    ops,
    ...createOutput(options.json ?? false),
    partnerId,

    async orderId(typed: string) {
      const id = idInput.safeParse(typed.trim()).data
      if (id) return id
      // A blank filter would match every order.
      const code = orderCodeKey(typed)
      const order = code && (await firstItem(ops.orders({ code })))
      if (!order) throw new PlainError(`No order has the code "${typed}".`)
      return order.id
    },

    ownedQuery: async <Status>(filters: OwnedFilters<Status>) => ({
      status: filters.status,
      limit: filters.limit,
      partnerId: filters.partner && (await partnerId(filters.partner)),
    }),

    /** Whose a thing is, as a phone number and a name. */
    async ownerOf({ partnerId: id }: { partnerId: string | null }) {
      if (!id) return null
      if (!labels.has(id)) labels.set(id, ops.partner(id).then(partnerLabel))
      return labels.get(id)
    },
  }
}

export type Desk = ReturnType<typeof openDesk>

/** Makes an action for Commander out of one that takes the desk first. */
export const atDesk = <Given extends unknown[]>(
  action: (desk: Desk, ...given: Given) => Promise<void>,
) =>
  function (this: Command, ...given: Given) {
    return action(openDesk(this.optsWithGlobals()), ...given)
  }
