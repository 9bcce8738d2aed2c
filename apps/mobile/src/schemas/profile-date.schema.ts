import { dateInput, profileDateCauses } from '@delivery-partner/rules'

/** A date that is judged against today, unless it is the one already `saved`. */
export const profileDate = (
  field: 'dob' | 'licenceExpiry',
  today: number,
  saved?: string | null,
) =>
  dateInput.superRefine((day, context) => {
    const cause = profileDateCauses({ [field]: day }, today)[field]
    if (cause && day !== saved) context.addIssue(cause)
  })
