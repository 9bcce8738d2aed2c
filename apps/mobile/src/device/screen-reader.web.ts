// A live region is heard only if it was in the page before its text changed.
const SETTLE_MS = 100
const KEPT_MS = 5000

const region = document.body.appendChild(document.createElement('div'))
region.id = 'announcements'
region.setAttribute('aria-live', 'assertive')
region.style.cssText =
  'position:fixed;top:0;width:1px;height:1px;overflow:hidden;clip-path:inset(50%)'

export function announce(text: string) {
  const line = document.createElement('p')
  line.textContent = text
  setTimeout(() => region.append(line), SETTLE_MS)
  setTimeout(() => line.remove(), KEPT_MS)
}
