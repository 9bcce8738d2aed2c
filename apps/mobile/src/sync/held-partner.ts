import { type Partner, partnerSchema } from '@delivery-partner/rules'
import { heldKeys } from './cache'
import type { Parts } from './parts'

/** Stored, so that the toggle and the support number need no network. */
export function createHeldPartner({ api, cache, saved }: Parts) {
  const held = saved('partner', {
    shape: partnerSchema.nullable(),
    empty: null,
    onChange: (value) => cache.setQueryData(heldKeys.partner, value),
  })
  let writes = 0

  return {
    current: held.get,

    /** The reply to a write, which outranks any read that is still on its way. */
    receive(partner: Partner) {
      writes++
      return held.set(partner)
    },

    async refresh() {
      const writesBefore = writes
      const partner = await api.partner()
      if (writes === writesBefore) await held.set(partner)
    },
  }
}
