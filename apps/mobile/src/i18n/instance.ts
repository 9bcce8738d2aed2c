import { createInstance } from 'i18next'
import { initReactI18next } from 'react-i18next'
import { en } from './en'
import { hi } from './hi'

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en }
  }
}

/** Each language under its own name, which is never translated. */
export const languageNames = { en: 'English', hi: 'हिन्दी' }
export type Language = keyof typeof languageNames

export const i18n = createInstance()

// Hermes has no Intl.PluralRules. Without it i18next takes `_one` for 1 and
// `_other` for the rest, which suits both languages.
void i18n.use(initReactI18next).init({
  resources: { en: { translation: en }, hi: { translation: hi } },
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  interpolation: { escapeValue: false, skipOnVariables: true },
})
