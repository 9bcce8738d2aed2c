import type { Ref } from 'react'
import {
  Pressable,
  type PressableProps,
  type View,
  type ViewProps,
} from 'react-native'
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated'
import { twMerge } from 'tailwind-merge'
import { PRESSED_SCALE, springs } from '@/theme'

type SurfaceProps = Omit<PressableProps, 'style' | 'children'> &
  Pick<ViewProps, 'style' | 'children'> & { ref?: Ref<View> }

export type TouchableProps = Omit<SurfaceProps, 'onPressIn' | 'onPressOut'>

// NativeWind sees classes only in our own JSX, so Pressable is written out here.
const Surface = Animated.createAnimatedComponent((props: SurfaceProps) => (
  <Pressable {...props} />
))

export function Touchable({ className, style, ...props }: TouchableProps) {
  const still = useReducedMotion()
  const scale = useSharedValue(1)
  const scaled = useAnimatedStyle(() => ({
    transform: [{ scale: scale.get() }],
  }))
  const springTo = (value: number) => {
    if (!still) scale.set(withSpring(value, springs.press))
  }

  return (
    <Surface
      role="button"
      className={twMerge('min-h-12 min-w-12 active:opacity-80', className)}
      style={[style, scaled]}
      onPressIn={() => springTo(PRESSED_SCALE)}
      onPressOut={() => springTo(1)}
      {...props}
    />
  )
}
