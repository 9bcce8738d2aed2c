import { palettes } from '@/theme/colors'

function luminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map((pair) => {
    const level = parseInt(pair, 16) / 255
    return level <= 0.04045 ? level / 12.92 : ((level + 0.055) / 1.055) ** 2.4
  })
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue
}

function contrast(...colors) {
  const levels = colors.map((color) => luminance(color) + 0.05)
  return Math.max(...levels) / Math.min(...levels)
}

const tints = ['accentTint', 'successTint', 'warningTint', 'dangerTint']
const groundsByText = {
  ink: ['page', 'card', 'fill', ...tints],
  muted: ['page', 'card', 'fill', ...tints],
  accentInk: ['page', 'card', 'accentTint'],
  success: ['page', 'card', 'successTint'],
  warning: ['page', 'card', 'warningTint'],
  danger: ['page', 'card', 'dangerTint'],
  onAccent: ['accent'],
  onSolid: ['successSolid', 'dangerSolid'],
}

test.each(Object.entries(palettes))(
  '%s text keeps a contrast of 4.5',
  (_, palette) => {
    const faint = Object.entries(groundsByText).flatMap(([text, grounds]) =>
      grounds
        .filter((ground) => contrast(palette[text], palette[ground]) < 4.5)
        .map((ground) => `${text} on ${ground}`),
    )
    expect(faint).toEqual([])
  },
)
