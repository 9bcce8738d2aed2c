import { type PropsWithChildren, useEffect } from 'react'
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
} from 'react-native-reanimated'
import { springs } from '@/theme'

const SWOLLEN = 1.08

/** Swells once for each new `on`. With reduced motion, Reanimated skips it. */
export function Pulse({
  on,
  children,
}: PropsWithChildren<{ on: object | null }>) {
  const scale = useSharedValue(1)
  const swell = useAnimatedStyle(() => ({
    transform: [{ scale: scale.get() }],
  }))

  useEffect(() => {
    if (on)
      scale.set(
        withSequence(
          withSpring(SWOLLEN, springs.enter),
          withSpring(1, springs.press),
        ),
      )
  }, [on, scale])

  return <Animated.View style={swell}>{children}</Animated.View>
}
