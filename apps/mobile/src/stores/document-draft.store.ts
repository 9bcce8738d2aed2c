import type { DocumentSide, DocumentType } from '@delivery-partner/rules'
import { create } from 'zustand'
import { createJSONStorage, persist } from 'zustand/middleware'
import {
  discardFile,
  pickFile,
  recoverPhoto,
  takePhoto,
} from '@/device/document-capture'
import type { CapturedFile, CaptureResult } from '@/device/document-file'
import { storage } from '@/device/storage'

export type CaptureSource = 'camera' | 'file'
export type CaptureProblem = Exclude<
  CaptureResult,
  { status: 'ready' | 'cancelled' }
>

interface Draft {
  subject: { partnerId: string; type: DocumentType } | null
  files: Partial<Record<DocumentSide, CapturedFile>>
  problems: Partial<Record<DocumentSide, CaptureProblem>>
}

const NO_DRAFT: Draft = { subject: null, files: {}, problems: {} }

/**
 * The pictures of the document being uploaded. They are stored because Android
 * may close the app for the camera, which must not cost the side taken before.
 * The number stays out, as an Aadhaar number is never stored.
 */
export const useDocumentDraft = create(
  persist(() => NO_DRAFT, {
    name: 'document-draft',
    storage: createJSONStorage(() => storage),
    skipHydration: true,
  }),
)
const { getState, setState } = useDocumentDraft

export function dropDraft() {
  Object.values(getState().files).forEach(discardFile)
  setState(NO_DRAFT)
}

export function openDraft(partnerId: string, type: DocumentType) {
  const { subject } = getState()
  if (subject?.partnerId === partnerId && subject.type === type) return
  dropDraft()
  setState({ subject: { partnerId, type } })
}

/** A try that fails leaves the side's earlier picture in place. */
function receive(side: DocumentSide, result: CaptureResult) {
  const { files, problems } = getState()
  if (result.status === 'ready') {
    if (files[side]) discardFile(files[side])
    setState({
      files: { ...files, [side]: result.file },
      problems: { ...problems, [side]: undefined },
    })
  } else if (result.status !== 'cancelled')
    setState({ problems: { ...problems, [side]: result } })
}

export async function captureSide(side: DocumentSide, source: CaptureSource) {
  const { subject } = getState()
  if (!subject) return
  const capture = source === 'camera' ? takePhoto : pickFile
  const result = await capture({ documentType: subject.type, side })
  if (getState().subject === subject) receive(side, result)
  else if (result.status === 'ready') discardFile(result.file)
}

/** The document whose upload Android interrupted. Any other leftover is deleted. */
export async function resumeDraft(partnerId: string) {
  const outlivedScreens = getState().subject !== null
  if (!outlivedScreens) await useDocumentDraft.persist.rehydrate()
  const recovered = await recoverPhoto()
  if (recovered) receive(recovered.purpose.side, recovered.result)

  const { subject } = getState()
  if (subject?.partnerId === partnerId && (outlivedScreens || recovered))
    return subject.type
  if (subject || recovered) dropDraft()
  return null
}
