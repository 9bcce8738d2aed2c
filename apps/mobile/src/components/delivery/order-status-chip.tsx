import type { PartnerOrderStatus } from '@delivery-partner/rules'
import { useTranslation } from 'react-i18next'
import { Chip, type Tone } from '@/components/ui'

const tones: Partial<Record<PartnerOrderStatus, Tone>> = {
  ready_for_pickup: 'success',
  delivered: 'success',
  cancelled: 'danger',
  rejected: 'muted',
  expired: 'muted',
  taken: 'muted',
}

export function OrderStatusChip({ status }: { status: PartnerOrderStatus }) {
  const { t } = useTranslation()
  return (
    <Chip
      label={t(`order.statuses.${status}`)}
      tone={tones[status] ?? 'warning'}
    />
  )
}
