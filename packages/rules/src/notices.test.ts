import { expect, test } from 'vitest'
import { wordNotice } from './notices'

test('what a person typed stays text in a notice', () => {
  expect(
    wordNotice('order_cancelled', { code: 'FM-7', reason: '{{code}} $& $1' }),
  ).toMatchObject({
    kind: 'order_update',
    title: 'Order FM-7 cancelled',
    body: 'Reason: {{code}} $& $1',
  })
})
