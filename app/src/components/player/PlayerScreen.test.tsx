import { act, fireEvent, screen, within } from '@testing-library/react-native'
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils'

import * as TextModule from '@/components/ui/Text'
import { usePreferencesStore } from '@/lib/preferences/preferencesStore'
import { createTestRuntime } from '@test/createTestRuntime'
import { createEdition, serveEditions, TODAY } from '@test/factories/editions'
import { advanceTime, quitApp, renderApp } from '@test/renderApp'
import { pressControl } from '@test/userActions'

let runtime
let audioPlayer

beforeEach(() => {
  runtime = createTestRuntime()
  audioPlayer = runtime.services.audioPlayer
  serveEditions(runtime.server)
})

function reportStatus(status) {
  act(() => audioPlayer.getLastSession().options.onStatusChange(status))
}

function reportPosition(positionSec) {
  act(() => audioPlayer.getLastSession().options.onPositionChange(positionSec))
}

async function openPlayer() {
  await renderApp(runtime)
  await screen.findByText(/^Listen in/)
  await pressControl(/Listen in/)
}

async function playUntil(positionSec) {
  await openPlayer()
  reportStatus('playing')
  reportPosition(positionSec)
}

describe('entry points', () => {
  test('the listen card excludes hidden sections from the duration', async () => {
    usePreferencesStore.setState({ hiddenSections: ['ai_tech'] })
    await renderApp(runtime)

    expect(await screen.findByText('Listen in 5 min')).toBeOnTheScreen()
  })

  test('an edition without audio says that it is on its way', async () => {
    serveEditions(runtime.server, [createEdition(TODAY, { audio: null })])
    await renderApp(runtime)

    expect(await screen.findByText('Audio is on its way')).toBeOnTheScreen()
  })

  test('audio that is attached later appears without a refresh', async () => {
    serveEditions(runtime.server, [createEdition(TODAY, { audio: null })])
    await renderApp(runtime)
    await screen.findByText('Audio is on its way')
    serveEditions(runtime.server)

    await advanceTime(61_000)

    expect(screen.getByText('Listen in 7 min')).toBeOnTheScreen()
  })

  test('the swipe reader’s header plays the episode', async () => {
    usePreferencesStore.setState({ readerMode: 'swipe' })
    await renderApp(runtime)
    await screen.findByText('Headline 1')

    await pressControl('Listen')

    expect(audioPlayer.getLastSession().options.uri).toBe(createEdition().audio.url)
  })

  test('"Listen from here" shows audible time and plays from the story', async () => {
    usePreferencesStore.setState({ hiddenSections: ['ai_tech'] })
    await renderApp(runtime, `/editions/${TODAY}/stories/${TODAY}-04`)
    await screen.findByText('Starts at 1:17')

    await pressControl(/Listen from here/)

    expect(audioPlayer.getLastSession().options.startSec).toBe(207)
  })

  test('a story in a hidden section explains why it cannot play', async () => {
    usePreferencesStore.setState({ hiddenSections: ['ai_tech'] })
    await renderApp(runtime, `/editions/${TODAY}/stories/${TODAY}-01`)

    expect(await screen.findByText('You’ve hidden AI & Tech in Settings')).toBeOnTheScreen()
  })
})

describe('Player', () => {
  test.each([
    [2, 'Good morning. Here’s your brief.'],
    [80, 'Headline 2'],
    [140, 'Headline 3'],
    [270, 'How the markets closed, and what moved'],
    [420, 'That’s the whole brief.'],
  ])('at %d s shows "%s"', async (positionSec, expected) => {
    await playUntil(positionSec)

    expect(screen.getByText(expected)).toBeOnTheScreen()
  })

  test('a chapter row seeks to its start', async () => {
    await playUntil(20)

    await pressControl('Chapters')
    await pressControl(/Stock Market/)

    expect(audioPlayer.getLastSession().seekTo.mock.calls).toEqual([[270]])
  })

  test('the speed sheet sets the rate', async () => {
    await playUntil(20)

    await pressControl('Playback speed, 1×')
    await pressControl('1.5×', 'radio')

    expect(audioPlayer.getLastSession().setRate.mock.calls).toEqual([[1.5]])
  })

  test('dragging the scrubber seeks once, in audible time', async () => {
    usePreferencesStore.setState({ hiddenSections: ['product_business'] })
    await playUntil(20)
    fireEvent(screen.getByRole('adjustable'), 'layout', { nativeEvent: { layout: { width: 290 } } })
    await advanceTime()

    act(() =>
      fireGestureHandler(getByGestureTestId('scrubber-drag'), [{ x: 20 }, { x: 90 }, { x: 150 }]),
    )

    expect(audioPlayer.getLastSession().seekTo.mock.calls).toEqual([[280]])
  })

  test('a screen reader adjusts the scrubber', async () => {
    await playUntil(31)
    const scrubber = screen.getByRole('adjustable', { name: 'Playback position' })

    fireEvent(scrubber, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } })

    expect(scrubber).toHaveAccessibilityValue({ text: '1 minute 1 second of 7 minutes 0 seconds' })
  })

  test('shows buffering until audio plays', async () => {
    await openPlayer()
    expect(screen.getByText('Buffering…')).toBeOnTheScreen()

    reportStatus('playing')

    expect(screen.queryByText('Buffering…')).toBeNull()
  })

  test('retries a failure from the same position', async () => {
    await playUntil(100)
    reportStatus('failed')

    await pressControl('Try again')

    expect(audioPlayer.sessions[1].options.startSec).toBe(100)
  })

  test('explains a stall while offline without a download', async () => {
    await playUntil(100)
    act(() => runtime.services.network.setState({ isConnected: false }))
    expect(screen.queryByText(/this episode isn’t downloaded/)).toBeNull()

    reportStatus('buffering')

    expect(screen.getByText(/this episode isn’t downloaded/)).toBeOnTheScreen()
  })

  test('a second of progress re-renders only the three time labels, once each', async () => {
    const textSpy = jest.spyOn(TextModule, 'Text')
    await playUntil(20)
    textSpy.mockClear()

    for (const positionSec of [20.25, 20.5, 20.75, 21]) reportPosition(positionSec)

    const renderedTexts = textSpy.mock.calls.map(([props]) => props.children)
    textSpy.mockRestore()
    expect(renderedTexts).toEqual(['6:39 left', '0:21', '−6:39'])
  })
})

describe('mini player', () => {
  async function restartAfterListening() {
    await playUntil(150)
    await pressControl('Playback speed, 1×')
    await pressControl('1.25×', 'radio')
    await renderApp(await quitApp(runtime))
  }

  test('returns after a restart without loading audio', async () => {
    await restartAfterListening()

    const miniPlayer = within(screen.getByLabelText('Now playing'))
    expect(miniPlayer.getByText('Product & Business')).toBeOnTheScreen()
    expect(miniPlayer.getByText('4:30 left')).toBeOnTheScreen()
    expect(audioPlayer.sessions).toHaveLength(1)
  })

  test('resumes at the saved position and speed', async () => {
    await restartAfterListening()

    await pressControl('Play')

    expect(audioPlayer.sessions[1].options).toMatchObject({ startSec: 150, rate: 1.25 })
  })

  test('stops the audio when dismissed', async () => {
    await playUntil(150)
    await pressControl('Close')

    await pressControl('Close player')

    expect(screen.queryByLabelText('Now playing')).toBeNull()
    expect(audioPlayer.getLastSession().release).toHaveBeenCalledTimes(1)
  })
})
