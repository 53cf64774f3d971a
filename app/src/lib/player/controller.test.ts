import AsyncStorage from '@react-native-async-storage/async-storage'
import { onlineManager } from '@tanstack/react-query'

import { useAccountStore } from '@/lib/account/accountStore'
import { deleteDownload } from '@/lib/downloads/actions'
import { useDownloadsStore } from '@/lib/downloads/downloadsStore'
import { extractEpisode } from '@/lib/episodes/episode'
import { usePreferencesStore } from '@/lib/preferences/preferencesStore'
import { clearLocalData, resetStores } from '@/lib/runtime/lifecycle'
import { createTestRuntime } from '@test/createTestRuntime'
import { TODAY, YESTERDAY } from '@test/factories/editions'
import {
  cacheEdition,
  createCorrectedEdition,
  createDownload,
  createEpisode,
} from '@test/factories/episodes'

import { dismissPlayer, pausePlayback, playEpisode } from './controller'
import { playerFeature } from './feature'
import { usePlaybackStore, usePlayerStore } from './playerStore'
import { skipBack, skipForward } from './position'

const episode = createEpisode()
const FILE_URI = `file:///${episode.id}.mp3`

let runtime
let audioPlayer

beforeEach(() => {
  resetStores()
  runtime = createTestRuntime()
  audioPlayer = runtime.services.audioPlayer
})

async function startEpisode(requestedEpisode = episode) {
  playEpisode(runtime, requestedEpisode)
  await jest.advanceTimersByTimeAsync(0)
  return audioPlayer.getLastSession()
}

async function playUntil(positionSec) {
  const session = await startEpisode()
  session.options.onStatusChange('playing')
  session.options.onPositionChange(positionSec)
  return session
}

async function reportStatus(status) {
  audioPlayer.getLastSession().options.onStatusChange(status)
  await jest.advanceTimersByTimeAsync(0)
}

describe('starting', () => {
  test('streams an episode with its lock-screen metadata', async () => {
    expect((await startEpisode()).options).toMatchObject({
      uri: episode.url,
      metadata: { title: 'Friday, 8 January', artist: 'First Chai', artwork: episode.artworkUrl },
      startSec: 0,
      rate: 1,
    })
  })

  test('two rapid requests start one session', async () => {
    playEpisode(runtime, episode)
    await startEpisode()

    expect(audioPlayer.sessions).toHaveLength(1)
  })

  test('a pause during the file lookup starts no session', async () => {
    playEpisode(runtime, episode)
    pausePlayback()
    await jest.advanceTimersByTimeAsync(0)

    expect(audioPlayer.sessions).toEqual([])
  })

  test('another edition replaces the session and plays from its start', async () => {
    const firstSession = await playUntil(100)
    const archiveEpisode = createEpisode(YESTERDAY)

    const session = await startEpisode(archiveEpisode)

    expect(firstSession.release).toHaveBeenCalledTimes(1)
    expect(session.options).toMatchObject({ uri: archiveEpisode.url, startSec: 0 })
  })

  test('a dismissed episode resumes at its position', async () => {
    await playUntil(100)
    dismissPlayer()

    expect((await startEpisode()).options.startSec).toBe(100)
  })

  test('a finished episode replays from the start', async () => {
    const session = await playUntil(419)
    session.options.onEnd()

    await startEpisode()

    expect(audioPlayer.sessions[1].options.startSec).toBe(0)
  })
})

describe('source', () => {
  test('is the downloaded file', async () => {
    createDownload(runtime)

    expect((await startEpisode()).options.uri).toBe(FILE_URI)
  })

  test('is the stream when the file is missing, and the download record is removed', async () => {
    createDownload(runtime)
    runtime.services.episodeFiles.fileNames.clear()

    expect((await startEpisode()).options.uri).toBe(episode.url)
    expect(useDownloadsStore.getState().downloads).toEqual([])
  })

  test('changes to a newly downloaded file when the stream stalls', async () => {
    await playUntil(100)
    createDownload(runtime)

    await reportStatus('buffering')

    expect(audioPlayer.getLastSession().options).toMatchObject({ uri: FILE_URI, startSec: 100 })
  })

  test('changes to the stream when a deleted file fails', async () => {
    createDownload(runtime)
    await playUntil(100)
    await deleteDownload(runtime, TODAY)

    await reportStatus('failed')

    expect(audioPlayer.getLastSession().options).toMatchObject({ uri: episode.url, startSec: 100 })
  })
})

