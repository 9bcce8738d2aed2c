import { useTranslation } from 'react-i18next'
import { FilterPills } from '@/components/ui'
import { type Language, languageNames } from '@/i18n'
import { setLanguage, useLanguage } from '@/stores/language.store'

const options = Object.entries(languageNames).map(([value, label]) => ({
  value: value as Language,
  label,
}))

export function LanguageChoice() {
  const { t } = useTranslation()
  const language = useLanguage()
  return (
    <FilterPills
      label={t('settings.language')}
      options={options}
      value={language}
      onChange={setLanguage}
    />
  )
}
