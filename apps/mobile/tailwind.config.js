const { palettes } = require('./src/theme/colors')

const kebab = (name) => name.replace(/[A-Z]/g, '-$&').toLowerCase()

const variables = (palette) =>
  Object.fromEntries(
    Object.entries(palette).map(([name, value]) => [`--${kebab(name)}`, value]),
  )

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['./src/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  // The variables below follow the system. With 'media', NativeWind throws in
  // a browser whenever the style sheet arrives after the script.
  darkMode: 'class',
  theme: {
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(
        Object.keys(palettes.light)
          .map(kebab)
          .map((name) => [name, `var(--${name})`]),
      ),
    },
  },
  plugins: [
    ({ addBase }) =>
      addBase({
        ':root': variables(palettes.light),
        '@media (prefers-color-scheme: dark)': {
          ':root': variables(palettes.dark),
        },
      }),
  ],
}
