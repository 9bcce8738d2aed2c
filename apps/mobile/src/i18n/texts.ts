import {
  documentTypes,
  isInputCause,
  type NoticeKey,
  notices,
  type Notification,
  refusals,
} from '@delivery-partner/rules'
import { NoConnection, Refused } from '@/utils/failure'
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

export function failureText(error: unknown): string {
  if (error instanceof NoConnection) return i18n.t('common.noConnection')
  if (!(error instanceof Refused)) return i18n.t('common.failed')

  const { code, message } = error.body
  return Object.hasOwn(refusals, code) ? i18n.t(`refusals.${code}`) : message
}
