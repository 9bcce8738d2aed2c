import { type Order, partnerSteps } from '@delivery-partner/rules'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import Hourglass from 'lucide-react-native/icons/hourglass'
import WifiOff from 'lucide-react-native/icons/wifi-off'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Banner, Card, Chip, Text } from '@/components/ui'
import { useQueuedSteps } from '@/hooks/use-order'
import { useStatus } from '@/hooks/use-session'
import { refusalText } from '@/i18n'
import { timeText } from '@/utils/wording'

const tones = {
  sent: 'success',
  waiting: 'warning',
  waiting_for_shop: 'warning',
  refused: 'danger',
} as const

interface StepRowProps extends Pick<Order['events'][number], 'status' | 'at'> {
  state?: keyof typeof tones
  note?: string
}

function StepRow({ status, at, state, note }: StepRowProps) {
  const { t } = useTranslation()
  return (
    <View
      accessible
      role="listitem"
      className="flex-row flex-wrap items-center gap-x-2"
    >
      <Text variant="small" tone="muted" className="min-w-16">
        {timeText(at)}
      </Text>
      <Text className="shrink grow">{t(`order.statuses.${status}`)}</Text>
      {state && (
        <Chip label={t(`order.stepStates.${state}`)} tone={tones[state]} />
      )}
      {note ? (
        <Text variant="small" tone="danger" className="w-full">
          {note}
        </Text>
      ) : null}
    </View>
  )
}

/** What the server has recorded, then what is still on this phone. */
export function OrderSteps({ order }: { order: Order }) {
  const { t } = useTranslation()
  const queued = useQueuedSteps(order.id).filter(
    (step) => !order.events.some(({ status }) => status === step.status),
  )
  const isOwnStep = (status: string) =>
    partnerSteps.some((step) => step === status)

  return (
    <Card title={t('order.stepsSoFar')}>
      <View role="list" className="gap-2">
        {order.events.map(({ id, status, at }) => (
          <StepRow
            key={id}
            status={status}
            at={at}
            state={isOwnStep(status) ? 'sent' : undefined}
          />
        ))}
        {queued.map(({ id, status, at, state, refusal }) => (
          <StepRow
            key={id}
            status={status}
            at={at}
            state={state}
            note={refusal && refusalText(refusal)}
          />
        ))}
      </View>
    </Card>
  )
}

/** The one thing about the queue or the signal that the partner should know now. */
export function QueueBanner({
  orderId,
  needsSignal,
}: {
  orderId: string
  needsSignal?: boolean
}) {
  const { t } = useTranslation()
  const [first] = useQueuedSteps(orderId)
  const isCutOff = useStatus(({ link }) => link === 'down')

  if (first?.refusal) {
    const words = {
      step: t(`order.statuses.${first.status}`),
      why: refusalText(first.refusal),
    }
    return (
      <Banner
        tone="danger"
        icon={CircleAlert}
        text={t('order.queue.refused', words)}
      />
    )
  }
  if (first?.state === 'waiting_for_shop')
    return <Banner icon={Hourglass} text={t('order.queue.waitsForShop')} />
  if (!isCutOff) return null
  const advice = needsSignal ? 'needsSignal' : first ? 'saved' : 'carryOn'
  return <Banner icon={WifiOff} text={t(`order.queue.${advice}`)} />
}
