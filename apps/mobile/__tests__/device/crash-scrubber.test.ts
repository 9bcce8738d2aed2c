import { scrub } from '@/device/crash-scrubber'

const scrubbed = (message) => scrub({ message }).message

it.each([
  '9876543210',
  '+91 98765-43210',
  '(0) 98765  -  43210',
  '98765%2043210',
  '९८७६५ ४३२१०',
  '௯௮௭௬௫௪௩௨௧௦',
  '９８７６５４３２１０',
  '98765\u200b43210',
  '2345\u00a06789\u00a00123',
  '2345–6789–0123',
  '123456789',
  '0012 3456 7890 1234 56',
  'ABCDE1234F',
  'abcde 1234 f',
  'ABCDE-१२३४-F',
  'MH12 20110012345',
  'dl-04/2011/0149646',
  'RJ14/DLC/12/123456',
  'TN01Z20110001234',
  'MH12AB1234',
  'mh 12 ab 1234',
  'DL-1-CAB-7',
  'KA.05.1234',
  '22 BH 1234 AA',
])('leaves no digit of %s', (typed) => {
  for (const [before, after] of [
    ['Refused: ', ', sorry'],
    ['{"number":"', '"}'],
    ['/look?value=', '&next'],
    ['first\\n', '\\nthird'],
    ['scan_', '.jpg'],
  ])
    expect(scrubbed(before + typed + after)).not.toMatch(/\p{Nd}/u)
})

it.each([
  'Authorization: Bearer hush',
  'sent bearer hush',
  '{"refreshToken":"hush"}',
  '{\\"accessToken\\":\\"hush\\"}',
  '/stream?token=hush&v=1',
  'eyJhbGciOiJIUzI1NiJ9.eyJzdWIiOiJhIn0.hush',
  'Zk3-hush_Qw7RtYuIoPaSdFgHjKlZxCvBnM',
])('removes the token in %s', (text) => {
  expect(scrubbed(text)).not.toContain('hush')
})

it.each([
  'GET /orders/12345678-1234-4234-8234-123456789012 failed with status 503',
  'timeout of 10000ms exceeded',
  'expired 2027-01-07T10:15:30.123Z',
  "Cannot read property 'slotStart' of undefined",
  'at accept (index.android.bundle:1:2345678)',
  'नया ऑर्डर 🛵 ₹120',
])('keeps %s', (text) => {
  expect(scrubbed(text)).toBe(text)
})

it('scrubs keys, numbers, errors and loops, and leaves the original alone', () => {
  const data = {
    9876543210: [123456789012n, 503, new Error('ABCDE1234F')],
    timestamp: 9876543210,
    accessToken: 'hush',
  }
  data.self = data
  expect(scrub({ data }).data).toEqual({
    '[removed]': ['[removed]', 503, 'Error: [removed]'],
    timestamp: '[removed]',
    accessToken: '[removed]',
    self: '[repeated]',
  })
  expect(data.accessToken).toBe('hush')
})
