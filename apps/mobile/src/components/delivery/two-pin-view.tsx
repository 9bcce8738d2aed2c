import { haversineM, type Point } from '@delivery-partner/rules'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Svg, { Line } from 'react-native-svg'
import { Text } from '@/components/ui'
import { useColors } from '@/theme'
import { distanceText } from '@/utils/wording'
import { Pin } from './pin'

const LEAST_HEIGHT = 144
const MARGIN = 32

/** How far from the centre a pin can stand. */
type Reach = Record<'x' | 'y', number>

/** The drop's place on screen, with north up. The pickup stands opposite. */
function placeOfDrop(pickup: Point, drop: Point, reach: Reach) {
  const east = (drop.lng - pickup.lng) * Math.cos((pickup.lat * Math.PI) / 180)
  const south = pickup.lat - drop.lat
  const overshoot = Math.max(
    Math.abs(east) / reach.x,
    Math.abs(south) / reach.y,
  )
  return overshoot
    ? { x: east / overshoot, y: south / overshoot }
    : { x: 18, y: 0 }
}

/** The two stops with no streets: it needs no token, tiles or signal. */
export function TwoPinView({ pickup, drop }: { pickup: Point; drop: Point }) {
  const { t } = useTranslation()
  const { edge } = useColors()
  const [height, setHeight] = useState(LEAST_HEIGHT)
  const reach = { x: 100, y: Math.max(height, LEAST_HEIGHT) / 2 - MARGIN }
  const { x, y } = placeOfDrop(pickup, drop, reach)
  const distance = distanceText(haversineM(pickup, drop))

  return (
    <View
      role="img"
      aria-label={t('order.map.label', { distance })}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      style={{ minHeight: LEAST_HEIGHT }}
      className="grow items-center justify-center rounded-xl bg-page"
    >
      <Svg
        style={{ position: 'absolute' }}
        width={2 * reach.x}
        height={2 * reach.y}
      >
        <Line
          x1={reach.x - x}
          y1={reach.y - y}
          x2={reach.x + x}
          y2={reach.y + y}
          stroke={edge}
          strokeWidth={3}
          strokeLinecap="round"
          strokeDasharray="1 7"
        />
      </Svg>
      <View
        className="absolute"
        style={{ transform: [{ translateX: -x }, { translateY: -y }] }}
      >
        <Pin stop="pickup" />
      </View>
      <View
        className="absolute"
        style={{ transform: [{ translateX: x }, { translateY: y }] }}
      >
        <Pin stop="drop" />
      </View>
      <View className="absolute inset-x-2 bottom-0.5 flex-row justify-between">
        <Text variant="caption" tone="muted" maxFontSizeMultiplier={1.3}>
          {t('order.map.apart', { distance })}
        </Text>
        <Text variant="caption" tone="muted" maxFontSizeMultiplier={1.3}>
          {t('order.map.north')}
        </Text>
      </View>
    </View>
  )
}
