import { isActive } from '@delivery-partner/rules'
import { useTranslation } from 'react-i18next'
import { HelpButton } from '@/components/delivery/help'
import { NextStep } from '@/components/delivery/next-step'
import { OrderMap } from '@/components/delivery/order-map'
import {
  CustomerSection,
  ItemsSection,
  PaySection,
  RouteSection,
} from '@/components/delivery/order-sections'
import { OrderSteps, QueueBanner } from '@/components/delivery/order-steps'
import { OrderSummary } from '@/components/delivery/order-summary'
import { QueryView, Screen } from '@/components/ui'
import { useOrder } from '@/hooks/use-order'
import type { ScreenProps } from '@/types/routes.type'

export function OrderScreen({ route }: ScreenProps<'Order'>) {
  const { t } = useTranslation()
  const { id } = route.params
  const query = useOrder(id)
  const active = query.data && isActive(query.data.status) ? query.data : null

  return (
    <Screen
      key={id}
      title={t('order.title', { code: query.data?.code ?? '' })}
      action={active && <HelpButton orderId={id} />}
      footer={active && <NextStep order={active} />}
    >
      {active && <QueueBanner orderId={id} />}
      <QueryView query={query}>
        {(order) => (
          <>
            <OrderSummary order={order} />
            <RouteSection order={order} />
            <CustomerSection order={order} />
            <OrderMap order={order} />
            <ItemsSection order={order} />
            <PaySection order={order} />
            <OrderSteps order={order} />
          </>
        )}
      </QueryView>
    </Screen>
  )
}