describe('after a correction', () => {
  const correctedEdition = createCorrectedEdition()

  test('resuming plays the new audio from the start of the same story', async () => {
    await playUntil(100)
    pausePlayback()
    cacheEdition(runtime, correctedEdition)

    expect((await startEpisode()).options).toMatchObject({
      uri: correctedEdition.audio.url,
      startSec: 80,
    })
  })

  test('the earlier download plays while offline', async () => {
    createDownload(runtime)
    cacheEdition(runtime, correctedEdition)
    onlineManager.setOnline(false)

    expect((await startEpisode(extractEpisode(correctedEdition))).options.uri).toBe(FILE_URI)
  })

  test.each([
    ['failed', true, { uri: FILE_URI, startSec: 77 }],
    ['buffering', false, { uri: FILE_URI, startSec: 77 }],
    ['buffering', true, { uri: correctedEdition.audio.url }],
  ])(
    'a stream with status=%s and isOnline=%s continues from %j',
    async (status, isOnline, expected) => {
      createDownload(runtime)
      cacheEdition(runtime, correctedEdition)
      await playUntil(100)
      onlineManager.setOnline(isOnline)

      await reportStatus(status)

      expect(audioPlayer.getLastSession().options).toMatchObject(expected)
    },
  )
})

describe('with the middle chapter hidden', () => {
  beforeEach(() => usePreferencesStore.setState({ hiddenSections: ['product_business'] }))

  test('playback skips it without a mounted component', async () => {
    expect((await playUntil(140)).seekTo.mock.calls).toEqual([[270]])
  })

  test('skipForward moves 30 audible seconds', async () => {
    const session = await playUntil(130)

    skipForward()

    expect(session.seekTo.mock.calls).toEqual([[290]])
  })

  test('skipBack moves 15 audible seconds', async () => {
    const session = await playUntil(275)

    skipBack()

    expect(session.seekTo.mock.calls).toEqual([[130]])
  })

  test('a lock-screen rewind crosses it', async () => {
    const session = await playUntil(274)

    session.options.onPositionChange(264)

    expect(session.seekTo.mock.calls).toEqual([[134]])
  })
})

test('a hidden last chapter ends the episode', async () => {
  usePreferencesStore.setState({ hiddenSections: ['stock_market'] })

  const session = await playUntil(270)

  expect(session.release).toHaveBeenCalledTimes(1)
  expect(usePlaybackStore.getState()).toEqual({ session: null, status: 'paused', positionSec: 270 })
})

test('hiding the current chapter moves a paused episode to the next one', async () => {
  const stopFeature = playerFeature.start(runtime)
  const session = await playUntil(100)
  pausePlayback()

  usePreferencesStore.setState({ hiddenSections: ['ai_tech'] })
  stopFeature()

  expect(session.seekTo.mock.calls).toEqual([[140]])
})

test('240 position updates in a minute cause 12 storage writes', async () => {
  const session = await playUntil(0)
  AsyncStorage.setItem.mockClear()

  for (let positionSec = 0.25; positionSec <= 60; positionSec += 0.25) {
    session.options.onPositionChange(positionSec)
  }

  expect(AsyncStorage.setItem).toHaveBeenCalledTimes(12)
})

test('a lock-screen pause saves the exact position', async () => {
  await playUntil(3.25)

  await reportStatus('paused')

  expect(usePlayerStore.getState().savedPositionSec).toBe(3.25)
})

test('revoking the device stops playback', async () => {
  const stopFeature = playerFeature.start(runtime)
  const session = await playUntil(100)

  useAccountStore.setState({ isRevoked: true })
  stopFeature()

  expect(session.release).toHaveBeenCalledTimes(1)
})

test('clearing local data stops playback', async () => {
  const session = await playUntil(100)

  await clearLocalData(runtime)

  expect(session.release).toHaveBeenCalledTimes(1)
})
