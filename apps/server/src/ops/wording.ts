import { formatRupees, istClock, type Payout } from '@delivery-partner/rules'

/** The parts that are there, in a row. */
export const joined = (parts: unknown[], separator = ', ') =>
  parts.filter(Boolean).join(separator)

export const istTime = (at: string | null) =>
  at && istClock(at).format('D MMM YYYY, h:mm a')

export const payoutStanding = ({ id, amountPaise, status }: Payout) =>
  `Payout ${id} of ${formatRupees(amountPaise)} is marked ${status}.`

export const partnerLabel = (partner: {
  id: string
  phone: string | null
  name: string | null
}) => joined([partner.phone, partner.name], ' ') || `${partner.id} (erased)`
