import { strings } from '@/i18n'

import type { Download } from './downloadsStore'

const BYTES_PER_MEGABYTE = 1_000_000

/** "5.0 MB" */
export function formatTotalSize(downloads: Download[]): string {
  const byteCount = downloads.reduce((sum, { episode }) => sum + episode.byteCount, 0)
  return strings.player.downloads.size((byteCount / BYTES_PER_MEGABYTE).toFixed(1))
}
