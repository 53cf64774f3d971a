// jest-expo backs expo-file-system with the library's own in-memory file system.
import { Directory, Paths } from 'expo-file-system'

import { createNativeEpisodeFiles } from './episodeFiles'

const AUDIO_URL = 'https://example.com/episode.mp3'
const MOCK_BYTE_COUNT = `mock:${AUDIO_URL}`.length

const files = createNativeEpisodeFiles()

function downloadFile(
  fileName,
  { signal = new AbortController().signal, onProgress = () => {} } = {},
) {
  return files.downloadFile(AUDIO_URL, fileName, { signal, onProgress })
}

afterEach(() => {
  const directory = new Directory(Paths.document, 'episodes')
  if (directory.exists) directory.delete()
})

test('lists no files before the directory exists', async () => {
  expect(await files.listFileNames()).toEqual([])
})

test('downloads into the documents directory', async () => {
  await downloadFile('episode.mp3')

  expect(await files.findFileUri('episode.mp3')).toBe(`${Paths.document.uri}episodes/episode.mp3`)
})

test('reports progress and the final size in bytes', async () => {
  const onProgress = jest.fn()

  expect(await downloadFile('episode.part', { onProgress })).toBe(MOCK_BYTE_COUNT)
  expect(onProgress).toHaveBeenLastCalledWith(MOCK_BYTE_COUNT)
})

test('rejects an aborted download', async () => {
  const abortController = new AbortController()
  abortController.abort()

  await expect(
    downloadFile('episode.part', { signal: abortController.signal }),
  ).rejects.toMatchObject({ name: 'AbortError' })
})

test('renaming replaces an existing file', async () => {
  await downloadFile('episode.mp3')
  await downloadFile('episode.part')

  await files.renameFile('episode.part', 'episode.mp3')

  expect(await files.listFileNames()).toEqual(['episode.mp3'])
})

test('a deleted file has no URI', async () => {
  await downloadFile('episode.mp3')

  await files.deleteFile('episode.mp3')

  expect(await files.findFileUri('episode.mp3')).toBeNull()
})

test('deleting a missing file succeeds', async () => {
  await expect(files.deleteFile('missing.mp3')).resolves.toBeUndefined()
})
