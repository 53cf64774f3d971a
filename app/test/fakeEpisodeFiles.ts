/** A download stays in `requests` until a test settles it. Like Android, it leaves partial files. */
export function createFakeEpisodeFiles() {
  const fileNames = new Set()
  const requests = []
  return {
    fileNames,
    requests,
    downloadFile: (url, fileName, { signal, onProgress }) =>
      new Promise((resolve, reject) => {
        fileNames.add(fileName)
        signal.addEventListener('abort', () => reject(new Error('Aborted')))
        requests.push({ url, signal, onProgress, resolve, reject })
      }),
    async renameFile(fileName, newFileName) {
      if (!fileNames.delete(fileName)) throw new Error(`File ${fileName} does not exist`)
      fileNames.add(newFileName)
    },
    deleteFile: async (fileName) => void fileNames.delete(fileName),
    findFileUri: async (fileName) => (fileNames.has(fileName) ? `file:///${fileName}` : null),
    listFileNames: async () => [...fileNames],
  }
}
