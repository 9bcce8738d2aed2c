/** A whole list, read page by page. */
export async function everyItem(caller, path, limit = 100) {
  const items = []
  let cursor = ''
  while (cursor !== null) {
    const page = await caller.ok(`GET ${path}?limit=${limit}&cursor=${cursor}`)
    if (page.items.length > limit) throw new Error(`${path} ignored its limit`)
    items.push(...page.items)
    cursor = page.nextCursor
  }
  return items
}
