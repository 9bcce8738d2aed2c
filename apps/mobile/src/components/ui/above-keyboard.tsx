import type { PropsWithChildren } from 'react'
import { KeyboardAvoidingView, StyleSheet } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

const styles = StyleSheet.create({
  frame: { flex: 1, pointerEvents: 'box-none' },
})

/**
 * An edge-to-edge Android window is not resized for the keyboard, so it is
 * padded as on iOS. The keyboard may cover the space kept for the home bar.
 */
export function AboveKeyboard({ children }: PropsWithChildren) {
  const { bottom } = useSafeAreaInsets()
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottom}
      style={styles.frame}
    >
      {children}
    </KeyboardAvoidingView>
  )
}
