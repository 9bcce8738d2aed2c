export function onBackKey(handle: () => void) {
  const listener = ({ key }: KeyboardEvent) => {
    if (key === 'Escape') handle()
  }
  // An open dropdown takes this event at the document, before it gets here.
  window.addEventListener('keyup', listener)
  return () => window.removeEventListener('keyup', listener)
}
