export const notificationKinds = [
  'new_order',
  'order_update',
  'kyc',
  'payout',
  'general',
] as const
export type NotificationKind = (typeof notificationKinds)[number]

/**
 * What partners are told, by `messageKey`. A notification's `refId` is the
 * order, document, payout or bank account that it is about. Notices with a
 * `{{document}}` also carry `documentType`, for translating the name.
 */
export const notices = {
  offer_made: {
    kind: 'new_order',
    title: 'New order: {{amount}}, {{slot}}',
    body: 'From {{pickup}} to {{drop}}',
  },
  order_ready: {
    kind: 'order_update',
    title: 'Ready for pickup',
    body: 'Order {{code}} is packed and waiting for you.',
  },
  order_cancelled: {
    kind: 'order_update',
    title: 'Order {{code}} cancelled',
    body: 'Reason: {{reason}}',
  },
  order_compensated: {
    kind: 'order_update',
    title: 'Order {{code}} cancelled',
    body: 'You get {{amount}} for your time. Reason: {{reason}}',
  },
  order_corrected: {
    kind: 'order_update',
    title: 'Order {{code}} changed',
    body: 'Check the address, phone and payment before you deliver.',
  },
  order_unlocked: {
    kind: 'order_update',
    title: 'Order {{code}} unlocked',
    body: 'You can enter the customer’s code again.',
  },
  document_approved: {
    kind: 'kyc',
    title: '{{document}} approved',
    body: 'Nothing more is needed for this document.',
  },
  document_rejected: {
    kind: 'kyc',
    title: '{{document}} rejected',
    body: 'Upload it again. Reason: {{reason}}',
  },
  licence_expired: {
    kind: 'kyc',
    title: 'Your driving licence has expired',
    body: 'Upload the renewed licence to take orders again.',
  },
  offline_for_kyc: {
    kind: 'kyc',
    title: 'You are now offline',
    body: 'All your documents must be approved before you take orders.',
  },
  offline_for_bank: {
    kind: 'general',
    title: 'You are now offline',
    body: 'You need a verified bank account to take orders.',
  },
  bank_verified: {
    kind: 'general',
    title: 'Bank account verified',
    body: 'Payouts can go to the account ending {{last4}}.',
  },
  bank_failed: {
    kind: 'general',
    title: 'Bank account not verified',
    body: 'Check the details of the account ending {{last4}} and add it again.',
  },
  balance_adjusted: {
    kind: 'general',
    title: 'Balance adjusted: {{amount}}',
    body: 'Reason: {{reason}}',
  },
  cash_recorded: {
    kind: 'general',
    title: 'Cash received',
    body: 'The {{amount}} that you handed in is recorded.',
  },
  payout_closing: {
    kind: 'payout',
    title: 'Closing payout',
    body: 'Your whole balance of {{amount}} goes to the account ending {{last4}}.',
  },
  payout_processing: {
    kind: 'payout',
    title: 'Payout on its way',
    body: '{{amount}} is being sent to the account ending {{last4}}.',
  },
  payout_completed: {
    kind: 'payout',
    title: 'Payout completed',
    body: '{{amount}} was paid into the account ending {{last4}}.',
  },
  payout_failed: {
    kind: 'payout',
    title: 'Payout failed',
    body: '{{amount}} is back in your balance. Reason: {{reason}}',
  },
} as const satisfies Record<
  string,
  { kind: NotificationKind; title: string; body: string }
>

export type NoticeKey = keyof typeof notices

/** A notice in English, in the shape of a Notification. */
export function wordNotice(
  messageKey: NoticeKey,
  params: Record<string, string>,
) {
  const { kind, title, body } = notices[messageKey]
  const fill = (template: string) =>
    template.replace(/{{(\w+)}}/g, (_, name: string) => params[name] ?? '')
  return { kind, messageKey, params, title: fill(title), body: fill(body) }
}
