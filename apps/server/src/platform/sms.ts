import { SECOND } from '@delivery-partner/rules'
import type { Settings } from './settings'

export const SMS_TIMEOUT_MS = 8 * SECOND

export interface Sms {
  purpose: 'sign-in' | 'handover'
  /** Ten digits. */
  phone: string
  code: string
  /** The order's code, for a handover. */
  order?: string
}

/** Rejects unless the gateway took the message. */
export type SendSms = (sms: Sms) => Promise<void>

const fill = (template: string, values: Record<string, string | undefined>) =>
  template.replace(/{(\w+)}/g, (whole, name: string) => values[name] ?? whole)

const printSms: SendSms = async ({ purpose, phone, code, order }) =>
  console.log(
    purpose === 'sign-in'
      ? `Sign-in code for ${phone}: ${code}`
      : `Handover code for order ${order}: ${code}`,
  )

export function createSmsSender(settings: Settings): SendSms {
  const url = settings.SMS_URL
  if (!url) return printSms

  const headers = new Headers(settings.SMS_HEADERS)
  if (!headers.has('content-type'))
    headers.set('content-type', 'application/json')
  const wantsForm = headers.get('content-type')?.includes('urlencoded')

  return async (sms) => {
    const [text, templateId] =
      sms.purpose === 'sign-in'
        ? [settings.SMS_SIGN_IN_TEXT, settings.SMS_SIGN_IN_TEMPLATE_ID]
        : [settings.SMS_HANDOVER_TEXT, settings.SMS_HANDOVER_TEMPLATE_ID]
    const values = {
      ...sms,
      to: `+91${sms.phone}`,
      text: fill(text, { ...sms }),
      templateId,
    }
    // Filling values, not the encoded body, leaves escaping to the encoder.
    const json = JSON.stringify(settings.SMS_BODY, (_, value: unknown) =>
      typeof value === 'string' ? fill(value, values) : value,
    )
    const reply = await fetch(url, {
      method: 'POST',
      headers,
      body: wantsForm ? new URLSearchParams(JSON.parse(json)) : json,
      // A redirect would turn the POST into a GET that sends nothing.
      redirect: 'error',
      signal: AbortSignal.timeout(SMS_TIMEOUT_MS),
    })
    await reply.body?.cancel()
    if (!reply.ok) throw new Error(`the SMS gateway answered ${reply.status}`)
  }
}
