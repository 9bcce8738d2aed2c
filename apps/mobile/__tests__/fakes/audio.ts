const fresh = () => ({
  mode: null,
  /** As during a phone call. */
  busy: false,
  /** The players that can be heard. */
  playing: new Set(),
})

export const audio = {
  ...fresh(),
  reset: () => Object.assign(audio, fresh()),
  endProcess: () => audio.playing.clear(),
}

function createAudioPlayer() {
  let released = false
  const whileHeld = (act) => () => {
    if (released) throw new Error('The player was released')
    act()
  }
  const player = {
    loop: false,
    play: whileHeld(() => {
      if (audio.busy) throw new Error('The audio session cannot start')
      audio.playing.add(player)
    }),
    pause: whileHeld(() => audio.playing.delete(player)),
    // Takes it off the library's list, and does not silence it.
    remove: whileHeld(() => {}),
    release: () => (released = true),
  }
  return player
}

export const audioModules = {
  'expo-audio': () => ({
    createAudioPlayer,
    setAudioModeAsync: async (mode) => void (audio.mode = mode),
  }),
}
