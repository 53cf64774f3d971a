const SEEK_TOLERANCE_SEC = 2
/** A lock-screen seek can supersede ours, in which case no update is ever near the target. */
const MAX_STALE_UPDATE_COUNT = 8

type SeekFilter = {
  recordSeek: (targetSec: number) => void
  acceptUpdate: (positionSec: number) => boolean
}

/** Native seeks are asynchronous, so time updates from the old position can still follow one. */
export function createSeekFilter(): SeekFilter {
  let lastTargetSec = 0
  let remainingStaleCount = 0
  return {
    recordSeek(targetSec) {
      lastTargetSec = targetSec
      remainingStaleCount = MAX_STALE_UPDATE_COUNT
    },
    acceptUpdate(positionSec) {
      const isStale =
        remainingStaleCount > 0 && Math.abs(positionSec - lastTargetSec) > SEEK_TOLERANCE_SEC
      remainingStaleCount = isStale ? remainingStaleCount - 1 : 0
      return !isStale
    },
  }
}
