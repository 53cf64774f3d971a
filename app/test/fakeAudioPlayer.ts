/** A test reports native events through the callbacks in a session's `options`. */
export function createFakeAudioPlayer() {
  const sessions = []
  return {
    sessions,
    getLastSession: () => sessions.at(-1),
    startSession(options) {
      const session = {
        options,
        play: jest.fn(() => options.onStatusChange('playing')),
        pause: jest.fn(),
        seekTo: jest.fn(),
        setRate: jest.fn(),
        release: jest.fn(),
      }
      sessions.push(session)
      return session
    },
  }
}
