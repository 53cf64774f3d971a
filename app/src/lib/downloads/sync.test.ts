import { focusManager } from '@tanstack/react-query'

import { resetStores } from '@/lib/runtime/lifecycle'
import { createTestRuntime } from '@test/createTestRuntime'
import { createEdition, TODAY, YESTERDAY } from '@test/factories/editions'
import {
  cacheEdition,
  cacheLatestEdition,
  createCorrectedEdition,
  createDownload,
  createEpisode,
} from '@test/factories/episodes'

import { deleteDownload } from './actions'
import { startDownloadSync } from './sync'

const RETENTION_MS = 14 * 24 * 60 * 60 * 1_000
const episode = createEpisode()

let runtime
let files
let stopSync

function flushPromises() {
  return jest.advanceTimersByTimeAsync(0)
}

async function setWifi(isWifi) {
  runtime.services.network.setState({ isWifi })
  await flushPromises()
}

async function enterForeground() {
  focusManager.setFocused(true)
  await flushPromises()
}

function listRequestedUrls() {
  return files.requests.map((request) => request.url)
}

beforeEach(async () => {
  resetStores()
  runtime = createTestRuntime()
  files = runtime.services.episodeFiles
  stopSync = startDownloadSync(runtime)
  await flushPromises()
})

afterEach(() => stopSync())

describe('the latest episode', () => {
  beforeEach(async () => {
    cacheLatestEdition(runtime)
    await flushPromises()
  })

  test('does not download on mobile data', () => {
    expect(listRequestedUrls()).toEqual([])
  })

  test('downloads when Wi-Fi connects', async () => {
    await setWifi(true)

    expect(listRequestedUrls()).toEqual([episode.url])
  })

  test('stops downloading when Wi-Fi disconnects', async () => {
    await setWifi(true)

    await setWifi(false)

    expect(files.requests[0].signal.aborted).toBe(true)
  })

  test('is retried in the next foreground after a failure', async () => {
    await setWifi(true)
    files.requests[0].reject(new Error('Connection reset'))
    await flushPromises()

    await enterForeground()

    expect(listRequestedUrls()).toEqual([episode.url, episode.url])
  })

  test('does not download again after the reader deletes it', async () => {
    createDownload(runtime)
    await deleteDownload(runtime, TODAY)

    await setWifi(true)

    expect(listRequestedUrls()).toEqual([])
  })

  test('downloads although the reader deleted the previous one', async () => {
    await deleteDownload(runtime, YESTERDAY)

    await setWifi(true)

    expect(listRequestedUrls()).toEqual([episode.url])
  })
})

test('audio that is attached after publication downloads on arrival', async () => {
  cacheLatestEdition(runtime, createEdition(TODAY, { audio: null }))
  await setWifi(true)

  cacheEdition(runtime, createEdition())
  await flushPromises()

  expect(listRequestedUrls()).toEqual([episode.url])
})

describe('a download whose edition was corrected', () => {
  const originalEpisode = createEpisode(YESTERDAY)
  const correctedEdition = createCorrectedEdition(YESTERDAY)

  beforeEach(async () => {
    createDownload(runtime, originalEpisode)
    await setWifi(true)
    cacheEdition(runtime, correctedEdition)
    await flushPromises()
  })

  test('is replaced by the new audio', async () => {
    files.requests[0].resolve(correctedEdition.audio.byteCount)
    await flushPromises()

    expect(listRequestedUrls()).toEqual([correctedEdition.audio.url])
    expect([...files.fileNames]).toEqual([`${correctedEdition.audioId}.mp3`])
  })

  test('is kept when the replacement fails', async () => {
    files.requests[0].reject(new Error('Connection reset'))
    await flushPromises()

    expect([...files.fileNames]).toEqual([`${originalEpisode.id}.mp3`])
  })
})

test.each([
  ['kept until', RETENTION_MS - 1, 1],
  ['deleted when', RETENTION_MS, 0],
])('a file is %s it is 14 days old', async (_name, ageMs, expectedFileCount) => {
  createDownload(runtime)
  jest.setSystemTime(Date.now() + ageMs)

  await enterForeground()

  expect(files.fileNames.size).toBe(expectedFileCount)
})

test('files that no download owns are deleted', async () => {
  createDownload(runtime)
  files.fileNames.add('interrupted.part').add('unrecorded.mp3')

  await enterForeground()

  expect([...files.fileNames]).toEqual([`${episode.id}.mp3`])
})
