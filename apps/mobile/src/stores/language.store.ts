import AsyncStorage from '@react-native-async-storage/async-storage'
import { create } from 'zustand'
import { createJSONStorage, persist } from 'zustand/middleware'
import { deviceLanguage } from '@/device/language'
import { i18n, type Language } from '@/i18n'

const phoneLanguage: Language = deviceLanguage() === 'hi' ? 'hi' : 'en'

const useLanguageStore = create(
  persist((): { language: Language } => ({ language: phoneLanguage }), {
    name: 'language',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
)

void i18n.changeLanguage(phoneLanguage)
useLanguageStore.subscribe(({ language }) => void i18n.changeLanguage(language))

/** Resolves once i18n speaks the saved language. It never rejects. */
export const languageReady = Promise.resolve(
  useLanguageStore.persist.rehydrate(),
)

export const useLanguage = () => useLanguageStore((state) => state.language)

export function setLanguage(language: Language) {
  useLanguageStore.setState({ language })
}
