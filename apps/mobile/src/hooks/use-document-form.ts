import {
  documentFields,
  documentRules,
  documentSides,
  type DocumentType,
  istDate,
  type KycDocument,
  type Partner,
} from '@delivery-partner/rules'
import { zodResolver } from '@hookform/resolvers/zod'
import { useEffect, useState } from 'react'
import { useForm, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { appendFile } from '@/device/document-capture'
import { isInFront } from '@/device/foreground'
import { profileDate } from '@/schemas/profile-date.schema'
import {
  dropDraft,
  openDraft,
  useDocumentDraft,
} from '@/stores/document-draft.store'
import { useToday } from './use-clock'
import { fieldCausesOf, useFormSave } from './use-form-save'
import { useSession } from './use-session'

function usePictures({ partnerId, type }: KycDocument) {
  useEffect(() => {
    openDraft(partnerId, type)
    return () => {
      // Behind the camera it is Android that closes the screen, not the partner.
      if (isInFront()) dropDraft()
    }
  }, [partnerId, type])
  return useDocumentDraft(({ files }) => files)
}

function numberInProfile(partner: Partner, type: DocumentType) {
  if (type === 'driving_licence') return partner.licenceNumber
  return type === 'rc_book' ? partner.vehicleNumber : null
}

export function useDocumentForm(document: KycDocument, partner: Partner) {
  const { t } = useTranslation()
  const { api, cache, refresh } = useSession()
  const today = useToday()
  const files = usePictures(document)
  const [sentShare, setSentShare] = useState(0)

  const { type } = document
  const sides = documentSides.slice(0, documentRules[type].needsBack ? 2 : 1)
  const asksExpiry = type === 'driving_licence'
  const expiry = profileDate('licenceExpiry', today)
  const fields = documentFields(type, document.numberMasked !== null)
  const schema = fields.extend({
    licenceExpiry: asksExpiry ? expiry : fields.shape.licenceExpiry,
  })

  const form = useForm({
    // Submit stays disabled, so an error has to show once the typing pauses.
    mode: 'onChange',
    delayError: 1000,
    resolver: zodResolver(schema),
    defaultValues: {
      number: numberInProfile(partner, type) ?? '',
      licenceExpiry: expiry.safeParse(partner.licenceExpiry).data ?? '',
    },
  })
  const { control } = form
  const issues = schema.safeParse(useWatch({ control })).error?.issues

  const save = useFormSave(
    form,
    async (values) => {
      const body = new FormData()
      for (const [name, value] of Object.entries(values))
        if (value) body.append(name, value)
      for (const [side, file] of Object.entries(files))
        appendFile(body, side, file)

      setSentShare(0)
      const sent = await api.uploadDocument(type, body, setSentShare)
      cache.setQueryData<KycDocument[]>(['documents'], (documents) =>
        documents?.map((listed) => (listed.id === sent.id ? sent : listed)),
      )
      void refresh()
      return t('kyc.submitted')
    },
    { hasAttachments: Object.keys(files).length > 0 },
  )

  return {
    control,
    save,
    submit: form.handleSubmit(save.run),
    sentShare,
    sides,
    refusedSides: fieldCausesOf(save.error),
    earliestExpiry: asksExpiry ? istDate(today) : null,
    missing: [
      ...sides.filter((side) => !files[side]),
      ...schema
        .keyof()
        .options.filter((name) => issues?.some(({ path }) => path[0] === name)),
    ],
  }
}
