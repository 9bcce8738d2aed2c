import {
  documentBehind,
  documentTypes,
  istClock,
  istDate,
  limits,
  type Partner,
  type Profile,
  profileSchema,
} from '@delivery-partner/rules'
import { zodResolver } from '@hookform/resolvers/zod'
import { useState } from 'react'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { profileDate } from '@/schemas/profile-date.schema'
import { useToday } from './use-clock'
import { useDocuments } from './use-documents'
import { useFormSave } from './use-form-save'
import { profileFields } from './use-partner'
import { useSession } from './use-session'

const documentsBehindChanges = (partner: Partner, profile: Profile) =>
  documentTypes.filter((type) =>
    Object.entries(documentBehind).some(
      ([name, behind]) =>
        behind === type &&
        profile[name as keyof Profile] !== partner[name as keyof Profile],
    ),
  )

export function useProfileForm(partner: Partner) {
  const { t } = useTranslation()
  const session = useSession()
  const today = useToday()
  const documents = useDocuments().data
  const [toConfirm, setToConfirm] = useState<Profile | null>(null)

  const form = useForm({
    mode: 'onTouched',
    resolver: zodResolver(
      profileSchema.extend({
        dob: profileDate('dob', today, partner.dob),
        licenceExpiry: profileDate(
          'licenceExpiry',
          today,
          partner.licenceExpiry,
        ),
      }),
    ),
    defaultValues: Object.fromEntries(
      profileFields.map((name) => [name, partner[name] ?? '']),
    ) as Record<keyof Profile, string>,
  })
  const save = useFormSave(form, async (profile) => {
    await session.changeProfile(profile)
    return t('profile.saved')
  })

  // Until the documents have loaded, any of them may be approved.
  const approvalsLostBy = (profile: Profile) =>
    documentsBehindChanges(partner, profile).filter(
      (type) =>
        documents?.some(
          (document) =>
            document.type === type && document.status === 'approved',
        ) ?? true,
    )

  return {
    control: form.control,
    save,
    latestDob: `${istClock(today).year() - limits.minimumAgeYears}-12-31`,
    earliestExpiry: istDate(today),
    submit: form.handleSubmit((profile) =>
      approvalsLostBy(profile).length
        ? setToConfirm(profile)
        : save.run(profile),
    ),
    warning: toConfirm && {
      documentTypes: approvalsLostBy(toConfirm),
      dismiss: () => setToConfirm(null),
      accept() {
        setToConfirm(null)
        save.run(toConfirm)
      },
    },
  }
}
