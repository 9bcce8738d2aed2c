import type { DocumentSide, InputCause } from '@delivery-partner/rules'
import Camera from 'lucide-react-native/icons/camera'
import FileText from 'lucide-react-native/icons/file-text'
import FolderOpen from 'lucide-react-native/icons/folder-open'
import { useTranslation } from 'react-i18next'
import { Image, View } from 'react-native'
import {
  Banner,
  Button,
  Card,
  FieldError,
  Heading,
  Spinner,
  Text,
} from '@/components/ui'
import { useDocumentSide } from '@/hooks/use-document-side'
import { causeText } from '@/i18n'

const sources = [
  { source: 'camera', icon: Camera },
  { source: 'file', icon: FolderOpen },
] as const

interface SideCardProps {
  side: DocumentSide
  label: string
  refusedFor?: InputCause
  disabled: boolean
}

export function SideCard({ side, label, refusedFor, disabled }: SideCardProps) {
  const { t } = useTranslation()
  const { file, size, problem, allowCamera, capture } = useDocumentSide(side)

  return (
    <Card role="group" aria-label={label} className="p-3">
      <View className="flex-row items-center gap-2 px-1">
        <Heading className="flex-1">{label}</Heading>
        {capture.isBusy ? (
          <Spinner />
        ) : (
          <Text variant="small" tone="muted">
            {size}
          </Text>
        )}
      </View>
      {file?.type === 'image/jpeg' && (
        <View className="h-44 overflow-hidden rounded-lg bg-fill">
          <Image
            accessible
            accessibilityLabel={t('kyc.preview', { side: label })}
            source={{ uri: file.uri }}
            resizeMode="contain"
            className="flex-1"
          />
        </View>
      )}
      {file?.type === 'application/pdf' && (
        <Banner tone="success" icon={FileText} text={t('kyc.pdfAttached')} />
      )}
      <FieldError error={problem ?? (refusedFor && causeText(refusedFor))} />
      {allowCamera && (
        <Button
          size="small"
          label={t('kyc.openSettings')}
          onPress={allowCamera}
        />
      )}
      <View className="flex-row flex-wrap gap-2">
        {sources.map(({ source, icon }) => (
          <Button
            key={source}
            variant="secondary"
            size="small"
            icon={icon}
            label={t(`kyc.sources.${source}`)}
            disabled={disabled || capture.isBusy}
            onPress={() => capture.run(source)}
            className="shrink grow px-3"
          />
        ))}
      </View>
    </Card>
  )
}
