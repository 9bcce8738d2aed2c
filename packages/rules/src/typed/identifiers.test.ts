import fc from 'fast-check'
import { describe, expect, test } from 'vitest'
import * as identifiers from './identifiers'

/** For each schema: the spellings of each stored value, and of each refusal. */
const cases = {
  phoneNumber: {
    reads: {
      '8123409876': [
        '81234 09876',
        '081234-09876',
        '(+91) 812-340-9876',
        '+91 (0) 81234 09876',
        '00 91 8123409876',
        '91.81234.09876',
        'tel:+918123409876',
        '\u202d+91\u00a081234\u202f09876\u202c',
        '＋９１８１２３４０９８７６',
        "'8123409876",
        '“8123409876”',
        '8123409876,\r\n',
        '८१२३४०९८७६।',
      ],
      '9191234567': ['9191234567', '919191234567', '09191234567'],
    },
    refuses: {
      required: ['', ' \u200b ', null],
      phone_length: [
        '812340987',
        '+91 91234 567',
        '81234098761',
        '8123409876.0',
      ],
      phone_start: ['5123409876', '011 2345 6789'],
      phone_country: ['+977 9812345678', '+65 8123 4098'],
      phone_several: ['8123409876, 7012345678', '8123409876 or 7012345678'],
      digits_only: ['81234O9876', '8.12341E+09', '81234XXXXX'],
      too_long: ['8'.repeat(2001)],
    },
  },
  signInCode: {
    reads: { '004217': ['004 217', '004-217\n', '০০৪২১৭'] },
    refuses: { sign_in_code_length: ['4217'], digits_only: ['OO4217'] },
  },
  handoverCode: {
    reads: { '0800': ['0 8 0 0', '08.00', '੦੮੦੦'] },
    refuses: { handover_code_length: ['800', '08000'] },
  },
  aadhaarNumber: {
    reads: {
      '999971658847': ['9999 7165 8847', '9999–7165–8847', '౯౯౯౯ ౭౧౬౫ ౮౮౪౭'],
    },
    refuses: {
      aadhaar_length: ['8847', '9999 7165 8847 1234'],
      masked: ['xxxx xxxx 8847', '•••• •••• 8847'],
      digits_only: ['9999 7l65 8847', '99997165884.0'],
    },
  },
  accountNumber: {
    reads: {
      '000401234567': ["'000401234567", '0004/01/234567', '0004 0123 4567\t'],
      '900719925474099301': ['9007 1992 5474 0993 01'],
    },
    refuses: {
      account_length: ['4012 3456', '9007199254740993012'],
      masked: ['***401234567'],
      digits_only: [
        '4.01235E+11',
        '40123456789.0',
        '40,12,34,56,789.00',
        'SB401234567',
      ],
    },
  },
  panNumber: {
    reads: {
      BNZPM2501K: ['bnzpm-2501-k', 'ＢＮＺＰＭ２５０１Ｋ', '\ufeffBNZPM२५०१K.'],
    },
    refuses: {
      pan_format: ['BNZPM25011', 'BNZPM25O1K', 'BNZP2501K'],
      masked: ['XXXXX2501K', 'BNZPM****K'],
      letters_and_digits_only: ['\u0412NZPM2501K'],
    },
  },
  licenceNumber: {
    reads: {
      RJ1420160054321: [
        'rj14 20160054321',
        'RJ-14/2016/0054321',
        'RJ14 (2016) 0054321',
      ],
      TN09Z20150004321: ['TN09Z 2015 0004321'],
    },
    refuses: {
      licence_length: ['RJ14/2016/54321', 'DL RJ1420160054321'],
      masked: ['RJ142016XXX4321'],
      letters_and_digits_only: ['RJ14#20160054321'],
    },
  },
  vehicleNumber: {
    reads: {
      GJ01RT0907: [
        'gj 01 rt 0907',
        'GJ·01·RT·0907',
        'GJ 01\nRT 0907',
        'GJ-01, RT/0907',
        'IND GJ01RT0907',
        'GJ ૦૧ RT ૦૯૦૭',
      ],
      DL8SCX4410: ['DL-8S-CX-4410'],
      KL07C55: ['KL 07 C 55'],
      OD02AO4410: ['OD 02 AO 4410'],
      WB244410: ['WB 24 4410'],
      '23BH4410C': ['23 bh 4410 c', 'IND 23BH4410C'],
    },
    refuses: {
      vehicle_format: [
        'GJ O1 RT 0907',
        'GJ 1O RT 0907',
        'GJ 01 RT O907',
        'GJ 01 RT I907',
        'GJ01RT09071',
        'GJ 0907',
        'applied for',
      ],
      letters_and_digits_only: ['जीजे 01 RT 0907'],
    },
  },
  ifscCode: {
    reads: {
      BARB0KOTHRU: ['barb0kothru', 'BARB O KOTHRU'],
      UTIB0000407: ['utibo000407', 'UTIB-0000407\u200d', 'UTIB000040\ufe0f7'],
    },
    refuses: {
      ifsc_format: ['UTIB000407', 'UT1B0000407', 'UTIB4000407', 'UTIB00000407'],
    },
  },
}

const rowsOf = (groups) =>
  Object.entries(groups).flatMap(([result, spellings]) =>
    spellings.map((typed) => [typed, result]),
  )

describe.each(Object.entries(cases))('%s', (name, { reads, refuses }) => {
  const schema = identifiers[name]

  test.each(rowsOf(reads))('reads %j as %s', (typed, stored) => {
    expect(schema.parse(typed)).toBe(stored)
    // The form sends what it cleaned, and the route cleans that again.
    expect(schema.parse(stored)).toBe(stored)
  })

  test.each(rowsOf(refuses))('refuses %j: %s', (typed, cause) => {
    expect(schema.safeParse(typed).error?.issues).toMatchObject([
      { message: cause },
    ])
  })
})

test.each([
  'arab',
  'arabext',
  'beng',
  'deva',
  'gujr',
  'guru',
  'knda',
  'mlym',
  'mtei',
  'olck',
  'orya',
  'tamldec',
  'telu',
])('every %s digit has its value', (numberingSystem) => {
  const typed = (9876543210).toLocaleString('en', {
    numberingSystem,
    useGrouping: false,
  })
  expect(typed).not.toMatch(/\d/)
  expect(identifiers.phoneNumber.parse(typed)).toBe('9876543210')
})

test('separators and invisible marks anywhere change no digit', () => {
  const mark = fc.constantFrom(
    '',
    ' ',
    '-',
    '\u00a0',
    '\u00ad',
    '\u200c',
    '\u200f',
    '\u2013',
    '\n',
  )
  const typing = fc.array(fc.tuple(mark, fc.nat(9), mark), {
    minLength: 9,
    maxLength: 18,
  })
  fc.assert(
    fc.property(typing, (keys) => {
      expect(identifiers.accountNumber.parse(keys.flat().join(''))).toBe(
        keys.map(([, digit]) => digit).join(''),
      )
    }),
    { seed: 1 },
  )
})

test('an order code is found however it is spelt', () => {
  expect(identifiers.orderCodeKey(' #fm_20 41')).toBe(
    identifiers.orderCodeKey('FM-2041'),
  )
})
