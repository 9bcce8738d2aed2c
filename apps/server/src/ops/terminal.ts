// What a terminal would obey, or what would reorder or break a line.
const NOT_TEXT = /[\p{Cc}\p{Bidi_Control}\p{Zl}\p{Zp}]/gu

/** One line that is only text. Its escapes are JSON's, so JSON keeps its value. */
export const plainText = (text: string) =>
  text.replace(
    NOT_TEXT,
    (mark) => `\\u${mark.charCodeAt(0).toString(16).padStart(4, '0')}`,
  )

export const printLine = (line: string) => console.log(plainText(line))

export const printFailure = (line: string) => {
  console.error(plainText(line))
  process.exitCode = 1
}

export const jsonText = (value: unknown) =>
  JSON.stringify(value, null, 2).split('\n').map(plainText).join('\n')

/** Ends quietly when whatever reads the output, such as `head`, has had enough. */
export function endWithReader() {
  process.stdout.on('error', (error: NodeJS.ErrnoException) => {
    if (error.code !== 'EPIPE') printFailure(error.message)
    process.exit()
  })
}
