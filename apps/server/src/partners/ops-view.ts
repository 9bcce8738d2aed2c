import type { OpsPartnerQuery } from '@delivery-partner/rules/ops'
import { eq } from 'drizzle-orm'
import { hindrancesAt } from '../dispatch/eligibility'
import { presence } from '../locations/tables'
import type { Context } from '../platform/context'
import { namesThatHold } from '../platform/database/columns'
import { mapPage, matching, readPage } from '../platform/database/paging'
import { found } from '../platform/refusal'
import { dutyBlocksOf, partnerView } from './partners'
import { partners } from './tables'

const select = ({ db, now }: Context) =>
  db
    .select({
      id: partners.id,
      partner: partners,
      seen: presence,
      hindrances: namesThatHold(hindrancesAt(now)),
    })
    .from(partners)
    .leftJoin(presence, eq(presence.partnerId, partners.id))

type Row = Awaited<ReturnType<typeof select>>[number]

function lastPingOf({
  lat,
  lng,
  pingAt,
  accuracyM,
  mocked,
}: NonNullable<Row['seen']>) {
  if (lat === null || lng === null || pingAt === null) return null
  return { lat, lng, accuracyM, mocked, at: pingAt }
}

const view = (context: Context, { partner, seen, hindrances }: Row) => ({
  ...partnerView(context, partner),
  lastPing: seen && lastPingOf(seen),
  notOfferedBecause: [...dutyBlocksOf(partner), ...hindrances],
})

export const readOpsPartner = async (context: Context, id: string) =>
  view(context, found(await select(context).where(eq(partners.id, id))))

export async function listOpsPartners(
  context: Context,
  query: OpsPartnerQuery,
) {
  const page = await readPage(
    select(context),
    partners.id,
    query,
    matching(partners.phone, query.phone),
    matching(partners.isOnline, query.online),
  )
  return mapPage(page, (row) => view(context, row))
}
