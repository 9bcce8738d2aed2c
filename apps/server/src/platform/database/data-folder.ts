import { join } from 'node:path'
import { PlainError } from '../plain-error'

export const clusterFolder = (dataDir: string) => join(dataDir, 'database')

/** Says where the server that holds the folder listens. */
export const addressFile = (dataDir: string) => join(dataDir, 'address')

export class FolderLocked extends PlainError {
  constructor(dataDir: string) {
    super(
      `The data folder ${dataDir} is locked: another server is using it. Stop that one, or set DATA_DIR.`,
    )
  }
}
