import { type KycDocument, notices } from '@delivery-partner/rules'
import { useNavigation } from '@react-navigation/native'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { reviewTones } from '@/components/account/review-tones'
import { Banner, Button, Card, Chip, Text } from '@/components/ui'

export function RejectionReason({ rejectionReason: reason }: KycDocument) {
  const { t } = useTranslation()
  if (!reason) return null
  // The only reason that the server words itself; the rest are a reviewer's.
  const isExpiry = reason === notices.licence_expired.title
  return (
    <Banner
      tone="danger"
      icon={CircleAlert}
      text={isExpiry ? t('notices.licence_expired.title') : reason}
    />
  )
}

export function DocumentCard({ document }: { document: KycDocument }) {
  const { t } = useTranslation()
  const { navigate } = useNavigation()
  const { type, status, numberMasked } = document
  const name = t(`documents.${type}`)
  const isWanted = status === 'not_uploaded' || status === 'rejected'

  return (
    <Card role="group" aria-label={name} className="py-3">
      <View className="flex-row flex-wrap items-center gap-2">
        <View className="grow basis-36 gap-1">
          <Text strong variant="row">
            {name}
          </Text>
          <View className="flex-row flex-wrap items-center gap-x-2">
            <Chip
              label={t(`kyc.statuses.${status}`)}
              tone={reviewTones[status]}
            />
            {numberMasked ? (
              <Text variant="small" tone="muted">
                ••{numberMasked.slice(-4)}
              </Text>
            ) : null}
          </View>
        </View>
        <Button
          size="small"
          variant={isWanted ? 'primary' : 'secondary'}
          label={t(status === 'not_uploaded' ? 'kyc.upload' : 'kyc.reupload')}
          onPress={() => navigate('DocumentUpload', { type })}
        />
      </View>
      <RejectionReason {...document} />
    </Card>
  )
}
