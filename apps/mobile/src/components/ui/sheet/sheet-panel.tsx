import BottomSheet, { BottomSheetView } from '@gorhom/bottom-sheet'
import {
  createContext,
  type ReactNode,
  use,
  useEffect,
  useRef,
  useState,
} from 'react'
import { Keyboard, Pressable, StyleSheet, View } from 'react-native'
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated'
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context'
import { springs, useColors } from '@/theme'
import { AboveKeyboard } from '../above-keyboard'
import { FormScroll } from '../form-scroll'
import { Inert } from '../inert'
import { onBackKey } from './on-back-key'
import { SheetTitle } from './sheet-title'
import { CLOSING_MS, type Standing } from './stack'

// Never the whole room: the library ignores a move to position 0.
const TALLEST = 0.98
const FULL_HEIGHT = [`${TALLEST * 100}%`]
const AT_ONCE = { duration: 0, reduceMotion: ReduceMotion.Always }
const NO_OFFSET = { top: 0, right: 0, bottom: 0, left: 0 }

const styles = StyleSheet.create({
  room: { flex: 1, pointerEvents: 'box-none' },
})

export interface SheetPanelProps {
  title: string
  /** Without it the sheet cannot be dismissed. */
  onClose?: () => void
  /** Drawn in place of the title, which still names the sheet. */
  header?: ReactNode
  footer?: ReactNode
  /** Full height, there at once, and above every other sheet. */
  urgent?: boolean
  children?: ReactNode
}

// The library takes its handle as a component, and a new one would remount.
const HandleContent = createContext<ReactNode>(null)
const Handle = () => <>{use(HandleContent)}</>

const Background = () => (
  <View className="absolute inset-0 rounded-t-3xl bg-card" />
)

function Backdrop({
  closing,
  onPress,
}: {
  closing: boolean
  onPress?: () => void
}) {
  const { scrim } = useColors()
  const opacity = useSharedValue(0)
  const fade = useAnimatedStyle(() => ({ opacity: opacity.get() }))
  useEffect(() => {
    opacity.set(withTiming(closing ? 0 : 1, { duration: CLOSING_MS }))
  }, [closing, opacity])

  return (
    <Animated.View
      style={[StyleSheet.absoluteFill, { backgroundColor: scrim }, fade]}
    >
      <Pressable
        aria-hidden
        accessible={false}
        tabIndex={-1}
        onPress={() => onPress?.()}
        className="flex-1"
      />
    </Animated.View>
  )
}

export function SheetPanel({
  title,
  onClose,
  header,
  footer,
  urgent,
  children,
  closing,
  onTop,
}: SheetPanelProps & Standing) {
  const sheet = useRef<BottomSheet>(null)
  const insets = useSafeAreaInsets()
  const [room, setRoom] = useState(useSafeAreaFrame().height - insets.top)
  const tallest = room * TALLEST
  // Told its room, the sheet does not wait a frame to measure it.
  const container = useSharedValue({ height: room, offset: NO_OFFSET })
  const [handleHeight, setHandleHeight] = useState(0)

  useEffect(() => Keyboard.dismiss(), [closing])
  useEffect(() => {
    if (closing) sheet.current?.forceClose({ duration: CLOSING_MS })
  }, [closing])
  useEffect(() => {
    if (onTop) return onBackKey(() => onClose?.())
  }, [onTop, onClose])

  const top = header ?? <SheetTitle title={title} onClose={onClose} />
  const handle = (
    <View
      onLayout={({ nativeEvent }) => setHandleHeight(nativeEvent.layout.height)}
    >
      {top}
    </View>
  )

  // The outer view takes the second tap of a double tap while the sheet closes.
  return (
    <View collapsable={false} className="absolute inset-0">
      <Inert
        when={!onTop}
        role="dialog"
        aria-modal={onTop}
        aria-label={title}
        onAccessibilityEscape={onClose}
        className="flex-1"
      >
        <Backdrop closing={closing} onPress={onClose} />
        <AboveKeyboard>
          <View
            style={[styles.room, { marginTop: insets.top }]}
            onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.height)}
          >
            <HandleContent value={handle}>
              <BottomSheet
                ref={sheet}
                accessible={false}
                accessibilityRole={null}
                accessibilityLabel={null}
                containerLayoutState={container}
                animationConfigs={urgent ? AT_ONCE : springs.enter}
                enableDynamicSizing={!urgent}
                snapPoints={urgent ? FULL_HEIGHT : undefined}
                enablePanDownToClose={onClose !== undefined}
                enableContentPanningGesture={false}
                enableOverDrag={false}
                handleComponent={urgent ? null : Handle}
                backgroundComponent={Background}
                onClose={closing ? undefined : onClose}
              >
                <BottomSheetView
                  style={
                    urgent
                      ? { height: tallest }
                      : { maxHeight: tallest - handleHeight }
                  }
                >
                  {urgent && (
                    <View className="overflow-hidden rounded-t-3xl">{top}</View>
                  )}
                  <FormScroll alwaysBounceVertical={false}>
                    <View className="grow gap-3 px-5 pb-4 pt-2">
                      {children}
                    </View>
                  </FormScroll>
                  {footer ? (
                    <View className="gap-2 border-t border-line px-5 py-3">
                      {footer}
                    </View>
                  ) : null}
                  <View style={{ height: insets.bottom }} />
                </BottomSheetView>
              </BottomSheet>
            </HandleContent>
          </View>
        </AboveKeyboard>
      </Inert>
    </View>
  )
}
