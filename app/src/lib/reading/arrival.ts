import { getIstDate, getIstTimestamp, type IsoDate } from '@/lib/time/ist'

/** HH:mm in IST. */
export const PUBLICATION_DEADLINE = '07:00'

type ArrivalStatus = 'published' | 'due' | 'late' | 'unknown'

type ArrivalInputs = {
  now: number
  latestEditionId: IsoDate
  /** When the server confirmed `latestEditionId`; undefined while it is unreachable. */
  checkTime: number | undefined
}

/** Today's edition is late only if the server still lacked it after the deadline. */
export function getArrivalStatus({
  now,
  latestEditionId,
  checkTime,
}: ArrivalInputs): ArrivalStatus {
  const today = getIstDate(now)
  if (latestEditionId >= today) return 'published'
  const deadline = getIstTimestamp(today, PUBLICATION_DEADLINE)
  if (now < deadline) return 'due'
  return checkTime !== undefined && checkTime >= deadline ? 'late' : 'unknown'
}
