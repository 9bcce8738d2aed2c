import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'
import { Text } from '@/components/ui'
import type { Typography } from '@/theme'
import { Pin, type Stop } from './pin'

interface StopsProps extends Pick<Typography, 'variant'> {
  order: { pickupAddress: string; dropAddress: string }
  /** A longer address is cut, and a tap opens it. */
  foldAfterLines?: number
}

function StopRow({
  stop,
  order,
  variant,
  foldAfterLines,
}: StopsProps & { stop: Stop }) {
  const { t } = useTranslation()
  const [isOpen, setOpen] = useState(false)

  const words = (
    <>
      <Text variant="caption" tone="muted" strong>
        {t(`order.stops.${stop}`)}
      </Text>
      <Text
        strong
        variant={variant}
        numberOfLines={isOpen ? undefined : foldAfterLines}
      >
        {order[`${stop}Address`]}
      </Text>
    </>
  )

  return (
    <View className="flex-row gap-3">
      <View className="items-center gap-1 pt-1">
        <Pin stop={stop} />
        {stop === 'pickup' && (
          <View className="-mb-2 w-0.5 flex-1 rounded-full bg-edge" />
        )}
      </View>
      {foldAfterLines ? (
        <Pressable
          role="button"
          aria-expanded={isOpen}
          onPress={() => setOpen(!isOpen)}
          className="min-h-12 flex-1 active:opacity-80"
        >
          {words}
        </Pressable>
      ) : (
        <View className="flex-1">{words}</View>
      )}
    </View>
  )
}

/** The pickup address above the delivery address, joined by a line. */
export function Stops(props: StopsProps) {
  return (
    <View className="gap-2">
      <StopRow stop="pickup" {...props} />
      <StopRow stop="drop" {...props} />
    </View>
  )
}
