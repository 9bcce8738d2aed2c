import {
  deletionSchema,
  onlineRequest,
  pageOf,
  partnerSchema,
  profileChangeRequest,
} from '@delivery-partner/rules'
import { opsPartnerQuery, opsPartnerSchema } from '@delivery-partner/rules/ops'
import type { Router } from '../platform/http/router'
import { requestDeletion } from './deletion'
import { setOnline } from './go-online'
import { listOpsPartners, readOpsPartner } from './ops-view'
import { partnerView, sharedPartnerReader } from './partners'
import { changeProfile } from './profile'

export function partnerRoutes({ partner, operations, platform }: Router) {
  const readPartner = sharedPartnerReader(platform)

  partner.read(
    'GET /me',
    { summary: 'The signed-in partner', reply: partnerSchema },
    async (context, { partnerId }) =>
      partnerView(context, await readPartner(partnerId)),
  )

  partner.write(
    'PATCH /me',
    {
      summary: 'Change the profile',
      body: profileChangeRequest,
      reply: partnerSchema,
    },
    async (work, { partnerId, body }) =>
      partnerView(work, await changeProfile(work, partnerId, body)),
  )

  partner.write(
    'PUT /me/online',
    {
      summary: 'Go online or offline',
      body: onlineRequest,
      reply: partnerSchema,
    },
    (work, { partnerId, body }) => setOnline(work, partnerId, body.isOnline),
  )

  partner.write(
    'DELETE /me',
    { summary: 'Ask for the account to be deleted', reply: deletionSchema },
    (work, { partnerId }) => requestDeletion(work, partnerId),
  )

  operations.read(
    'GET /ops/partners',
    {
      summary: 'List partners',
      query: opsPartnerQuery,
      reply: pageOf(opsPartnerSchema),
    },
    (context, { query }) => listOpsPartners(context, query),
  )

  operations.read(
    'GET /ops/partners/:id',
    {
      summary: 'A partner, and why they get no offers',
      reply: opsPartnerSchema,
    },
    (context, { id }) => readOpsPartner(context, id),
  )
}
