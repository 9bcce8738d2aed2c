import { dropPoint, type Order, pickupPoint } from '@delivery-partner/rules'
import { useColorScheme, View } from 'react-native'
import { Card } from '@/components/ui'
import { StreetMap } from '@/device/street-map'
import { Pin } from './pin'
import { TwoPinView } from './two-pin-view'

export function OrderMap({ order }: { order: Order }) {
  const stops = { pickup: pickupPoint(order), drop: dropPoint(order) }
  return (
    <Card className="p-2">
      <View className="overflow-hidden rounded-xl">
        <StreetMap
          {...stops}
          pickupPin={<Pin stop="pickup" />}
          dropPin={<Pin stop="drop" />}
          dark={useColorScheme() === 'dark'}
          fallback={<TwoPinView {...stops} />}
        />
      </View>
    </Card>
  )
}
