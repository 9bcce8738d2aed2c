import { documentStatuses, documentTypes } from '@delivery-partner/rules'
import { index, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core'
import { partnerRef } from '../partners/tables'
import { idColumn, instant, sealed } from '../platform/database/columns'

export const documents = pgTable(
  'documents',
  {
    id: idColumn(),
    partnerId: partnerRef().notNull(),
    type: text({ enum: documentTypes }).notNull(),
    frontFileId: uuid(),
    backFileId: uuid(),
    numberMasked: text(),
    status: text({ enum: documentStatuses }).notNull().default('not_uploaded'),
    rejectionReason: text(),
    submittedAt: instant(),
    reviewedAt: instant(),
  },
  (table) => [
    uniqueIndex('one_document_of_each_type').on(table.partnerId, table.type),
    index('documents_by_status').on(table.status, table.id),
  ],
)

export const documentFiles = pgTable(
  'document_files',
  {
    id: idColumn(),
    documentId: uuid()
      .notNull()
      .references(() => documents.id, { onDelete: 'cascade' }),
    contentType: text().notNull(),
    content: sealed().notNull(),
  },
  (table) => [index('files_by_document').on(table.documentId)],
)
