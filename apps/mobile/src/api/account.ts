import {
  type BankAccount,
  type BankAccountRequest,
  type Deletion,
  type DocumentType,
  type Inbox,
  type KycDocument,
  MINUTE,
  type Page,
  type Partner,
  type Profile,
} from '@delivery-partner/rules'
import { type Call, PAGE_SIZE } from './client'

export const accountApi = (call: Call) => ({
  partner: () => call<Partner>('GET /me'),
  changeProfile: (data: Partial<Profile>) =>
    call<Partner>('PATCH /me', { data }),
  setOnline: (isOnline: boolean) =>
    call<Partner>('PUT /me/online', { data: { isOnline } }),
  requestDeletion: () => call<Deletion>('DELETE /me'),
  signOut: () => call('POST /auth/sign-out'),

  documents: () => call<Page<KycDocument>>('GET /documents'),
  uploadDocument: (
    type: DocumentType,
    data: FormData,
    onProgress: (share: number) => void,
  ) =>
    call<KycDocument>(`POST /documents/${type}`, {
      data,
      timeout: 4 * MINUTE,
      onUploadProgress: ({ progress = 0 }) => onProgress(progress),
    }),

  bankAccounts: () => call<Page<BankAccount>>('GET /bank-accounts'),
  addBankAccount: (data: BankAccountRequest) =>
    call<BankAccount>('POST /bank-accounts', { data }),
  makePrimary: (id: string) =>
    call<BankAccount>(`POST /bank-accounts/${id}/primary`),
  deleteBankAccount: (id: string) => call(`DELETE /bank-accounts/${id}`),

  inbox: (cursor?: string) =>
    call<Inbox>('GET /notifications', { params: { cursor, limit: PAGE_SIZE } }),
  unreadCount: async () =>
    (await call<Inbox>('GET /notifications', { params: { limit: 1 } }))
      .unreadCount,
  markRead: (id: string) => call(`POST /notifications/${id}/read`),
  markAllRead: () => call('POST /notifications/read-all'),
})
