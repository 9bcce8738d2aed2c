import {
  documentTypes,
  isInputCause,
  type NoticeKey,
  notices,
  type Notification,
  type RefusalCode,
  refusals,
} from '@delivery-partner/rules'
import { NoConnection, NotStored, Refused } from '@/utils/failure'
import { i18n } from './instance'

const isNoticeKey = (key: string): key is NoticeKey =>
  Object.hasOwn(notices, key)

/** A newer server may send a notice that this app knows only in English. */
export function noticeText({
  messageKey,
  params,
  title,
  body,
}: Pick<Notification, 'messageKey' | 'params' | 'title' | 'body'>) {
  if (!isNoticeKey(messageKey)) return { title, body }

  const type = documentTypes.find((known) => known === params.documentType)
  const replace = type
    ? { ...params, document: i18n.t(`documents.${type}`) }
    : params
  return {
    title: i18n.t(`notices.${messageKey}.title`, { replace }),
    body: i18n.t(`notices.${messageKey}.body`, { replace }),
  }
}

/** A schema's cause in words. Any other message is already words. */
export const causeText = (message: string): string =>
  isInputCause(message) ? i18n.t(`causes.${message}`) : message

const isRefusalCode = (code: string): code is RefusalCode =>
  Object.hasOwn(refusals, code)

export const refusalText = ({
  code,
  message,
}: {
  code: string
  message: string
}): string => (isRefusalCode(code) ? i18n.t(`refusals.${code}`) : message)

export function failureText(error: unknown): string {
  if (error instanceof Refused) return refusalText(error.body)
  if (error instanceof NotStored) return i18n.t('common.notStored')
  return i18n.t(
    error instanceof NoConnection ? 'common.noConnection' : 'common.failed',
  )
}
