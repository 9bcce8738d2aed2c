import Hourglass from 'lucide-react-native/icons/hourglass'
import Trash from 'lucide-react-native/icons/trash'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Row } from '@/components/ui'
import { usePartner } from '@/hooks/use-partner'
import { DeletionSheet } from './deletion-sheet'

export function DeletionRow() {
  const { t } = useTranslation()
  const partner = usePartner()
  const [isAsking, setAsking] = useState(false)

  if (partner?.deletionRequestedAt)
    return (
      <Row
        icon={Hourglass}
        tone="warning"
        label={t('settings.deletion.requested')}
        hint={[
          t('settings.deletion.waitsFor'),
          ...partner.erasureWaitsFor.map((wait) =>
            t(`settings.deletion.waits.${wait}`),
          ),
        ].join('\n• ')}
      />
    )

  return (
    <>
      <Row
        icon={Trash}
        tone="danger"
        label={t('settings.deletion.request')}
        onPress={() => setAsking(true)}
      />
      {isAsking && <DeletionSheet onClose={() => setAsking(false)} />}
    </>
  )
}
