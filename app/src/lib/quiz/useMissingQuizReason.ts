import { isEditionNotFoundError, useLatestCheckTime } from '@/lib/editions/queries'
import { useIsOnline } from '@/lib/network/connectivity'
import { PUBLICATION_DEADLINE } from '@/lib/reading/arrival'
import { getIstDate, getIstTimestamp } from '@/lib/time/ist'
import { useClock } from '@/lib/time/useClock'

export type MissingQuizReason = 'due' | 'late' | 'unreachable'

/** "late" tells players that their streak is safe, so it needs the server's confirmation. */
export function useMissingQuizReason(latestIdError: Error | null): MissingQuizReason {
  const isOnline = useIsOnline()
  const checkTime = useLatestCheckTime() ?? 0
  return useClock((now) => {
    const deadline = getIstTimestamp(getIstDate(now), PUBLICATION_DEADLINE)
    if (now < deadline) return 'due'
    if (!isOnline) return 'unreachable'
    if (latestIdError) return isEditionNotFoundError(latestIdError) ? 'late' : 'unreachable'
    return checkTime >= deadline ? 'late' : 'due'
  })
}
