import House from 'lucide-react-native/icons/house'
import Store from 'lucide-react-native/icons/store'
import { View } from 'react-native'
import { twMerge } from 'tailwind-merge'
import { Icon } from '@/components/ui'

const looks = {
  pickup: { icon: Store, fill: 'bg-accent', tone: 'onAccent' },
  drop: { icon: House, fill: 'bg-success-solid', tone: 'onSolid' },
} as const

export type Stop = keyof typeof looks

/** The same mark for a stop on the map and beside its address. */
export function Pin({ stop }: { stop: Stop }) {
  const { icon, fill, tone } = looks[stop]
  return (
    <View
      className={twMerge(
        'size-8 items-center justify-center rounded-full',
        fill,
      )}
    >
      <Icon icon={icon} size={18} tone={tone} />
    </View>
  )
}
