import type {
  Handover,
  HandoverRequest,
  HistoryQuery,
  Offer,
  Order,
  OrderSummary,
  Page,
  PingsReply,
  PingsRequest,
  ProblemRequest,
  RejectRequest,
  StepRequest,
} from '@delivery-partner/rules'
import { type Call, PAGE_SIZE } from './client'

export const deliveriesApi = (call: Call) => ({
  sendPings: (data: PingsRequest) =>
    call<PingsReply>('POST /locations', { data }),

  openOffer: () => call<{ offer: Offer | null }>('GET /offer'),
  accept: (id: string) => call<Order>(`POST /orders/${id}/accept`),
  reject: (id: string, data: RejectRequest) =>
    call(`POST /orders/${id}/reject`, { data }),

  activeOrder: () => call<{ order: Order | null }>('GET /orders/active'),
  order: (id: string) => call<Order>(`GET /orders/${id}`),
  history: (query: HistoryQuery) =>
    call<Page<OrderSummary>>('GET /orders', {
      params: { ...query, limit: PAGE_SIZE },
    }),

  takeStep: (id: string, data: StepRequest, idempotencyKey: string) =>
    call<Order>(`POST /orders/${id}/status`, { data, idempotencyKey }),
  handOver: (id: string, data: HandoverRequest, idempotencyKey: string) =>
    call<Handover>(`POST /orders/${id}/otp`, { data, idempotencyKey }),
  resendCode: (id: string, idempotencyKey: string) =>
    call<Order>(`POST /orders/${id}/otp/resend`, { idempotencyKey }),
  reportProblem: (id: string, data: ProblemRequest) =>
    call<Order>(`POST /orders/${id}/problem`, { data }),
})
