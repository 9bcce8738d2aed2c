import { documentSchema, documentTypes, pageOf } from '@delivery-partner/rules'
import {
  documentReviewRequest,
  opsDocumentQuery,
} from '@delivery-partner/rules/ops'
import { z } from 'zod'
import { readOwnedPage } from '../platform/database/paging'
import type { Router } from '../platform/http/router'
import { listDocuments } from './documents'
import { readDocumentFile, reviewDocument } from './review'
import { documents } from './tables'
import { uploadDocument } from './upload'
import { readUploadForm, uploadForm } from './upload-form'

export function kycRoutes({ partner, operations, platform }: Router) {
  partner.read(
    'GET /documents',
    { summary: 'The five KYC documents', reply: pageOf(documentSchema) },
    async (context, { partnerId }) => ({
      items: await listDocuments(context, partnerId),
      nextCursor: null,
    }),
  )

  partner.write(
    'POST /documents/:type',
    {
      summary: 'Upload a document, or upload it again',
      params: z.object({ type: z.enum(documentTypes) }),
      body: uploadForm,
      reply: documentSchema,
      options: {
        preValidation: readUploadForm,
        schema: { consumes: ['multipart/form-data'] },
      },
    },
    (work, { partnerId, type, body }) =>
      uploadDocument(work, partnerId, type, body),
  )

  operations.read(
    'GET /ops/documents',
    {
      summary: 'List documents',
      query: opsDocumentQuery,
      reply: pageOf(documentSchema),
    },
    ({ db }, { query }) =>
      readOwnedPage(db.select().from(documents), documents, query),
  )

  operations.write(
    'POST /ops/documents/:id/review',
    {
      summary: 'Approve or reject a document',
      body: documentReviewRequest,
      reply: documentSchema,
    },
    (work, { id, body }) => reviewDocument(work, id, body),
  )

  operations.handle(
    'GET /ops/files/:id',
    { summary: 'Download a document’s front or back, by its file id' },
    async ({ id }, _, reply) => {
      const { contentType, bytes } = await readDocumentFile(
        platform.context(),
        id,
      )
      reply.type(contentType).header('content-disposition', 'attachment')
      return bytes
    },
  )
}
