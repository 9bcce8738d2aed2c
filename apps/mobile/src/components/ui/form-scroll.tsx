import { useEffect, useRef } from 'react'
import {
  Keyboard,
  ScrollView,
  type ScrollViewProps,
  TextInput,
  View,
} from 'react-native'

const ROOM_FOR_ERROR = 48

/** Scrolls the focused input, and its error, into what the keyboard leaves. */
export function FormScroll({ children, ...props }: ScrollViewProps) {
  const scroll = useRef<ScrollView>(null)
  const content = useRef<View>(null)
  const view = useRef({ top: 0, height: 0 })

  function revealInput() {
    if (!content.current) return
    const input = TextInput.State.currentlyFocusedInput()
    input?.measureLayout(content.current, (_left, top, _width, height) => {
      const y = top + height + ROOM_FOR_ERROR - view.current.height
      if (y > view.current.top) scroll.current?.scrollTo({ y })
    })
  }

  useEffect(() => {
    const listener = Keyboard.addListener('keyboardDidShow', revealInput)
    return () => listener.remove()
  }, [])

  return (
    <ScrollView
      ref={scroll}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow"
      scrollEventThrottle={100}
      onScroll={({ nativeEvent }) => {
        view.current.top = nativeEvent.contentOffset.y
      }}
      onLayout={({ nativeEvent }) => {
        view.current.height = nativeEvent.layout.height
        if (Keyboard.isVisible()) revealInput()
      }}
      {...props}
    >
      <View ref={content} collapsable={false} className="grow">
        {children}
      </View>
    </ScrollView>
  )
}
