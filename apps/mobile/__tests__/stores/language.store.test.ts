async function launch({ phone, saved }) {
  jest.resetModules()
  jest.doMock('expo-localization', () => ({
    getLocales: () => [{ languageCode: phone }],
  }))
  const storage = require('@react-native-async-storage/async-storage')
  if (saved) await storage.setItem('language', saved)

  const { languageReady, setLanguage } = require('@/stores/language.store')
  await languageReady
  return { i18n: require('@/i18n').i18n, setLanguage, storage }
}

test.each([
  ['hi', 'hi'],
  ['mr', 'en'],
])('a phone set to %s starts in %s', async (phone, language) => {
  const { i18n } = await launch({ phone })
  expect(i18n.language).toBe(language)
})

test('a chosen language is still there at the next launch', async () => {
  const { setLanguage, storage } = await launch({ phone: 'en' })
  setLanguage('hi')
  const saved = await storage.getItem('language')

  const { i18n } = await launch({ phone: 'en', saved })
  expect(i18n.t('common.back')).toBe('वापस')
})

test('damaged storage does not hold up the launch', async () => {
  const { i18n } = await launch({ phone: 'hi', saved: '{"sta' })
  expect(i18n.language).toBe('hi')
})
