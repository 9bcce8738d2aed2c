import { phone } from '../fakes/phone'
import { setImmediate as settled } from 'node:timers/promises'
import fc from 'fast-check'
import { startRing, stopRing } from '@/device/ringer'

const { audio, system } = phone

afterEach(stopRing)

it('loops through silent mode and over other sound', async () => {
  startRing()
  await settled()
  expect([...audio.playing]).toMatchObject([{ loop: true }])
  expect(audio.mode).toMatchObject({
    playsInSilentMode: true,
    interruptionMode: 'duckOthers',
  })
})

it('follows the last call, in any order and at any speed', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(fc.constantFrom(startRing, stopRing, settled)),
      fc.boolean(),
      async (steps, rings) => {
        for (const step of [...steps, rings ? startRing : stopRing]) {
          if (step === settled) await settled()
          else step()
        }
        await settled()
        expect(audio.playing.size).toBe(rings ? 1 : 0)
        expect(system.vibrating).toBe(rings)
      },
    ),
    { seed: 45 },
  ))

it('vibrates when sound is refused, and sounds the next time', async () => {
  audio.busy = true
  startRing()
  await settled()
  expect(system.vibrating).toBe(true)
  stopRing()
  audio.busy = false
  startRing()
  await settled()
  expect(audio.playing.size).toBe(1)
})
