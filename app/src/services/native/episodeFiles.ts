import { Directory, File, Paths } from 'expo-file-system'

import type { EpisodeFiles } from '../episodeFiles'

export function createNativeEpisodeFiles(): EpisodeFiles {
  const directory = new Directory(Paths.document, 'episodes')
  return {
    async downloadFile(url, fileName, { signal, onProgress }) {
      directory.create({ idempotent: true })
      const file = await File.downloadFileAsync(url, new File(directory, fileName), {
        signal,
        onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
      })
      return file.size
    },
    renameFile: (fileName, newFileName) =>
      new File(directory, fileName).move(new File(directory, newFileName), { overwrite: true }),
    async deleteFile(fileName) {
      const file = new File(directory, fileName)
      if (file.exists) file.delete()
    },
    async findFileUri(fileName) {
      const file = new File(directory, fileName)
      return file.exists ? file.uri : null
    },
    listFileNames: async () => (directory.exists ? directory.list().map(({ name }) => name) : []),
  }
}
