import Check from 'lucide-react-native/icons/check'
import { ActivityIndicator, View } from 'react-native'
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated'
import { twMerge } from 'tailwind-merge'
import { haptics } from '@/device/haptics'
import { springs, useColors } from '@/theme'
import { Touchable } from './touchable'

const THUMB_TRAVEL = 32

interface ToggleProps {
  label: string
  value: boolean
  onChange: (value: boolean) => void
  disabled?: boolean
  busy?: boolean
}

export function Toggle({
  label,
  value,
  onChange,
  disabled,
  busy,
}: ToggleProps) {
  const { successSolid } = useColors()
  const slide = useAnimatedStyle(() => ({
    transform: [
      { translateX: withSpring(value ? THUMB_TRAVEL : 0, springs.slide) },
    ],
  }))

  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      aria-busy={busy}
      disabled={busy || disabled}
      onPress={() => {
        haptics.tap()
        onChange(!value)
      }}
      className={twMerge(
        'w-20 items-start rounded-full p-1',
        value ? 'bg-success-solid' : 'bg-edge',
        disabled && 'opacity-50',
      )}
    >
      <Animated.View style={slide}>
        <View
          aria-hidden
          className="size-10 items-center justify-center rounded-full bg-on-solid"
        >
          {busy ? (
            <ActivityIndicator color={successSolid} />
          ) : (
            value && <Check size={20} color={successSolid} />
          )}
        </View>
      </Animated.View>
    </Touchable>
  )
}
