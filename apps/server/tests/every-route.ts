import {
  documentForm,
  sampleAccount,
  sampleOrder,
  sampleProfile,
  shop,
} from '../testing/samples'

/** Each operation in the OpenAPI document, with who may call it. */
export async function documentedRoutes(server) {
  const { paths } = await server.anyone.ok('GET /openapi.json')
  return Object.entries(paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, operation]) => ({
      ...operation,
      line: `${method.toUpperCase()} ${path}`,
      caller: Object.keys(operation.security?.[0] ?? {})[0] ?? 'anyone',
    })),
  )
}

/** A partner with one of everything, and a well-formed request about them for any route. */
export async function partnerWithEverything(server) {
  const partner = await server.onlinePartner(shop)
  const { bankAccountId, phone, refreshToken } = partner
  const cash = { paymentMethod: 'cod', codAmountPaise: 500_00 }
  await server.orderAt('delivered', partner, { ...cash, basePaise: 900_00 })
  const order = await server.orderAt('out_for_delivery', partner)
  const payout = { amountPaise: 100_00, bankAccountId }
  const listed = async (path) => (await partner.ok(`GET ${path}`)).items
  const document = (await listed('/documents')).find(
    ({ type }) => type === 'pan',
  )
  const ids = {
    partners: partner.id,
    orders: order.id,
    documents: document.id,
    files: document.frontFileId,
    'bank-accounts': bankAccountId,
    payouts: (await partner.ok('POST /payouts', payout)).id,
    notifications: (await listed('/notifications'))[0].id,
  }

  const at = new Date(server.now()).toISOString()
  const reason = 'The road is shut'
  const partnerIds = [partner.id]
  const { dropAddress, dropLat, dropLng, customerName, customerPhone } = order
  const bodies = {
    'POST /auth/otp/send': { phone },
    'POST /auth/otp/verify': { phone, code: '123456' },
    'POST /auth/refresh': { refreshToken },
    'PATCH /me': sampleProfile,
    'PUT /me/online': { isOnline: true },
    'POST /documents/{type}': documentForm('driving_licence', {
      licenceExpiry: sampleProfile.licenceExpiry,
    }),
    'POST /bank-accounts': sampleAccount('000123456789'),
    'POST /locations': {
      // A time from the future counts as now, so this is always the newest ping.
      pings: [{ ...shop, accuracyM: 8, at: order.slotEnd, mocked: false }],
      announced: [ids.notifications],
    },
    'POST /orders/{id}/reject': { reason: 'other', text: reason },
    'POST /orders/{id}/status': {
      status: 'picked_up',
      at,
      ...shop,
      overrideReason: reason,
    },
    'POST /orders/{id}/problem': { reason: 'other', text: reason },
    'POST /orders/{id}/otp': { code: order.deliveryOtp, cashCollected: true },
    'POST /payouts': payout,
    'POST /ops/orders': sampleOrder({
      ...cash,
      code: null,
      partnerIds: null,
      offerAt: at,
    }),
    'PATCH /ops/orders/{id}': {
      ...cash,
      dropAddress,
      dropLat,
      dropLng,
      customerName,
      customerPhone,
    },
    'POST /ops/orders/{id}/offer': { partnerIds },
    'POST /ops/orders/{id}/status': { status: 'packing' },
    'POST /ops/orders/{id}/cancel': {
      reason,
      compensationPaise: 20_00,
      redispatch: false,
    },
    'POST /ops/orders/{id}/rating': { stars: 4 },
    'POST /ops/partners/{id}/adjustments': { totalPaise: 10_00, reason },
    'POST /ops/partners/{id}/cash-deposits': { amountPaise: 1_00 },
    'POST /ops/documents/{id}/review': {
      status: 'rejected',
      rejectionReason: reason,
    },
    'POST /ops/bank-accounts/{id}/review': { status: 'verified' },
    'POST /ops/payouts/{id}/status': {
      status: 'failed',
      failureReason: reason,
    },
  }

  function requestFor({ line, requestBody }) {
    if (requestBody && !bodies[line])
      throw new Error(`Add a sample body for ${line}`)
    return {
      line: line
        .replace('{type}', 'driving_licence')
        .replace(/([\w-]+)\/{id}/, (_, things) => `${things}/${ids[things]}`),
      body: bodies[line],
    }
  }
  return { partner, ids, requestFor }
}
