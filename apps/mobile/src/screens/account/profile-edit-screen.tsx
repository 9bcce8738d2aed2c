import {
  type Partner,
  type Profile,
  vehicleTypes,
} from '@delivery-partner/rules'
import { useTranslation } from 'react-i18next'
import { QueryScreen } from '@/components/account/query-screen'
import { TrackRecord } from '@/components/account/track-record'
import { DateField, FormScreen, keypads, Picked } from '@/components/form'
import { ConfirmSheet, FormField, Heading, SelectField } from '@/components/ui'
import { usePartnerQuery } from '@/hooks/use-partner'
import { useProfileForm } from '@/hooks/use-profile-form'

function ProfileForm({ partner }: { partner: Partner }) {
  const { t } = useTranslation()
  const { control, save, submit, warning, latestDob, earliestExpiry } =
    useProfileForm(partner)
  const labelOf = (name: keyof Profile) => t(`profile.fields.${name}`)
  const typed = (name: keyof Profile, keypad: keyof typeof keypads) => (
    <FormField
      control={control}
      name={name}
      label={labelOf(name)}
      {...keypads[keypad]}
    />
  )
  const vehicles = vehicleTypes.map((value) => ({
    value,
    label: t(`profile.vehicleTypes.${value}`),
  }))

  return (
    <FormScreen
      title={t('profile.edit')}
      save={save}
      submitLabel={t('common.save')}
      onSubmit={submit}
    >
      <TrackRecord partner={partner} />
      {typed('name', 'name')}
      <Picked control={control} name="dob">
        {(picker) => (
          <DateField label={labelOf('dob')} max={latestDob} {...picker} />
        )}
      </Picked>

      <Heading variant="heading" className="pt-2">
        {t('profile.vehicleAndLicence')}
      </Heading>
      <Picked control={control} name="vehicleType">
        {(picker) => (
          <SelectField
            label={labelOf('vehicleType')}
            options={vehicles}
            {...picker}
          />
        )}
      </Picked>
      {typed('vehicleNumber', 'lettersAndDigits')}
      {typed('licenceNumber', 'lettersAndDigits')}
      <Picked control={control} name="licenceExpiry">
        {(picker) => (
          <DateField
            label={labelOf('licenceExpiry')}
            min={earliestExpiry}
            {...picker}
          />
        )}
      </Picked>

      <Heading variant="heading" className="pt-2">
        {t('profile.emergency')}
      </Heading>
      {typed('emergencyName', 'name')}
      {typed('emergencyPhone', 'phone')}
      {typed('emergencyRelation', 'name')}

      {warning && (
        <ConfirmSheet
          open
          title={t('profile.review.title')}
          message={t('profile.review.message', {
            documents: warning.documentTypes
              .map((type) => t(`documents.${type}`))
              .join(', '),
          })}
          confirmLabel={t('profile.review.confirm')}
          onConfirm={warning.accept}
          onClose={warning.dismiss}
        />
      )}
    </FormScreen>
  )
}

export function ProfileEditScreen() {
  const { t } = useTranslation()
  const query = usePartnerQuery()
  if (query.data) return <ProfileForm partner={query.data} />
  return (
    <QueryScreen title={t('profile.edit')} query={query}>
      {() => null}
    </QueryScreen>
  )
}
