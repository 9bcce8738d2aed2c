import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Text } from '@/components/ui'

export function UploadProgress({ share }: { share: number }) {
  const { t } = useTranslation()
  const percent = Math.min(100, Math.round(share * 100))
  const label = t('kyc.uploading', { percent })
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="gap-1"
    >
      <Text variant="small" tone="muted">
        {label}
      </Text>
      <View className="h-2 overflow-hidden rounded-full bg-fill">
        <View className="h-2 bg-accent" style={{ width: `${percent}%` }} />
      </View>
    </View>
  )
}
