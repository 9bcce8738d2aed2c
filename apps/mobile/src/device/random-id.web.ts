const hexDigits = (count: number) =>
  Array.from(crypto.getRandomValues(new Uint8Array(count)), (byte) =>
    (byte % 16).toString(16),
  ).join('')

// `crypto.randomUUID` is missing from a page served over plain http.
export const randomId = () =>
  'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x+/g, (run) =>
    hexDigits(run.length),
  )
