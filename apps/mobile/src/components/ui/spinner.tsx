import { useTranslation } from 'react-i18next'
import { ActivityIndicator } from 'react-native'
import type { TextTone } from './text'
import { useToneColor } from './tone'

export function Spinner({ tone = 'accent' }: { tone?: TextTone }) {
  const { t } = useTranslation()
  const color = useToneColor(tone)
  return <ActivityIndicator aria-label={t('common.loading')} color={color} />
}
