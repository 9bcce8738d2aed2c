import { formatRupeeChange } from '@delivery-partner/rules'
import Clock from 'lucide-react-native/icons/clock'
import Radio from 'lucide-react-native/icons/radio'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Chip, Icon, Text, type TextTone } from '@/components/ui'
import { useAnnouncement } from '@/components/ui/use-announcement'
import { useToday } from '@/hooks/use-clock'
import type { useBalanceChange } from '@/hooks/use-live-balance'
import { momentText } from '@/utils/wording'

type Change = ReturnType<typeof useBalanceChange>

function ChangeChip({ cause, deltaPaise, orderCode }: NonNullable<Change>) {
  const { t } = useTranslation()
  const why = orderCode
    ? t('earnings.causes.order', { code: orderCode })
    : t(`earnings.causes.${cause ?? 'several'}`)
  const label = `${formatRupeeChange(deltaPaise)}, ${why}`
  useAnnouncement(label)
  return <Chip label={label} tone={deltaPaise > 0 ? 'success' : 'danger'} />
}

interface BalanceNoteProps {
  tone: TextTone
  /** Null while the figure is live. */
  knownAt: number | null
  change: Change
}

/** How fresh the figure is, and what last moved it. */
export function BalanceNote({ tone, knownAt, change }: BalanceNoteProps) {
  const { t } = useTranslation()
  const today = useToday()
  return (
    <View
      aria-live="polite"
      className="min-h-6 max-w-full flex-row flex-wrap items-center gap-x-2 gap-y-1"
    >
      <View className="shrink flex-row items-center gap-1.5">
        <Icon icon={knownAt ? Clock : Radio} size={16} tone={tone} />
        <Text variant="small" tone={tone} className="shrink">
          {knownAt
            ? t('earnings.balance.lastKnown', {
                when: momentText(knownAt, today),
              })
            : t('earnings.balance.live')}
        </Text>
      </View>
      {change && <ChangeChip {...change} />}
    </View>
  )
}
