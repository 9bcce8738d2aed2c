import { fileURLToPath } from 'node:url'

// `src/` and the bundled `dist/` are siblings, so these hold from either.
const beside = (path: string) => fileURLToPath(new URL(path, import.meta.url))

export const migrationsFolder = beside('../migrations')
export const webAppFolder = beside('../../mobile/dist')
