import stringLength from 'fast-string-width'
import { markdownTable } from 'markdown-table'
import type { Pages } from './client'
import { jsonText, plainText, printLine } from './terminal'

type Cell = string | number | null | undefined

/** Headings, and what goes under each. */
export type Row = Record<string, Cell>

const cellText = (cell: Cell) => plainText(String(cell ?? ''))

export function printTable(rows: Row[]) {
  const [first] = rows
  if (!first) return
  const cells = rows.map((row) => Object.values(row).map(cellText))
  console.log(markdownTable([Object.keys(first), ...cells], { stringLength }))
}

/** One thing's details, a line for each that it has. */
export function printDetails(row: Row) {
  const details = Object.entries(row).filter(([, cell]) => cellText(cell))
  const width = Math.max(...details.map(([label]) => label.length))
  for (const [label, cell] of details)
    printLine(`${label.padEnd(width)}  ${cell}`)
}

async function printJsonList<Item>(pages: Pages<Item>) {
  let before = '['
  for await (const page of pages) {
    process.stdout.write(`${before}\n${page.map(jsonText).join(',\n')}`)
    before = ','
  }
  console.log(before === '[' ? '[]' : '\n]')
}

export const createOutput = (asJson: boolean) => ({
  /** The server's reply as JSON, or else in words or however `view` prints it. */
  async show(reply: unknown, view: string | (() => Promise<void>)) {
    if (asJson) console.log(jsonText(reply))
    else if (typeof view === 'string') printLine(view)
    else await view()
  },

  /** Prints each page as it comes, so a long list takes no more memory. */
  async showList<Item>(
    pages: Pages<Item>,
    toRow: (item: Item) => Row | Promise<Row>,
  ) {
    if (asJson) return printJsonList(pages)
    let isEmpty = true
    for await (const page of pages) {
      printTable(await Promise.all(page.map(toRow)))
      isEmpty = false
    }
    if (isEmpty) printLine('None.')
  },
})
