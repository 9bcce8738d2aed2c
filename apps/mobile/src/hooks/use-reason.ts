import { useState } from 'react'
import type { z } from 'zod'
import { causeText } from '@/i18n'

export interface Reason<Listed> {
  reason: Listed
  text?: string
}

/** A reason being chosen from a list. Errors show from the first try to submit. */
export function useReason<Listed extends string>(
  schema: z.ZodType<Reason<Listed>>,
  onValid: (given: Reason<Listed>) => void,
) {
  const [reason, setReason] = useState<Listed>()
  const [text, setText] = useState('')
  const [hasTried, setTried] = useState(false)
  const needsText = reason === 'other'
  const { data, error } = schema.safeParse({
    reason,
    text: needsText ? text : undefined,
  })

  return {
    reason,
    setReason,
    text,
    setText,
    needsText,

    errorOn(field: keyof Reason<Listed>) {
      const issue = hasTried
        ? error?.issues.find(({ path }) => path[0] === field)
        : undefined
      return issue && causeText(issue.message)
    },

    submit() {
      setTried(true)
      if (data) onValid(data)
    },
  }
}
