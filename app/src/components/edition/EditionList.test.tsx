import { act, fireEvent, screen } from '@testing-library/react-native'

import { usePreferencesStore } from '@/lib/preferences/preferencesStore'
import { addAttempt } from '@/lib/quiz/attemptsStore'
import { createTestRuntime } from '@test/createTestRuntime'
import {
  createEdition,
  createMarketClose,
  createMover,
  TODAY,
  YESTERDAY,
} from '@test/factories/editions'
import { createAttempt } from '@test/factories/quizzes'
import { createCorrection } from '@test/factories/reading'
import { advanceTime, renderApp } from '@test/renderApp'
import { renderEdition } from '@test/renderEdition'
import { pressControl } from '@test/userActions'

function listHeadlines() {
  return screen.getAllByText(/^Headline/).map((element) => element.props.children)
}

describe('stories', () => {
  test('omit hidden sections', async () => {
    usePreferencesStore.setState({ hiddenSections: ['ai_tech', 'stock_market'] })

    await renderEdition()

    expect(listHeadlines()).toEqual(['Headline 3', 'Headline 4'])
    expect(screen.queryByText('Stock Market')).toBeNull()
  })

  test('are filtered by a section chip', async () => {
    await renderEdition()

    fireEvent.press(screen.getByRole('radio', { name: 'Stock Market' }))

    expect(listHeadlines()).toEqual(['Headline 5', 'Headline 6'])
  })

  test('of one section lead to the next section', async () => {
    await renderEdition()
    fireEvent.press(screen.getByRole('radio', { name: 'AI & Tech' }))

    fireEvent.press(screen.getByRole('button', { name: 'Next: Product & Business' }))

    expect(listHeadlines()).toEqual(['Headline 3', 'Headline 4'])
  })

  test('of the selected section open first in the swipe reader', async () => {
    await renderEdition()
    await pressControl('Product & Business', 'radio')

    await pressControl('Switch to swipe cards')

    expect(listHeadlines()).toEqual(['Headline 3'])
  })

  test('open once on a double tap', async () => {
    const { router } = await renderEdition()
    const card = screen.getByRole('button', { name: /Headline 1/ })
    act(() => {
      fireEvent.press(card)
      fireEvent.press(card)
    })

    await pressControl('Back')

    expect(router.getPathname()).toBe('/')
  })

  test('open their source in the in-app browser', async () => {
    const { services } = await renderEdition()

    fireEvent.press(screen.getAllByRole('link', { name: 'Read on Deccan Ledger' })[1])

    expect(services.links.openInAppBrowser).toHaveBeenCalledWith('https://example.com/2')
  })
})

describe('markets', () => {
  test('give India and the US their own trading dates', async () => {
    const marketCloses = [
      createMarketClose(),
      createMarketClose({ index: 'SPX', tradingDate: '2027-01-06' }),
    ]

    await renderEdition(createEdition(TODAY, { marketCloses }))

    expect(screen.getByText('India at close, Thursday, 7 January')).toBeOnTheScreen()
    expect(screen.getByText('US at close, Wednesday, 6 January')).toBeOnTheScreen()
  })

  test('date a close that is older than the rest of its market', async () => {
    const marketCloses = [
      createMarketClose({ index: 'SENSEX', tradingDate: '2027-01-06' }),
      createMarketClose(),
    ]

    await renderEdition(createEdition(TODAY, { marketCloses }))

    expect(screen.getByText(/^As of/)).toHaveTextContent('As of Wed 6 Jan')
  })

  test('show each missing close as unavailable', async () => {
    await renderEdition()

    expect(screen.getAllByText('Unavailable')).toHaveLength(4)
  })

  test('show missing movers as unavailable', async () => {
    await renderEdition()

    fireEvent.press(screen.getByRole('radio', { name: 'US' }))

    expect(screen.getByText('US movers are unavailable for this brief.')).toBeOnTheScreen()
  })

  test.each([
    [1.34, 'Up 1.34%'],
    [-3.37, 'Down 3.37%'],
    [0, 'Unchanged'],
  ])('label a move of %d as "%s"', async (changePct, expectedLabel) => {
    await renderEdition(createEdition(TODAY, { movers: [createMover({ changePct })] }))

    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen()
  })

  test('open the source of a mover', async () => {
    const { services } = await renderEdition()

    fireEvent.press(screen.getByRole('link', { name: /Narmada Motors/ }))

    expect(services.links.openInAppBrowser).toHaveBeenCalledWith('https://example.com/narmada')
  })

  test.each([
    [null, 'Awaiting review'],
    [`${TODAY}T03:12:00Z`, 'Reviewed 8:42 am IST'],
  ])('with reviewedAt %s show "%s"', async (reviewedAt, expectedText) => {
    const edition = createEdition()
    edition.sections[2].reviewedAt = reviewedAt

    await renderEdition(edition)

    expect(screen.getByText(/review/i)).toHaveTextContent(expectedText)
  })

  test('show a correction with its time', async () => {
    await renderEdition(createEdition(TODAY, { marketCorrections: [createCorrection()] }))

    expect(screen.getByText('Correction, 8:42 am IST')).toBeOnTheScreen()
    expect(screen.getByText('The figure is ₹2,340 crore.')).toBeOnTheScreen()
  })
})

describe('the caught-up card', () => {
  test('opens the quiz', async () => {
    const { router } = await renderEdition()

    fireEvent.press(screen.getByRole('button', { name: 'Take the quiz' }))
    await advanceTime()

    expect(router.getPathname()).toBe(`/quizzes/quiz-${TODAY}`)
  })

  test('gives the score once the quiz is played', async () => {
    addAttempt(createAttempt({ status: 'counted', score: 4 }))

    await renderEdition()

    expect(screen.getByText('You scored 4 out of 5 today. See you tomorrow.')).toBeOnTheScreen()
  })

  test('offers no quiz when the edition has none', async () => {
    await renderEdition(createEdition(TODAY, { quizId: null }))

    expect(screen.getByRole('heading', { name: 'You’re caught up' })).toBeOnTheScreen()
    expect(screen.queryByRole('button', { name: 'Take the quiz' })).toBeNull()
  })

  test('calls the quiz of a past edition practice', async () => {
    await renderEdition(createEdition(YESTERDAY), `/editions/${YESTERDAY}`)

    expect(screen.getByText(/This quiz is for practice/)).toBeOnTheScreen()
  })
})

describe('a link to an edition', () => {
  test('goes back to Today', async () => {
    const { router } = await renderEdition(createEdition(YESTERDAY), `/editions/${YESTERDAY}`)

    fireEvent.press(screen.getByRole('button', { name: 'Back' }))

    expect(router.getPathname()).toBe('/')
  })

  test('with an impossible date is not found', async () => {
    await renderEdition(createEdition(), '/editions/2027-02-30')

    expect(screen.getByRole('heading', { name: 'Nothing at this link' })).toBeOnTheScreen()
  })

  test('that was never published says so', async () => {
    const runtime = createTestRuntime()
    runtime.server
      .onGet('/editions/2026-01-01')
      .reply(404, { code: 'EDITION_NOT_FOUND', message: '' })

    await renderApp(runtime, '/editions/2026-01-01')

    expect(await screen.findByText('No brief for that day')).toBeOnTheScreen()
  })
})
