import {
  documentSchema,
  documentTypes,
  pageOf,
  pageQuery,
} from '@delivery-partner/rules'
import {
  documentReviewRequest,
  opsDocumentQuery,
} from '@delivery-partner/rules/ops'
import { z } from 'zod'
import type { Context } from '../platform/context'
import { type OwnedQuery, readOwnedPage } from '../platform/database/paging'
import type { Router } from '../platform/http/router'
import { readDocumentFile, reviewDocument } from './review'
import { documents } from './tables'
import { uploadDocument } from './upload'
import { readUploadForm, uploadForm } from './upload-form'

const pageOfDocuments = ({ db }: Context, query: OwnedQuery) =>
  readOwnedPage(db.select().from(documents), documents, query)

export function kycRoutes({ partner, operations, platform }: Router) {
  partner.read(
    'GET /documents',
    {
      summary: 'The five KYC documents',
      query: pageQuery,
      reply: pageOf(documentSchema),
    },
    (context, { partnerId, query }) =>
      pageOfDocuments(context, { ...query, partnerId }),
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
    (context, { query }) => pageOfDocuments(context, query),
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
