import {
  type NavigationAction,
  useIsFocused,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native'
import { useEffect, useState } from 'react'
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { Keyboard } from 'react-native'
import { showToast } from '@/stores/toast.store'
import { Refused } from '@/utils/failure'
import { useAction } from './use-action'

export const fieldCausesOf = (error: unknown) =>
  (error instanceof Refused && error.body.fieldCauses) || {}

function useLeaveQuestion(hasUnsaved: boolean) {
  const navigation = useNavigation()
  const [wayOut, setWayOut] = useState<NavigationAction | null>(null)
  usePreventRemove(hasUnsaved, ({ data }) => {
    Keyboard.dismiss()
    setWayOut(data.action)
  })
  return {
    isOpen: hasUnsaved && wayOut !== null,
    stay: () => setWayOut(null),
    leave: () => wayOut && navigation.dispatch(wayOut),
  }
}

/**
 * Saves a screen's form and closes the screen, which otherwise asks before
 * dropping what was entered. `send` resolves to the words that confirm the save.
 */
export function useFormSave<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  send: (values: Output) => Promise<string>,
  { hasAttachments = false } = {},
) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const isFocused = useIsFocused()
  const [isSaved, setSaved] = useState(false)
  const { isDirty, isSubmitted, errors } = form.formState
  const leaving = useLeaveQuestion((isDirty || hasAttachments) && !isSaved)

  function markFields(error: unknown): never {
    for (const [name, message] of Object.entries(fieldCausesOf(error)))
      if (name in form.getValues())
        form.setError(
          name as FieldPath<Values>,
          { message },
          { shouldFocus: true },
        )
    throw error
  }

  const action = useAction((values: Output) => send(values).catch(markFields), {
    showsFailure: true,
    onDone(confirmation) {
      showToast(confirmation, 'success')
      setSaved(true)
    },
  })

  // An order accepted during a slow save is on top, and must not be closed.
  useEffect(() => {
    if (isSaved && isFocused) navigation.goBack()
  }, [isSaved, isFocused, navigation])

  // The marked field may be scrolled out of sight.
  const hasMarks = isSubmitted && Object.keys(errors).length > 0
  return {
    ...action,
    isBusy: action.isBusy || isSaved,
    failure: hasMarks ? t('refusals.invalid_input') : action.failure,
    leaving,
  }
}

export type FormSave = Omit<ReturnType<typeof useFormSave>, 'run'>
