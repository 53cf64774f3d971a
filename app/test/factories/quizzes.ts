import { createProfile } from './account'
import { TODAY } from './editions'

const CORRECT_ANSWERS = [0, 1, 2, 3, 0]

/** Has "Question text 1" to "Question text 5", each with "Option A" to "Option D". */
export function createQuiz(date = TODAY, { voidIndex = -1 } = {}) {
  return {
    id: `quiz-${date}`,
    editionId: date,
    questions: CORRECT_ANSWERS.map((correctIndex, index) => ({
      id: `quiz-${date}-${index + 1}`,
      text: `Question text ${index + 1}`,
      options: ['Option A', 'Option B', 'Option C', 'Option D'],
      correctIndex,
      isVoid: index === voidIndex,
      storyId: `${date}-0${index + 1}`,
      storyHeadline: `Headline ${index + 1}`,
      sectionId: 'ai_tech',
    })),
  }
}

/** Scores 4: the third answer is wrong. */
export function createCountedAttempt({ date = TODAY, ...overrides } = {}) {
  return {
    id: `attempt-${date}`,
    quizId: `quiz-${date}`,
    date,
    answers: [0, 1, 0, 3, 0],
    score: 4,
    durationMs: 41_000,
    newBadges: [],
    ...overrides,
  }
}

/** A queued daily attempt. */
export function createAttempt(overrides = {}) {
  return createCountedAttempt({
    isPractice: false,
    status: 'queued',
    failure: null,
    hasUnseenBadges: false,
    ...overrides,
  })
}

/** Returns a handler for POST /attempts, which counts the attempt with a score of 4. */
export function createResultHandler(overrides = {}) {
  const result = { score: 4, counted: true, streak: { current: 1, best: 1 }, newBadges: [] }
  return ({ data }) => [200, { id: JSON.parse(data).id, ...result, ...overrides }]
}

export function getSubmissions(server) {
  return server.history.post
    .filter(({ url }) => url === '/attempts')
    .map(({ data }) => JSON.parse(data))
}

/** Mocks the quiz, attempt and profile routes. The first attempt counts and earns first_quiz. */
export function serveQuiz(server, { quiz = createQuiz(), profile = createProfile() } = {}) {
  const streak = { current: 1, best: 1 }
  const newBadges = ['first_quiz']
  server.onGet(`/quizzes/${quiz.id}`).reply(200, quiz)
  server.onGet('/users/me').reply(200, profile)
  server.onGet('/leagues').reply(200, [])
  server.onPost('/attempts').reply((request) => {
    const recentAttempts = [createCountedAttempt({ ...JSON.parse(request.data), newBadges })]
    server.onGet('/users/me').reply(200, { ...profile, streak, recentAttempts })
    return createResultHandler({ streak, newBadges })(request)
  })
}
