import CircleAlert from 'lucide-react-native/icons/circle-alert'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import Info from 'lucide-react-native/icons/info'
import { useEffect } from 'react'
import { View } from 'react-native'
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { timeToast, type Toast, useToast } from '@/stores/toast.store'
import { shadows, springs } from '@/theme'
import { Icon } from './icon'
import { Text } from './text'
import { useAnnouncement } from './use-announcement'

const DROP = 48

const icons = {
  success: CircleCheck,
  muted: Info,
  warning: CircleAlert,
  danger: CircleAlert,
}

function ToastPill({ toast }: { toast: Toast }) {
  const arrival = useSharedValue(0)
  const drop = useAnimatedStyle(() => ({
    opacity: arrival.get(),
    transform: [{ translateY: (arrival.get() - 1) * DROP }],
  }))
  useEffect(() => arrival.set(withSpring(1, springs.enter)), [arrival])
  useEffect(() => timeToast(toast), [toast])
  useAnnouncement(toast.message)

  return (
    <Animated.View style={drop}>
      <View
        className="max-w-80 flex-row items-center gap-2 self-center rounded-3xl border border-line bg-card px-4 py-3"
        style={shadows.floating}
      >
        <Icon icon={icons[toast.tone]} tone={toast.tone} />
        <Text strong className="shrink">
          {toast.message}
        </Text>
      </View>
    </Animated.View>
  )
}

export function ToastHost() {
  const toast = useToast()
  const { top } = useSafeAreaInsets()
  return (
    <View
      role="status"
      aria-live="polite"
      collapsable={false}
      className="pointer-events-none absolute inset-x-0"
      style={{ top: top + 12 }}
    >
      {toast && <ToastPill key={toast.id} toast={toast} />}
    </View>
  )
}
