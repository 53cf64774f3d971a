export function createProfile(overrides = {}) {
  return {
    id: '5b0e4f0c-6c1d-4c5e-9a57-0d6f3f1b2a11',
    nickname: 'early_bird',
    streak: { current: 0, best: 0 },
    badges: [],
    quizzesPlayed: 0,
    perfectRun: 0,
    recentAttempts: [],
    hasRecoveryCode: false,
    ...overrides,
  }
}

export const NICKNAME_REFUSAL = {
  code: 'INVALID_NICKNAME',
  message: 'Choose a nickname without offensive words',
}

/** Accepts every nickname except "rude_word". */
export function serveNicknameChanges(server) {
  server.onPut('/users/me').reply(({ data }) => {
    const { nickname } = JSON.parse(data)
    return nickname === 'rude_word' ? [422, NICKNAME_REFUSAL] : [200, createProfile({ nickname })]
  })
}
