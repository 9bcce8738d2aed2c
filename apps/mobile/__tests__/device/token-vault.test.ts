import { phone } from '../fakes/phone'
import { tokenVault } from '@/device/token-vault'

const { storage, system } = phone

beforeEach(() => void (system.os = 'ios'))

it('reads tokens on a locked phone, whatever an earlier install left', async () => {
  storage.keychain.set('tokens', { text: 'old', level: 'when unlocked' })
  await tokenVault.write('first')
  await tokenVault.write('second')
  system.locked = true
  expect(await tokenVault.read()).toBe('second')
  await tokenVault.clear()
  expect(await tokenVault.read()).toBeNull()
})

it('wipes tokens that outlived a reinstall', async () => {
  await tokenVault.write('old')
  storage.items.clear()
  expect(await tokenVault.read()).toBeNull()
  expect(storage.keychain.size).toBe(0)
})

it.each(['unreadable', 'keychainUnreadable'])(
  'throws while %s, and loses nothing',
  async (fault) => {
    await tokenVault.write('kept')
    storage[fault] = true
    await expect(tokenVault.read()).rejects.toThrow('unreadable')
    storage[fault] = false
    expect(await tokenVault.read()).toBe('kept')
  },
)

it('does not let a read wipe the very first write', async () => {
  const [, read] = await Promise.all([
    tokenVault.write('first'),
    tokenVault.read(),
  ])
  expect(read).toBe('first')
})

it('saves refreshed tokens when ordinary storage is full', async () => {
  await tokenVault.write('first')
  storage.full = true
  await tokenVault.write('refreshed')
  expect(await tokenVault.read()).toBe('refreshed')
})
