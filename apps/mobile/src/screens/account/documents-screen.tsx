import { deriveKycStatus } from '@delivery-partner/rules'
import { useTranslation } from 'react-i18next'
import { QueryScreen } from '@/components/account/query-screen'
import { DocumentCard } from '@/components/kyc/document-card'
import { Text } from '@/components/ui'
import { useDocuments } from '@/hooks/use-documents'

export function DocumentsScreen() {
  const { t } = useTranslation()
  const query = useDocuments()
  return (
    <QueryScreen title={t('kyc.title')} query={query}>
      {(documents) => (
        <>
          <Text variant="small" tone="muted" className="px-1">
            {t(`kyc.advice.${deriveKycStatus(documents)}`)}
          </Text>
          {documents.map((document) => (
            <DocumentCard key={document.id} document={document} />
          ))}
        </>
      )}
    </QueryScreen>
  )
}
