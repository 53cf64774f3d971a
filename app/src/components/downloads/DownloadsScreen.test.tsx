import { act, screen } from '@testing-library/react-native'

import { createTestRuntime } from '@test/createTestRuntime'
import { serveEditions, YESTERDAY } from '@test/factories/editions'
import { createDownload, createEpisode } from '@test/factories/episodes'
import { advanceTime, quitApp, renderApp } from '@test/renderApp'
import { pressControl } from '@test/userActions'

const episode = createEpisode()

let runtime
let files

beforeEach(() => {
  runtime = createTestRuntime()
  files = runtime.services.episodeFiles
  serveEditions(runtime.server)
})

describe('download toggle', () => {
  beforeEach(async () => {
    await renderApp(runtime)
    await screen.findByText(/^Listen in/)
    await pressControl('Download episode', 'switch')
  })

  test('shows progress', () => {
    act(() => files.requests[0].onProgress(episode.byteCount / 4))

    expect(screen.getByRole('button', { name: 'Cancel download' })).toHaveAccessibilityValue({
      text: 'Downloading, 25%',
    })
  })

  test('cancels the request', async () => {
    await pressControl('Cancel download')

    expect(files.requests[0].signal.aborted).toBe(true)
    expect(screen.getByRole('switch', { name: 'Download episode' })).not.toBeChecked()
  })

  test('resets with a message after a failure', async () => {
    files.requests[0].reject(new Error('Connection reset'))
    await advanceTime()

    expect(screen.getByText(/^Download failed/)).toBeOnTheScreen()
    expect(screen.getByRole('switch', { name: 'Download episode' })).not.toBeChecked()
  })

  test('deletes a complete download only after confirmation', async () => {
    files.requests[0].resolve(episode.byteCount)
    await advanceTime()

    await pressControl('Download episode', 'switch')
    expect(files.fileNames.size).toBe(1)

    await pressControl('Delete download')
    expect(files.fileNames.size).toBe(0)
  })
})

describe('with two downloads', () => {
  beforeEach(async () => {
    createDownload(runtime, createEpisode(YESTERDAY))
    jest.setSystemTime(new Date('2027-01-09T08:00:00+05:30'))
    createDownload(runtime)
    await renderApp(runtime, '/settings/downloads')
  })

  test('lists sizes and days left, newest first', () => {
    expect(screen.getAllByText(/ MB/).map((text) => text.props.children)).toEqual([
      '2 episodes, 10.1 MB',
      '5.0 MB, 14 days left',
      '5.0 MB, 13 days left',
    ])
  })

  test('deletes one', async () => {
    await pressControl('Delete Thursday, 7 January')

    expect([...files.fileNames]).toEqual([`${episode.id}.mp3`])
    expect(screen.getByText('1 episode, 5.0 MB')).toBeOnTheScreen()
  })

  test('deletes all', async () => {
    await pressControl(/Delete all downloads/)
    await pressControl('Delete all')

    expect([...files.fileNames]).toEqual([])
    expect(screen.getByText('No downloads')).toBeOnTheScreen()
  })
})

test('a failed automatic download is listed and can be retried', async () => {
  runtime.services.network.setState({ isWifi: true })
  await renderApp(runtime, '/settings/downloads')
  await screen.findByText('Downloading, 0%')
  files.requests[0].reject(new Error('Connection reset'))
  await advanceTime()

  await pressControl(/Download failed/)

  expect(files.requests.map((request) => request.url)).toEqual([episode.url, episode.url])
})

test('a download whose edition is not cached plays offline with its chapters', async () => {
  const archiveEpisode = createEpisode('2026-12-28')
  createDownload(runtime, archiveEpisode)
  runtime.services.network.setState({ isConnected: false })
  await renderApp(runtime)
  await renderApp(await quitApp(runtime), '/settings/downloads')

  await pressControl(/14 days left/)
  await pressControl('Chapters')
  await pressControl(/Product & Business/)

  const session = runtime.services.audioPlayer.getLastSession()
  expect(session.options.uri).toBe(`file:///${archiveEpisode.id}.mp3`)
  expect(session.seekTo.mock.calls).toEqual([[140]])
})
