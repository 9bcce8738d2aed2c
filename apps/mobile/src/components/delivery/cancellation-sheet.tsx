import type { Order } from '@delivery-partner/rules'
import { useTranslation } from 'react-i18next'
import { DetailRow, Money, Sheet, Text } from '@/components/ui'
import { GuardedButton } from '@/components/ui/guarded-button'
import { useCancellation } from '@/hooks/use-order'

export function CancellationDetails({
  order: { cancelReason, compensationPaise },
}: {
  order: Order
}) {
  const { t } = useTranslation()
  return (
    <>
      {cancelReason ? (
        <DetailRow label={t('order.reason')} value={cancelReason} />
      ) : null}
      {compensationPaise > 0 && (
        <DetailRow
          label={t('order.cancelled.compensation')}
          value={
            <Money
              signed
              paise={compensationPaise}
              variant="heading"
              tone="success"
            />
          }
        />
      )}
    </>
  )
}

/** Opens over any screen, and stays until the partner says that they have read it. */
export function CancellationSheet() {
  const { t } = useTranslation()
  const { order, dismiss } = useCancellation()
  if (!order) return null

  return (
    <Sheet
      open
      title={t('notices.order_cancelled.title', { code: order.code })}
      footer={
        <GuardedButton
          label={t('order.cancelled.understood')}
          onPress={dismiss}
        />
      }
    >
      <Text>{t('order.cancelled.stop')}</Text>
      <CancellationDetails order={order} />
    </Sheet>
  )
}
