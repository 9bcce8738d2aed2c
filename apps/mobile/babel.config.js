// A browser runs worklets in place, so it needs no second copy of their source.
const webWorklets = [
  'react-native-worklets/plugin',
  { omitNativeOnlyData: true, substituteWebPlatformChecks: true },
]

module.exports = (api) => ({
  presets: [
    ['babel-preset-expo', { jsxImportSource: 'nativewind' }],
    'nativewind/babel',
  ],
  plugins: api.caller((caller) => caller?.platform === 'web')
    ? [webWorklets]
    : [],
})
