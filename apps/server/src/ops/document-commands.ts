import { mkdir, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import {
  documentRules,
  documentSides,
  type DocumentStatus,
  documentStatuses,
  type DocumentType,
  documentTypes,
} from '@delivery-partner/rules'
import type { DocumentReview } from '@delivery-partner/rules/ops'
import { Argument, type Command } from 'commander'
import { PlainError } from '../platform/plain-error'
import { ownedList, partnerArgument, type PartnerName } from './arguments'
import { everyItem } from './client'
import { atDesk, type Desk, type OwnedFilters } from './desk'
import { istTime } from './wording'

async function findDocument(desk: Desk, name: PartnerName, type: DocumentType) {
  const partnerId = await desk.partnerId(name)
  const documents = await everyItem(desk.ops.documents({ partnerId }))
  const document = documents.find((held) => held.type === type)
  if (!document || document.status === 'not_uploaded')
    throw new PlainError(`This partner has not uploaded ${type}.`)
  return document
}

const list = async (desk: Desk, filters: OwnedFilters<DocumentStatus>) =>
  desk.showList(
    desk.ops.documents(await desk.ownedQuery(filters)),
    async (document) => ({
      Partner: await desk.ownerOf(document),
      Document: document.type,
      Number: document.numberMasked,
      Status: document.status,
      Submitted: istTime(document.submittedAt),
      Reason: document.rejectionReason,
    }),
  )

async function save(
  desk: Desk,
  name: PartnerName,
  type: DocumentType,
  { folder }: { folder: string },
) {
  const document = await findDocument(desk, name, type)
  if (!document.frontFileId)
    throw new PlainError('This document’s files were erased after its review.')
  await mkdir(folder, { recursive: true, mode: 0o700 })
  const saved: string[] = []
  for (const side of documentSides) {
    const fileId = document[`${side}FileId`]
    if (!fileId) continue
    const { bytes, contentType } = await desk.ops.documentFile(fileId)
    const ending = contentType === 'application/pdf' ? 'pdf' : 'jpg'
    const owner = 'id' in name ? name.id : name.phone
    const file = join(folder, `${owner}-${type}-${side}.${ending}`)
    await writeFile(file, bytes, { mode: 0o600 })
    saved.push(file)
  }
  await desk.show(saved, `Saved ${saved.join(' and ')}`)
}

const review =
  (status: DocumentReview['status']) =>
  async (
    desk: Desk,
    name: PartnerName,
    type: DocumentType,
    { reason }: { reason?: string },
  ) => {
    const { id } = await findDocument(desk, name, type)
    await desk.show(
      await desk.ops.reviewDocument(id, { status, rejectionReason: reason }),
      `${documentRules[type].name} ${status}.`,
    )
  }

export function addDocumentCommands(ops: Command) {
  const documents = ops.command('documents').description('review KYC documents')
  const about = (name: string, description: string) =>
    documents
      .command(name)
      .description(description)
      .addArgument(partnerArgument())
      .addArgument(new Argument('<type>', 'which one').choices(documentTypes))

  ownedList(documents, 'list documents', documentStatuses).action(atDesk(list))

  about('save', 'save a document’s files, to look at')
    .option('--folder <folder>', 'where to put them', '.data/documents')
    .action(atDesk(save))

  about('approve', 'approve a document').action(atDesk(review('approved')))

  about('reject', 'reject a document')
    .requiredOption('--reason <text>', 'shown to the partner')
    .action(atDesk(review('rejected')))
}
