import { focusManager, onlineManager } from '@tanstack/react-query'

import { useAccountStore } from '@/lib/account/accountStore'
import { createTestRuntime } from '@test/createTestRuntime'
import { NICKNAME_REFUSAL } from '@test/factories/account'
import { YESTERDAY } from '@test/factories/editions'
import { createAttempt, createResultHandler, getSubmissions } from '@test/factories/quizzes'

import { addAttempt, findAttempt, useAttemptsStore } from './attemptsStore'
import { flushAttemptQueue } from './queue'
import { startQueueScheduler } from './queueScheduler'

let runtime
let stopScheduler

async function queueAttempts(...attempts) {
  attempts.forEach((overrides) => addAttempt(createAttempt(overrides)))
  await jest.advanceTimersByTimeAsync(0)
}

function getSubmittedIds() {
  return getSubmissions(runtime.server).map(({ id }) => id)
}

beforeEach(async () => {
  useAttemptsStore.reset()
  useAccountStore.setState({ isOnboarded: true, nickname: 'early_bird' })
  runtime = createTestRuntime()
  runtime.server.onPost('/attempts').reply(createResultHandler())
  stopScheduler = startQueueScheduler(runtime)
  await jest.advanceTimersByTimeAsync(0)
})

afterEach(() => stopScheduler())

test('sends an attempt as soon as it is queued', async () => {
  await queueAttempts({ id: 'daily' })

  expect(getSubmissions(runtime.server)).toEqual([
    { id: 'daily', quizId: 'quiz-2027-01-08', answers: [0, 1, 0, 3, 0], durationMs: 41_000 },
  ])
})

test('does not send an unfinished attempt', async () => {
  await queueAttempts({ status: 'playing', answers: [0] })

  await flushAttemptQueue(runtime)

  expect(getSubmittedIds()).toEqual([])
})

test('concurrent flushes send an attempt once', async () => {
  addAttempt(createAttempt({ id: 'daily' }))

  await Promise.all([flushAttemptQueue(runtime), flushAttemptQueue(runtime)])

  expect(getSubmittedIds()).toEqual(['daily'])
})

test.each([
  ['status 429', (route) => route.reply(429, { code: 'RATE_LIMITED', message: 'Wait' })],
  ['status 503', (route) => route.reply(503, { code: 'UNAVAILABLE', message: 'Wait' })],
  ['a timeout', (route) => route.timeout()],
  ['a network error', (route) => route.networkError()],
  ['a captive portal page', (route) => route.reply(200, '<h1>Sign in</h1>')],
  ['a captive portal page with status 403', (route) => route.reply(403, '<h1>Sign in</h1>')],
  ['a captive portal JSON body', (route) => route.reply(200, { captive: true })],
])('retries after %s', async (_, mockFailure) => {
  mockFailure(runtime.server.onPost('/attempts'))
  await queueAttempts({ id: 'daily' })
  expect(findAttempt('daily').status).toBe('queued')
  runtime.server.onPost('/attempts').reply(createResultHandler())

  await jest.advanceTimersByTimeAsync(2_000)

  expect(findAttempt('daily')).toMatchObject({ status: 'counted', failure: null })
})

test('doubles the retry delay up to 30 seconds', async () => {
  const startTime = Date.now()
  const requestSeconds = []
  runtime.server.onPost('/attempts').reply(() => {
    requestSeconds.push((Date.now() - startTime) / 1_000)
    return [502]
  })

  await queueAttempts({})
  await jest.advanceTimersByTimeAsync(100_000)

  expect(requestSeconds).toEqual([0, 2, 6, 14, 30, 60, 90])
})

describe('after a network error', () => {
  async function queueWhileUnreachable(...attempts) {
    onlineManager.setOnline(false)
    runtime.server.onPost('/attempts').networkError()
    await queueAttempts(...attempts)
    runtime.server.resetHistory()
    runtime.server.onPost('/attempts').reply(createResultHandler({ counted: false }))
  }

  test.each([
    ['reconnect', () => onlineManager.setOnline(true)],
    ['foreground', () => focusManager.setFocused(true)],
  ])('resends on %s without waiting for the timer', async (_, emitEvent) => {
    await queueWhileUnreachable({ id: 'daily' })

    emitEvent()
    await jest.advanceTimersByTimeAsync(0)

    expect(getSubmittedIds()).toEqual(['daily'])
  })

  test('sends the newest daily attempt first and practice last', async () => {
    await queueWhileUnreachable(
      { id: 'practice', isPractice: true },
      { id: 'yesterday', date: YESTERDAY },
      { id: 'today' },
    )

    await flushAttemptQueue(runtime)

    expect(getSubmittedIds()).toEqual(['today', 'yesterday', 'practice'])
  })

  test('a stopped scheduler does not retry', async () => {
    await queueWhileUnreachable({})

    stopScheduler()
    await jest.advanceTimersByTimeAsync(60_000)

    expect(getSubmittedIds()).toEqual([])
  })
})

test('holds back practice while the daily attempt is failing', async () => {
  runtime.server.onPost('/attempts').timeout()

  await queueAttempts({ id: 'daily' }, { id: 'practice', isPractice: true })
  await jest.advanceTimersByTimeAsync(2_000)

  expect(getSubmittedIds()).toEqual(['daily', 'daily'])
})

test('a refused attempt keeps its reason and does not block the next one', async () => {
  const failure = { code: 'QUIZ_NOT_FOUND', message: 'There is no quiz for that day' }
  runtime.server.resetHandlers()
  runtime.server.onPost('/attempts').replyOnce(404, failure)
  runtime.server.onPost('/attempts').replyOnce(createResultHandler())

  await queueAttempts({ id: 'first' }, { id: 'second', date: YESTERDAY })

  expect(findAttempt('first')).toMatchObject({ status: 'refused', failure })
  expect(findAttempt('second').status).toBe('counted')
})

test.each([
  [422, NICKNAME_REFUSAL],
  [401, { code: 'DEVICE_REVOKED', message: 'Moved to another phone' }],
])('an account refusal with status %i stays queued without retries', async (status, body) => {
  runtime.server.onPost('/attempts').reply(status, body)

  await queueAttempts({ id: 'daily' })
  await jest.advanceTimersByTimeAsync(60_000)

  expect(getSubmittedIds()).toEqual(['daily'])
  expect(findAttempt('daily').status).toBe('queued')
})

test('resends when the nickname changes', async () => {
  runtime.server.onPost('/attempts').reply(422, NICKNAME_REFUSAL)
  await queueAttempts({ id: 'daily' })
  runtime.server.onPost('/attempts').reply(createResultHandler())

  useAccountStore.setState({ nickname: 'night_owl' })
  await jest.advanceTimersByTimeAsync(0)

  expect(findAttempt('daily').status).toBe('counted')
})
