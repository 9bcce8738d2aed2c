import { type DocumentSide, limits } from '@delivery-partner/rules'
import { openAppSettings } from '@/device/links'
import { i18n } from '@/i18n'
import {
  type CaptureProblem,
  captureSide,
  type CaptureSource,
  useDocumentDraft,
} from '@/stores/document-draft.store'
import { useAction } from './use-action'

const KB = 1024
const MB = KB * KB

// Rounded up, so that a file just over the limit never reads as the limit.
const sizeText = (bytes: number) =>
  bytes < MB
    ? `${Math.ceil(bytes / KB)}\u00a0KB`
    : `${Math.ceil((bytes * 10) / MB) / 10}\u00a0MB`

const problemText = (problem: CaptureProblem) =>
  problem.status === 'too_large'
    ? i18n.t('kyc.problems.too_large', {
        size: sizeText(problem.bytes),
        limit: sizeText(limits.fileBytes),
      })
    : i18n.t(`kyc.problems.${problem.status}`)

export function useDocumentSide(side: DocumentSide) {
  const file = useDocumentDraft(({ files }) => files[side])
  const problem = useDocumentDraft(({ problems }) => problems[side])
  return {
    file,
    size: file && sizeText(file.bytes),
    problem: problem && problemText(problem),
    allowCamera: problem?.status === 'camera_denied' ? openAppSettings : null,
    capture: useAction((source: CaptureSource) => captureSide(side, source)),
  }
}
