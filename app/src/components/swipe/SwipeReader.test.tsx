import { act, screen } from '@testing-library/react-native'
import { State } from 'react-native-gesture-handler'
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils'

import { usePreferencesStore } from '@/lib/preferences/preferencesStore'
import { setCurrentCardId } from '@/lib/reading/positionStore'
import { TODAY, YESTERDAY } from '@test/factories/editions'
import { advanceTime, quitApp, renderApp } from '@test/renderApp'
import { renderEdition } from '@test/renderEdition'
import { pressControl } from '@test/userActions'

beforeEach(() => {
  usePreferencesStore.setState({ readerMode: 'swipe' })
})

async function dragCard(translationX, finalState = State.END) {
  fireGestureHandler(getByGestureTestId('card-swipe'), [
    { state: State.BEGAN },
    { state: State.ACTIVE },
    { state: finalState, translationX, velocityX: 0 },
  ])
  await advanceTime()
}

/** Fails when more than one card is exposed to screen readers. */
function expectCurrentHeadline(headline) {
  expect(screen.getByText(/^Headline/)).toHaveTextContent(headline)
}

test('a swipe to the left shows the next card', async () => {
  await renderEdition()

  await dragCard(-400)

  expectCurrentHeadline('Headline 2')
})

test('a swipe that the system cancels keeps the card', async () => {
  await renderEdition()

  await dragCard(-400, State.CANCELLED)

  expectCurrentHeadline('Headline 1')
})

test('the previous button goes back one card', async () => {
  setCurrentCardId(TODAY, `${TODAY}-03`)
  await renderEdition()

  await pressControl('Previous card')

  expectCurrentHeadline('Headline 2')
})

test('a press of the Today tab returns to the first card', async () => {
  setCurrentCardId(TODAY, 'end')
  await renderEdition()

  await pressControl('Today', 'tab')

  expectCurrentHeadline('Headline 1')
})

test('a change of card is announced', async () => {
  const { services } = await renderEdition()

  await pressControl('Next card')

  expect(services.accessibility.announce).toHaveBeenCalledWith('2 of 6. Headline 2')
})

test('the market card shows closes and movers', async () => {
  setCurrentCardId(TODAY, 'markets')

  await renderEdition()

  expect(screen.getByText('27,018.35')).toBeOnTheScreen()
  expect(screen.getByText('Narmada Motors')).toBeOnTheScreen()
})

test('the last card offers the quiz', async () => {
  setCurrentCardId(TODAY, `${TODAY}-06`)
  await renderEdition()

  await pressControl('Next card')

  expect(screen.getByRole('button', { name: 'Take the quiz' })).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: 'Next card' })).toBeDisabled()
})

describe('the position', () => {
  test('survives a restart', async () => {
    const runtime = await renderEdition()
    await pressControl('Next card')

    await renderApp(await quitApp(runtime))

    expectCurrentHeadline('Headline 2')
  })

  test('survives a change of mode', async () => {
    await renderEdition()
    await pressControl('Next card')

    await pressControl('Switch to list')
    await pressControl('Switch to swipe cards')

    expectCurrentHeadline('Headline 2')
  })

  test('stays on its story when an earlier section is hidden', async () => {
    setCurrentCardId(TODAY, `${TODAY}-04`)
    await renderEdition()

    act(() => void usePreferencesStore.setState({ hiddenSections: ['ai_tech'] }))

    expectCurrentHeadline('Headline 4')
    expect(screen.getByRole('heading', { name: '2 of 4' })).toBeOnTheScreen()
  })

  test('belongs to one edition', async () => {
    setCurrentCardId(YESTERDAY, 'end')

    await renderEdition()

    expectCurrentHeadline('Headline 1')
  })
})
