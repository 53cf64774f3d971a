type DownloadOptions = { signal: AbortSignal; onProgress: (byteCount: number) => void }

/** The episode directory. Files go by name, because iOS moves the directory between builds. */
export type EpisodeFiles = {
  /** Resolves to the file's byte count. A rejection can leave a partial file. */
  downloadFile: (url: string, fileName: string, options: DownloadOptions) => Promise<number>
  /** Replaces any file named `newFileName`. */
  renameFile: (fileName: string, newFileName: string) => Promise<void>
  /** Does nothing when the file is missing. */
  deleteFile: (fileName: string) => Promise<void>
  findFileUri: (fileName: string) => Promise<string | null>
  listFileNames: () => Promise<string[]>
}
