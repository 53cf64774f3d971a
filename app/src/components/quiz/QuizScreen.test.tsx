import { act, fireEvent, screen } from '@testing-library/react-native'

import * as TextModule from '@/components/ui/Text'
import { addAttempt, getAttempts } from '@/lib/quiz/attemptsStore'
import { TODAY, YESTERDAY } from '@test/factories/editions'
import { createAttempt, createQuiz, getSubmissions, serveQuiz } from '@test/factories/quizzes'
import { advanceTime, quitApp } from '@test/renderApp'
import { createQuizRuntime, renderLoadedApp } from '@test/renderQuiz'
import { pressControl } from '@test/userActions'

const QUIZ_URL = `/quizzes/quiz-${TODAY}`
const ENTRANCE_MS = 300
const REVEAL_MS = 2_400

async function renderQuiz(options = {}) {
  const runtime = createQuizRuntime(options)
  const router = await renderLoadedApp(runtime, QUIZ_URL)
  return { ...runtime, router }
}

async function chooseOption(name) {
  await advanceTime(ENTRANCE_MS)
  await pressControl(name)
}

async function answerQuestions(letters) {
  for (const letter of letters) {
    await chooseOption(`Option ${letter}`)
    await advanceTime(REVEAL_MS)
  }
}

afterEach(() => jest.restoreAllMocks())

describe('a question', () => {
  test('a wrong answer reveals the correct one', async () => {
    await renderQuiz()

    await chooseOption('Option B')

    expect(screen.getByRole('button', { name: 'Option B. Your answer' })).toBeDisabled()
    expect(screen.getByRole('button', { name: 'Option A. Correct' })).toBeDisabled()
  })

  test.each([
    ['Option A', 'playSuccess', 'Correct'],
    ['Option B', 'playError', 'Not quite. The answer is Option A.'],
  ])('%s calls %s and announces "%s"', async (option, hapticName, announcement) => {
    const { services } = await renderQuiz()

    await chooseOption(option)

    expect(services.haptics[hapticName]).toHaveBeenCalledTimes(1)
    expect(services.accessibility.announce).toHaveBeenLastCalledWith(announcement)
  })

  test('a double tap answers once', async () => {
    await renderQuiz()
    await advanceTime(ENTRANCE_MS)
    const option = screen.getByRole('button', { name: 'Option A' })

    act(() => {
      fireEvent.press(option)
      fireEvent.press(option)
    })
    await advanceTime(REVEAL_MS)

    expect(getAttempts()).toMatchObject([{ answers: [0] }])
    expect(screen.getByRole('heading', { name: 'Question 2 of 5' })).toBeOnTheScreen()
  })

  test('a tap while the next question is entering does not answer it', async () => {
    await renderQuiz()
    await answerQuestions('B')

    await pressControl('Option B')

    expect(getAttempts()).toMatchObject([{ answers: [1] }])
  })

  test('with a screen reader it advances only on Next', async () => {
    const runtime = createQuizRuntime()
    runtime.services.accessibility.isScreenReaderEnabled.mockResolvedValue(true)
    await renderLoadedApp(runtime, QUIZ_URL)
    await answerQuestions('A')
    expect(screen.getByText('Question text 1')).toBeOnTheScreen()

    await pressControl('Next question')

    expect(screen.getByText('Question text 2')).toBeOnTheScreen()
  })

  test('a void question gives the point and names no correct option', async () => {
    await renderQuiz({ quiz: createQuiz(TODAY, { voidIndex: 0 }) })

    await chooseOption('Option C')

    expect(screen.getByRole('button', { name: 'Option C. Point given' })).toBeOnTheScreen()
    expect(screen.queryByText('Correct')).toBeNull()
  })
})

describe('the timer', () => {
  test('a tick re-renders only the timer', async () => {
    const textSpy = jest.spyOn(TextModule, 'Text')
    await renderQuiz()
    await advanceTime(5_000)
    textSpy.mockClear()

    await advanceTime(1_000)

    expect(textSpy.mock.calls.map(([props]) => props.children)).toEqual([54])
  })

  test('an answer after 60 seconds still scores', async () => {
    await renderQuiz()
    await advanceTime(75_000)

    await chooseOption('Option A')

    expect(screen.getByRole('timer', { name: /^75 seconds so far/ })).toBeOnTheScreen()
    expect(getAttempts()).toMatchObject([{ score: 1 }])
  })

  test('the duration excludes reveals', async () => {
    await renderQuiz()

    for (const letter of 'ABADA') {
      await advanceTime(3_000 - ENTRANCE_MS)
      await answerQuestions(letter)
    }

    expect(screen.getByText('Done in 15 seconds')).toBeOnTheScreen()
  })
})

