import { useQuery, type UseQueryResult } from '@tanstack/react-query'
import { useState } from 'react'

import type { EditionSummary } from '@/api/types'
import { defineMonthEditionsQuery, defineRecentEditionsQuery } from '@/lib/editions/queries'
import { useRuntime } from '@/lib/runtime/useRuntime'
import { useToday } from '@/lib/time/useClock'

import { formatMonth, getMonth, type IsoMonth } from './calendar'
import { listArchiveEditions } from './listing'

export type ArchiveMonth = {
  month: IsoMonth
  /** The month of the latest edition, which is selected at first. */
  latestMonth: IsoMonth
  hasNextMonth: boolean
  selectMonth: (month: IsoMonth) => void
  query: UseQueryResult<EditionSummary[]>
  editions: EditionSummary[]
  /** The month failed to load, and `editions` holds the stored editions instead. */
  isStoredOnly: boolean
}

export function useArchiveMonth(): ArchiveMonth {
  const runtime = useRuntime()
  const today = useToday()
  const [selectedMonth, setSelectedMonth] = useState<IsoMonth | null>(null)
  // Only the offline sync fetches this list, because it also stores the editions that it names.
  const storedEditions =
    useQuery({ ...defineRecentEditionsQuery(runtime), enabled: false }).data ?? []
  const latestMonth = getMonth(storedEditions[0]?.id ?? today)
  const month = selectedMonth ?? latestMonth
  const query = useQuery(defineMonthEditionsQuery(runtime, month))
  const monthEditions = query.data
  // Unlike isError, this stays true during a retry.
  const hasRequestFailed = query.errorUpdateCount > 0
  const editions = listArchiveEditions(month, { monthEditions, storedEditions, hasRequestFailed })

  return {
    month,
    latestMonth,
    hasNextMonth: month < getMonth(today) || month < latestMonth,
    selectMonth(newMonth) {
      setSelectedMonth(newMonth)
      runtime.services.accessibility.announce(formatMonth(newMonth))
    },
    query,
    editions,
    isStoredOnly: hasRequestFailed && !monthEditions && editions.length > 0,
  }
}
