import { clearLocalData, resetStores } from '@/lib/runtime/lifecycle'
import { hideToast, useToastStore } from '@/lib/toast/toastStore'
import { createTestRuntime } from '@test/createTestRuntime'
import { NOW, TODAY, YESTERDAY } from '@test/factories/editions'
import { createDownload, createEpisode } from '@test/factories/episodes'

import { deleteDownload, downloadEpisode } from './actions'
import { useDownloadsStore } from './downloadsStore'
import { useTransfersStore } from './transfersStore'

const episode = createEpisode()

let runtime
let files

beforeEach(() => {
  resetStores()
  hideToast()
  runtime = createTestRuntime()
  files = runtime.services.episodeFiles
})

function startDownload(trigger = 'manual') {
  const completion = downloadEpisode(runtime, episode, trigger)
  return { completion, request: files.requests.at(-1) }
}

test('a running download has a temporary name', () => {
  startDownload()

  expect([...files.fileNames]).toEqual([expect.stringMatching(/\.part$/)])
})

test('a download with the expected byte count is renamed and recorded', async () => {
  const { completion, request } = startDownload()

  request.resolve(episode.byteCount)
  await completion

  expect([...files.fileNames]).toEqual([`${episode.id}.mp3`])
  expect(useDownloadsStore.getState().downloads).toEqual([{ episode, savedAt: Date.parse(NOW) }])
})

test.each([
  ['a wrong byte count', (request) => request.resolve(episode.byteCount - 1)],
  ['a network error', (request) => request.reject(new Error('Connection reset'))],
])('%s fails the transfer and deletes the partial file', async (_name, settleRequest) => {
  const { completion, request } = startDownload()

  settleRequest(request)
  await completion

  expect(useTransfersStore.getState().transfers).toMatchObject([{ status: 'failed' }])
  expect(useDownloadsStore.getState().downloads).toEqual([])
  expect([...files.fileNames]).toEqual([])
})

test('a failed automatic download shows no toast', async () => {
  const { completion, request } = startDownload('automatic')

  request.reject(new Error('Connection reset'))
  await completion

  expect(useToastStore.getState().toast).toBeNull()
})

test('a second request for a running download is ignored', () => {
  startDownload()
  startDownload()

  expect(files.requests).toHaveLength(1)
})

test('cancelling deletes the partial file and reports no failure', async () => {
  const { completion } = startDownload()

  await Promise.all([deleteDownload(runtime, TODAY), completion])

  expect([...files.fileNames]).toEqual([])
  expect(useToastStore.getState().toast).toBeNull()
})

test('cancelling as the last byte arrives keeps nothing', async () => {
  const { completion, request } = startDownload()

  request.resolve(episode.byteCount)
  await Promise.all([deleteDownload(runtime, TODAY), completion])

  expect(useDownloadsStore.getState().downloads).toEqual([])
  expect([...files.fileNames]).toEqual([])
})

test('the cleanup of a cancelled download does not affect its restart', async () => {
  const cancelled = startDownload()
  void deleteDownload(runtime, TODAY)
  const restarted = startDownload()
  await cancelled.completion

  restarted.request.resolve(episode.byteCount)
  await restarted.completion

  expect([...files.fileNames]).toEqual([`${episode.id}.mp3`])
})

test('clearing local data deletes complete and partial files', async () => {
  createDownload(runtime, createEpisode(YESTERDAY))
  startDownload()

  await clearLocalData(runtime)

  expect([...files.fileNames]).toEqual([])
})