test('a restart resumes the attempt with its answers and time', async () => {
  const runtime = await renderQuiz()
  await answerQuestions('AB')
  await advanceTime(8_000 - 2 * ENTRANCE_MS)
  const [{ id }] = getAttempts()

  const nextRuntime = await quitApp(runtime)
  jest.advanceTimersByTime(600_000)
  await renderLoadedApp(nextRuntime, QUIZ_URL)

  expect(screen.getByText('Question text 3')).toBeOnTheScreen()
  // quitApp keeps the question open for 2 more seconds.
  expect(screen.getByRole('timer', { name: '50 seconds left' })).toBeOnTheScreen()
  expect(getAttempts()).toMatchObject([{ id, answers: [0, 1] }])
})

describe('the result', () => {
  test('shows the score, streak and new badge', async () => {
    await renderQuiz()

    await answerQuestions('ABADA')

    expect(screen.getByRole('heading', { name: 'You scored 4 out of 5' })).toBeOnTheScreen()
    expect(screen.getByRole('heading', { name: '1-day streak' })).toBeOnTheScreen()
    expect(screen.getByText('Your first quiz')).toBeOnTheScreen()
  })

  test('plays the badge haptic once, although the Quiz tab also shows the badge', async () => {
    const runtime = createQuizRuntime()
    await renderLoadedApp(runtime, '/quiz')
    await pressControl('Start the quiz')
    await answerQuestions('DDDAD')

    await advanceTime(1_000)
    await pressControl('Close')
    await advanceTime(1_000)

    expect(screen.getByText('Your first quiz')).toBeOnTheScreen()
    expect(runtime.services.haptics.playSuccess).toHaveBeenCalledTimes(1)
  })

  test('Share score opens the system sheet in one tap', async () => {
    const { services } = await renderQuiz()
    await answerQuestions('ABADA')

    await pressControl('Share score')

    expect(services.sharing.shareText).toHaveBeenCalledWith(
      'First Chai quiz, 8 Jan 2027\n4/5 in 2 seconds\n🟩🟩🟥🟩🟩\n1-day streak',
    )
  })

  test('reports a failure to share the image', async () => {
    const { services } = await renderQuiz()
    services.sharing.shareViewAsImage.mockRejectedValue(new Error('Capture failed'))
    await answerQuestions('ABADA')

    await pressControl('Share as an image')
    await pressControl('Share image')

    expect(screen.getByText('That couldn’t be shared')).toBeOnTheScreen()
  })

  test('the answer review links a question to its story', async () => {
    const { router } = await renderQuiz()
    await answerQuestions('ABADA')

    await pressControl('Review answers')
    await pressControl(/Headline 3/)

    expect(router.getPathname()).toBe(`/editions/${TODAY}/stories/${TODAY}-03`)
  })

  test('an attempt that is waiting to count is sent at the next launch', async () => {
    const runtime = await renderQuiz()
    runtime.server.onPost('/attempts').networkError()
    await answerQuestions('ABADA')
    expect(screen.getByText(/^Waiting to count.*23:59 IST/)).toBeOnTheScreen()

    const nextRuntime = await quitApp(runtime)
    serveQuiz(nextRuntime.server)
    await renderLoadedApp(nextRuntime, '/profile')

    expect(getSubmissions(nextRuntime.server)).toEqual([getSubmissions(runtime.server)[0]])
  })
})

describe('practice', () => {
  test('a past quiz is labelled before the first question', async () => {
    const quiz = createQuiz(YESTERDAY)

    await renderLoadedApp(createQuizRuntime({ quiz }), `/quizzes/${quiz.id}`)

    expect(screen.getByRole('heading', { name: 'This one’s for practice' })).toBeOnTheScreen()
    expect(screen.queryByText('Question text 1')).toBeNull()
  })

  test('a replay leaves the daily attempt unchanged', async () => {
    const dailyAttempt = createAttempt({ status: 'counted' })
    addAttempt(dailyAttempt)
    await renderQuiz()

    await pressControl('Start practice')
    await answerQuestions('D')

    expect(getAttempts()).toMatchObject([dailyAttempt, { isPractice: true, answers: [3] }])
  })
})

test('an unknown quiz shows the not-found state', async () => {
  const runtime = createQuizRuntime()
  const message = 'There is no quiz for that day'
  runtime.server.onGet('/quizzes/unknown').reply(404, { code: 'QUIZ_NOT_FOUND', message })

  await renderLoadedApp(runtime, '/quizzes/unknown')

  expect(screen.getByText('We didn’t publish one that day.')).toBeOnTheScreen()
})
