import type { EpisodeFiles } from '@/services/episodeFiles'

function openCache(): Promise<Cache> {
  return caches.open('episodes')
}

async function readFile(fileName: string): Promise<Blob | undefined> {
  const response = await (await openCache()).match(`/${fileName}`)
  return response?.blob()
}

async function writeFile(fileName: string, content: Blob | ReadableStream): Promise<void> {
  const response = new Response(content, { headers: { 'Content-Type': 'audio/mpeg' } })
  await (await openCache()).put(`/${fileName}`, response)
}

async function deleteFile(fileName: string): Promise<void> {
  await (await openCache()).delete(`/${fileName}`)
}

/** Keeps files in Cache Storage, which survives a reload. */
export function createPreviewEpisodeFiles(): EpisodeFiles {
  return {
    async downloadFile(url, fileName, { signal, onProgress }) {
      const response = await fetch(url, { signal, cache: 'no-store' })
      if (!response.ok || !response.body) throw new Error(`GET ${url} returned ${response.status}`)
      let byteCount = 0
      const byteCounter = new TransformStream<Uint8Array, Uint8Array>({
        transform(chunk, controller) {
          byteCount += chunk.length
          onProgress(byteCount)
          controller.enqueue(chunk)
        },
      })
      await writeFile(fileName, response.body.pipeThrough(byteCounter))
      return byteCount
    },
    async renameFile(fileName, newFileName) {
      const content = await readFile(fileName)
      if (!content) throw new Error(`File ${fileName} does not exist`)
      await writeFile(newFileName, content)
      await deleteFile(fileName)
    },
    deleteFile,
    async findFileUri(fileName) {
      const content = await readFile(fileName)
      return content ? URL.createObjectURL(content) : null
    },
    async listFileNames() {
      const requests = await (await openCache()).keys()
      return requests.map((request) => new URL(request.url).pathname.slice(1))
    },
  }
}
