import { readFileSync } from 'node:fs'
import { expect, test } from 'vitest'
import { oneLineFailure, opsAt, scratchFolder } from '../../testing/run-command'
import { documentForm, sampleAccount, sampleJpeg } from '../../testing/samples'
import { useServer } from '../../testing/use-server'

const server = await useServer()
const ops = opsAt(server)

test('the list says why a partner gets no offers', async () => {
  const { phone, id } = await server.signIn()
  expect(await ops.text('partners list')).toMatch(
    new RegExp(`${phone}.*kyc_not_approved, no_verified_account, offline`),
  )
  expect(await ops.text('partners show', `+91 (${phone})`)).toContain(id)
})

test('a document is saved, rejected and approved', async () => {
  const { phone, ok } = await server.signIn()
  await ok('POST /documents/aadhaar', documentForm('aadhaar'))
  const save = [`documents save ${phone} aadhaar --folder`, scratchFolder()]

  expect(await ops.text('documents list --status pending')).toContain(phone)
  const files = await ops.json(...save)
  expect(files.map((file) => readFileSync(file))).toEqual([
    sampleJpeg,
    sampleJpeg,
  ])

  expect(
    await ops.json(`documents reject ${phone} aadhaar --reason Blurred`),
  ).toMatchObject({ status: 'rejected', rejectionReason: 'Blurred' })
  expect(await ops.run(...save)).toEqual(oneLineFailure(/erased/))
  expect(await ops.json(`documents approve ${phone} aadhaar`)).toMatchObject({
    status: 'approved',
  })
})

test('of two pending accounts, neither is guessed', async () => {
  const { phone, ok } = await server.signIn()
  await ok('POST /bank-accounts', sampleAccount('000000001111'))
  await ok('POST /bank-accounts', sampleAccount('000000002222'))

  expect(await ops.run(`accounts verify ${phone}`)).toEqual(
    oneLineFailure(/Say which account/),
  )
  await ops.text(`accounts fail ${phone} 1111`)
  await ops.text(`accounts verify ${phone}`)

  expect(await ops.text(`accounts list --partner ${phone}`)).toMatch(
    /000000002222.*verified.*\n.*000000001111.*failed/,
  )
})

test('amounts are read as typed, and a retry changes nothing more', async () => {
  const partner = await server.onlinePartner()
  await server.orderAt('delivered', partner, {
    paymentMethod: 'cod',
    codAmountPaise: 1500_00,
  })

  const deduction = `partners adjust ${partner.phone} -₹10.05 --reason Bag --retry once`
  await ops.text(deduction)
  await ops.text(deduction)
  expect(await ops.text(`partners cash ${partner.phone} 1,000`)).toBe(
    '₹1,000 is recorded; ₹500 is left to hand in.\n',
  )

  expect(
    await ops.json(`partners closing-payout ${partner.phone}`),
  ).toMatchObject({
    amountPaise: 62_00 - 10_05,
  })
  expect(await ops.text('audit')).toMatch(/Differences: 0/)
})
