import type { ComponentProps } from 'react'
import { useTranslation } from 'react-i18next'
import { Money, Text } from '@/components/ui'
import { useIsBalanceHidden } from '@/stores/privacy.store'

/** A figure that the eye hides. */
export function PrivateMoney({ paise, ...look }: ComponentProps<typeof Money>) {
  const { t } = useTranslation()
  if (!useIsBalanceHidden()) return <Money paise={paise} {...look} />
  return (
    <Text figure role="img" aria-label={t('earnings.balance.hidden')} {...look}>
      ₹ ••••
    </Text>
  )
}
