import { formatRupees, limits, type Order } from '@delivery-partner/rules'
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole'
import { useTranslation } from 'react-i18next'
import { CallSupportButton, HelpButton } from '@/components/delivery/help'
import { QueueBanner } from '@/components/delivery/order-steps'
import {
  Button,
  Card,
  Checkbox,
  CodeBoxes,
  DetailRow,
  EmptyState,
  Money,
  Screen,
  Text,
} from '@/components/ui'
import { useHandover } from '@/hooks/use-handover'

export function HandoverForm({ order }: { order: Order }) {
  const { t } = useTranslation()
  const handover = useHandover(order)
  const { attemptsLeft, resendsLeft, isCashSettled, confirm, resend, error } =
    handover
  const frame = {
    title: t('order.handover.title'),
    action: <HelpButton orderId={order.id} />,
  }

  if (!attemptsLeft)
    return (
      <Screen {...frame} footer={<CallSupportButton />}>
        <EmptyState
          icon={LockKeyhole}
          title={t('refusals.order_locked')}
          hint={t('order.handover.locked', { code: order.code })}
        />
      </Screen>
    )

  const confirmButton = (
    <Button
      label={t('order.handover.confirm')}
      disabled={!handover.canConfirm}
      busy={confirm.isBusy}
      onPress={confirm.run}
    />
  )

  return (
    <Screen {...frame} footer={confirmButton}>
      <QueueBanner orderId={order.id} needsSignal />
      {order.paymentMethod === 'cod' && (
        <Card>
          <DetailRow
            label={t('order.cashToCollect')}
            value={<Money paise={order.codAmountPaise} variant="total" />}
          />
          <Checkbox
            label={t('order.handover.collected', {
              amount: formatRupees(order.codAmountPaise),
            })}
            value={isCashSettled}
            onChange={handover.setCashCollected}
          />
        </Card>
      )}

      <Card className="gap-3">
        <Text>
          {isCashSettled
            ? t('order.handover.ask', { name: order.customerName })
            : t('order.handover.cashFirst')}
        </Text>
        <CodeBoxes
          key={String(isCashSettled)}
          autoFocus={isCashSettled}
          editable={isCashSettled}
          label={t('order.handover.code')}
          length={limits.handoverCodeDigits}
          value={handover.code}
          onChange={handover.setCode}
          error={error}
        />
        {order.otpAttempts > 0 && !error && (
          <Text variant="small" tone="muted">
            {t('order.handover.attemptsLeft', { count: attemptsLeft })}
          </Text>
        )}
      </Card>

      <Button
        variant="quiet"
        size="small"
        label={
          resendsLeft
            ? t('order.handover.resend', { left: resendsLeft })
            : t('order.handover.noResends')
        }
        disabled={!resendsLeft}
        busy={resend.isBusy}
        onPress={resend.run}
      />
    </Screen>
  )
}
