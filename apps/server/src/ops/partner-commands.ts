import {
  formatRupeeChange,
  formatRupees,
  signedRupees,
  typedRupees,
} from '@delivery-partner/rules'
import type { OpsPartner, OpsPartnerQuery } from '@delivery-partner/rules/ops'
import type { Command } from 'commander'
import {
  limitOption,
  partnerArgument,
  type PartnerName,
  readAs,
} from './arguments'
import { atDesk, type Desk } from './desk'
import { printDetails } from './output'
import { istTime, joined, partnerLabel, payoutStanding } from './wording'

const partnerRow = (partner: OpsPartner) => ({
  Partner: partnerLabel(partner),
  KYC: partner.kycStatus,
  Available: formatRupees(partner.availableBalancePaise),
  'Cash to hand in': formatRupees(partner.cashToHandInPaise),
  'No offers because': joined(partner.notOfferedBecause),
})

const partnerDetails = ({ lastPing: ping, ...partner }: OpsPartner) => ({
  'On its way': formatRupees(partner.onItsWayPaise),
  Deliveries: partner.totalDeliveries,
  Rating: partner.avgRating,
  Born: partner.dob,
  Vehicle: joined([partner.vehicleType, partner.vehicleNumber]),
  Licence: joined([partner.licenceNumber, partner.licenceExpiry], ', until '),
  Emergency: joined([
    partner.emergencyName,
    partner.emergencyRelation,
    partner.emergencyPhone,
  ]),
  'Last position':
    ping &&
    joined([
      `${ping.lat},${ping.lng}`,
      istTime(ping.at),
      ping.mocked && 'mocked',
    ]),
  'Deletion asked': istTime(partner.deletionRequestedAt),
  'Erasure waits for': joined(partner.erasureWaitsFor),
  Id: partner.id,
})

const list = (desk: Desk, query: OpsPartnerQuery) =>
  desk.showList(desk.ops.partners(query), partnerRow)

async function show(desk: Desk, name: PartnerName) {
  const partner = await desk.ops.partner(await desk.partnerId(name))
  await desk.show(partner, async () =>
    printDetails({ ...partnerRow(partner), ...partnerDetails(partner) }),
  )
}

async function adjust(
  desk: Desk,
  name: PartnerName,
  totalPaise: number,
  { reason }: { reason: string },
) {
  const id = await desk.partnerId(name)
  await desk.show(
    await desk.ops.adjustBalance(id, { totalPaise, reason }),
    `The balance is adjusted by ${formatRupeeChange(totalPaise)}.`,
  )
}

async function recordCash(desk: Desk, name: PartnerName, paise: number) {
  const balance = await desk.ops.recordCash(await desk.partnerId(name), paise)
  await desk.show(
    balance,
    `${formatRupees(paise)} is recorded; ${formatRupees(balance.cashToHandInPaise)} is left to hand in.`,
  )
}

async function makeClosingPayout(desk: Desk, name: PartnerName) {
  const payout = await desk.ops.makeClosingPayout(await desk.partnerId(name))
  await desk.show(payout, payoutStanding(payout))
}

export function addPartnerCommands(ops: Command) {
  const partners = ops
    .command('partners')
    .description('look up partners, and settle their money')
  const about = (name: string, description: string) =>
    partners
      .command(name)
      .description(description)
      .addArgument(partnerArgument())

  partners
    .command('list')
    .description('list partners, with why each gets no offers')
    .option('--online', 'only those who are online')
    .addOption(limitOption())
    .action(atDesk(list))

  about('show', 'show a partner').action(atDesk(show))

  about('adjust', 'add to a balance, or take from it')
    .argument('<rupees>', 'with a minus sign to take', readAs(signedRupees))
    .requiredOption('--reason <text>', 'shown to the partner')
    // "-₹40" is an amount. A truly unknown option is still one argument too many.
    .allowUnknownOption()
    .action(atDesk(adjust))

  about('cash', 'record cash that a partner has handed in')
    .argument('<rupees>', 'the amount', readAs(typedRupees))
    .action(atDesk(recordCash))

  about('closing-payout', 'pay out a whole balance, however small').action(
    atDesk(makeClosingPayout),
  )
}
