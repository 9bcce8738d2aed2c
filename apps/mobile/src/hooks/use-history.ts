import { istDate, periodStartDate } from '@delivery-partner/rules'
import { useState } from 'react'
import { useToday } from './use-clock'
import { usePaged } from './use-fetched'

export const statusFilters = [
  'any',
  'delivered',
  'cancelled',
  'rejected',
  'expired',
  'taken',
] as const
export const dateFilters = ['any', 'today', 'week', 'month', 'day'] as const

interface Filters {
  status: (typeof statusFilters)[number]
  dates: (typeof dateFilters)[number]
  day: string
}

const UNFILTERED = { status: 'any', dates: 'any' } as const

function rangeOf({ dates, day }: Filters, today: number) {
  if (dates === 'any') return {}
  if (dates === 'day') return { from: day, to: day }
  return { from: periodStartDate(dates, today) }
}

export function useHistory() {
  const today = useToday()
  const latestDay = istDate(today)
  const [filters, setFilters] = useState<Filters>({
    ...UNFILTERED,
    day: latestDay,
  })
  const { status, dates } = filters
  const filterBy = (change: Partial<Filters>) =>
    setFilters({ ...filters, ...change })

  const wanted = {
    status: status === 'any' ? undefined : status,
    ...rangeOf(filters, today),
  }
  const query = usePaged(['orders', wanted], async (api, cursor) => {
    const { items, nextCursor } = await api.history({ ...wanted, cursor })
    // An order that was offered twice has two rows.
    return {
      items: items.map((order) => ({ id: order.offerId, order })),
      nextCursor,
    }
  })

  return {
    query,
    filters,
    latestDay,
    filterBy,
    isFiltered: status !== 'any' || dates !== 'any',
    clearFilters: () => filterBy(UNFILTERED),
  }
}
