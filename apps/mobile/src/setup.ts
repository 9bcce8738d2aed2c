import { config } from 'zod'

// Zod otherwise tries `new Function` as each schema is made: a breach of the
// web build's Content-Security-Policy, and slow on Hermes.
config({ jitless: true })
