import type { KycDocument, Partner } from '@delivery-partner/rules'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import { useTranslation } from 'react-i18next'
import { QueryScreen } from '@/components/account/query-screen'
import { DateField, FormScreen, keypads, Picked } from '@/components/form'
import { RejectionReason } from '@/components/kyc/document-card'
import { SideCard } from '@/components/kyc/side-card'
import { UploadProgress } from '@/components/kyc/upload-progress'
import { Banner, FormField, Text } from '@/components/ui'
import { useDocumentForm } from '@/hooks/use-document-form'
import { useDocuments } from '@/hooks/use-documents'
import { useWithPartner } from '@/hooks/use-partner'
import type { ScreenProps } from '@/types/routes.type'

function DocumentForm({
  document,
  partner,
}: {
  document: KycDocument
  partner: Partner
}) {
  const { t } = useTranslation()
  const { type, status, numberMasked } = document
  const form = useDocumentForm(document, partner)
  const { control, save, missing, earliestExpiry } = form
  const isVehicle = type === 'vehicle_photo'
  const nameOf = (part: (typeof missing)[number]) =>
    t(`kyc.parts.${isVehicle ? 'photo' : part}`)

  const stillNeeded = missing.length > 0 && (
    <Text variant="small" tone="muted" className="text-center">
      {t('kyc.stillNeeded', {
        parts: missing.map(nameOf).join(', ').toLowerCase(),
      })}
    </Text>
  )

  return (
    <FormScreen
      title={t(`documents.${type}`)}
      save={save}
      submitLabel={t('kyc.submit')}
      onSubmit={form.submit}
      disabled={missing.length > 0}
      note={
        save.isBusy ? <UploadProgress share={form.sentShare} /> : stillNeeded
      }
    >
      <RejectionReason {...document} />
      {status === 'approved' && (
        <Banner icon={TriangleAlert} text={t('kyc.alreadyApproved')} />
      )}
      <Text variant="small" tone="muted" className="px-1">
        {t(isVehicle ? 'kyc.vehicleTip' : 'kyc.documentTip')}
      </Text>
      {/* Pictures come first: typing would be lost if Android closed the app for the camera. */}
      {form.sides.map((side) => (
        <SideCard
          key={side}
          side={side}
          label={nameOf(side)}
          refusedFor={form.refusedSides[side]}
          disabled={save.isBusy}
        />
      ))}
      {!isVehicle && (
        <FormField
          control={control}
          name="number"
          label={t(`kyc.numbers.${type}.label`)}
          hint={
            numberMasked
              ? t('kyc.keepsNumber', { last4: numberMasked.slice(-4) })
              : t(`kyc.numbers.${type}.hint`)
          }
          {...keypads[type === 'aadhaar' ? 'digits' : 'lettersAndDigits']}
        />
      )}
      {earliestExpiry !== null && (
        <Picked control={control} name="licenceExpiry">
          {(picker) => (
            <DateField
              label={t('profile.fields.licenceExpiry')}
              min={earliestExpiry}
              {...picker}
            />
          )}
        </Picked>
      )}
    </FormScreen>
  )
}

export function DocumentUploadScreen({ route }: ScreenProps<'DocumentUpload'>) {
  const { t } = useTranslation()
  const { type } = route.params
  const query = useWithPartner(useDocuments())
  const [documents, partner] = query.data ?? []
  const document = documents?.find((listed) => listed.type === type)

  if (document && partner)
    return <DocumentForm key={type} document={document} partner={partner} />
  return (
    <QueryScreen title={t(`documents.${type}`)} query={query}>
      {() => null}
    </QueryScreen>
  )
}
