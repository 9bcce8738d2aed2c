import axe from 'axe-core'

function findLayoutFaults() {
  const SMALLEST_TARGET = 48
  const shown = (selector) =>
    [...document.querySelectorAll(selector)].filter(
      (part) => part.checkVisibility() && !part.closest('[aria-hidden=true]'),
    )
  const nameOf = (part) => part.ariaLabel ?? part.textContent
  const isSmall = (part) =>
    Math.min(part.offsetWidth, part.offsetHeight) < SMALLEST_TARGET
  const sticksOut = (text) =>
    !text.closest('[role=radiogroup]') &&
    (text.scrollWidth > text.clientWidth + 1 ||
      text.getBoundingClientRect().right > innerWidth)
  return [
    ...shown(
      'button, input, [role=tab], [role=radio], [role=switch], [role=checkbox]',
    )
      .filter(isSmall)
      .map((part) => `too small to tap: ${nameOf(part)}`),
    ...shown('div[dir=auto]')
      .filter(sticksOut)
      .map((text) => `cut off: ${nameOf(text)}`),
  ]
}

/** What axe finds on the screen, with any small target and any text cut off at the side. */
export async function faultsOn(page) {
  await page.evaluate(`if (!window.axe) { ${axe.source} }`)
  const { violations } = await page.evaluate(() => window.axe.run())
  return [
    ...violations.flatMap(({ id, nodes }) =>
      nodes.map(({ html }) => `${id}: ${html}`),
    ),
    ...(await page.evaluate(findLayoutFaults)),
  ]
}
