import { unescape } from 'node:querystring'
import { SECOND } from '@delivery-partner/rules'
import type { Settings } from './settings'
import { PLACEHOLDER } from './sms-settings'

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
  template.replace(PLACEHOLDER, (_, name: string) => values[name] ?? '')

const asForm = (json: string) =>
  new URLSearchParams(
    Object.entries(JSON.parse(json)).map(([name, value]): [string, string] => [
      name,
      typeof value === 'string' ? value : JSON.stringify(value),
    ]),
  )

const printSms: SendSms = async ({ purpose, phone, code, order }) =>
  console.log(
    purpose === 'sign-in'
      ? `Sign-in code for ${phone}: ${code}`
      : `Handover code for order ${order}: ${code}`,
  )

export function createSmsSender(settings: Settings): SendSms {
  if (!settings.SMS_URL) return printSms

  const url = new URL(settings.SMS_URL)
  const headers = new Headers(settings.SMS_HEADERS)
  // `fetch` refuses an address with a login in it, and quotes it in the error.
  if (url.username || url.password) {
    const login = Buffer.from(unescape(`${url.username}:${url.password}`))
    headers.set('authorization', `Basic ${login.toString('base64')}`)
    url.username = url.password = ''
  }
  if (!headers.has('content-type'))
    headers.set('content-type', 'application/json')
  const wantsForm = /urlencoded/i.test(headers.get('content-type') ?? '')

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
      body: wantsForm ? asForm(json) : json,
      // A redirect would turn the POST into a GET that sends nothing.
      redirect: 'manual',
      signal: AbortSignal.timeout(SMS_TIMEOUT_MS),
    })
    const answer = await reply.text()
    if (!reply.ok) throw new Error(`the SMS gateway answered ${reply.status}`)
    // The answer is never logged: gateways repeat the message in it.
    if (!answer.includes(settings.SMS_SUCCESS_TEXT))
      throw new Error('the SMS gateway answered without SMS_SUCCESS_TEXT')
  }
}
