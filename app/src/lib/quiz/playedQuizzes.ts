/** A quiz is played once its daily attempt is counted, or queued to be counted. */
import { useMemo } from 'react'

import { combineUnsubscribes } from '@/lib/runtime/combineUnsubscribes'
import type { Runtime } from '@/lib/runtime/types'
import type { IsoDate } from '@/lib/time/ist'
import type { Unsubscribe } from '@/services/types'

import { useAttemptsStore } from './attemptsStore'
import { type DailyAttempts, getDailyAttempts, useDailyAttempts } from './dailyAttempts'

function getScores(dailyAttempts: DailyAttempts): Record<IsoDate, number> {
  return Object.fromEntries(
    Object.values(dailyAttempts)
      .filter(({ status }) => status === 'counted' || status === 'queued')
      .map(({ date, score }) => [date, score]),
  )
}

function getPlayedDates(runtime: Runtime): IsoDate[] {
  return Object.keys(getScores(getDailyAttempts(runtime))).sort()
}

export function useQuizScores(): Record<IsoDate, number> {
  const dailyAttempts = useDailyAttempts()
  return useMemo(() => getScores(dailyAttempts), [dailyAttempts])
}

export function isQuizPlayed(runtime: Runtime, date: IsoDate): boolean {
  return getPlayedDates(runtime).includes(date)
}

/** Calls `listener` when the set of played dates changes. */
export function onPlayedQuizzesChange(runtime: Runtime, listener: () => void): Unsubscribe {
  let previousDates = getPlayedDates(runtime).join()

  function notifyIfChanged(): void {
    const dates = getPlayedDates(runtime).join()
    if (dates === previousDates) return
    previousDates = dates
    listener()
  }

  return combineUnsubscribes([
    useAttemptsStore.subscribe(notifyIfChanged),
    runtime.queryClient.getQueryCache().subscribe(({ type }) => {
      if (type === 'updated') notifyIfChanged()
    }),
  ])
}
