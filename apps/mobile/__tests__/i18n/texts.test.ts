import { wordNotice } from '@delivery-partner/rules'
import { causeText, failureText, i18n, noticeText } from '@/i18n'
import { NoConnection, Refused } from '@/utils/failure'

afterEach(() => i18n.changeLanguage('en'))

test.each([
  [new NoConnection(), 'No connection, retry'],
  [new Refused(400, { code: 'minimum_payout', message: '' }), 'minimum ₹100'],
  [new Refused(409, { code: 'shop_shut', message: 'shop shut' }), 'shop shut'],
  [new TypeError('x is undefined'), 'Something went wrong, try again'],
])('%p reads "%s"', (error, text) => {
  expect(failureText(error)).toBe(text)
})

test.each(['<b>A&B</b> 1/2', '{{amount}}', '$t(common.back)', "$& $' $$"])(
  'the reason %s is shown as it was typed',
  (reason) => {
    const notice = wordNotice('payout_failed', { amount: '₹100', reason })
    expect(noticeText(notice).body).toBe(
      `₹100 is back in your balance. Reason: ${reason}`,
    )
  },
)

test('an address that looks like a later placeholder stays as it is', () => {
  const notice = wordNotice('offer_made', { pickup: '{{drop}}', drop: 'Baner' })
  expect(noticeText(notice).body).toBe('From {{drop}} to Baner')
})

describe('in Hindi', () => {
  beforeEach(() => i18n.changeLanguage('hi'))

  test('a notice names its document in Hindi', () => {
    const notice = wordNotice('document_approved', {
      document: 'PAN card',
      documentType: 'pan',
    })
    expect(noticeText(notice).title).toBe('पैन कार्ड मंज़ूर')
  })

  test('an unknown notice keeps the English of the server', () => {
    const english = { title: 'Rain bonus', body: 'Until 9 pm' }
    expect(noticeText({ ...english, messageKey: 'rain', params: {} })).toEqual(
      english,
    )
  })

  test('a cause is translated, and other messages pass through', () => {
    expect(causeText('required')).toBe('यह ज़रूरी है')
    expect(causeText('Invalid option')).toBe('Invalid option')
  })

  test('plurals work without Intl.PluralRules, as on Hermes', () => {
    const { PluralRules } = Intl
    delete Intl.PluralRules
    const forms = { defaultValue_one: 'one', defaultValue_other: 'other' }
    const chosen = [1, 2].map((count) => i18n.t('items', { count, ...forms }))
    Intl.PluralRules = PluralRules

    expect(chosen).toEqual(['one', 'other'])
  })
})
