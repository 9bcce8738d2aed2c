import '../../global.css'
import { StatusBar } from 'expo-status-bar'
import { type PropsWithChildren, useEffect, useState } from 'react'
import { Platform, View } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context'
import { SheetHost, ToastHost } from '@/components/ui'
import { languageReady, useLanguage } from '@/stores/language.store'
import { useFontsSettled } from '@/theme'

function useLanguageSettled() {
  const language = useLanguage()
  const [settled, setSettled] = useState(false)
  useEffect(() => void languageReady.then(() => setSettled(true)), [])
  useEffect(() => {
    if (Platform.OS === 'web') document.documentElement.lang = language
  }, [language])
  return settled
}

/**
 * Sheets are drawn here, so this goes inside the query and navigation
 * providers. Its children mount once the fonts and the language are ready.
 */
export function UiProvider({ children }: PropsWithChildren) {
  const fontsSettled = useFontsSettled()
  const languageSettled = useLanguageSettled()

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar style="auto" />
        <View className="flex-1 bg-page">
          {fontsSettled && languageSettled && (
            <>
              <SheetHost>{children}</SheetHost>
              <ToastHost />
            </>
          )}
        </View>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  )
}
