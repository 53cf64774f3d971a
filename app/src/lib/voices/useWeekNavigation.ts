import type { UseQueryResult } from '@tanstack/react-query'
import { useState } from 'react'

import { useServices } from '@/lib/runtime/useRuntime'
import { useToday } from '@/lib/time/useClock'

import type { VoicesWeek } from './types'
import { formatWeekRange } from './week'
import { useLatestWeekOf, useVoicesWeekQuery } from './weekQueries'

type WeekLinks = Omit<VoicesWeek, 'pieces'>
type Direction = 'previousWeek' | 'nextWeek'

type WeekNavigation = {
  query: UseQueryResult<VoicesWeek>
  /** Undefined until the latest week has loaded. */
  links: WeekLinks | undefined
  changeWeek: (direction: Direction) => void
}

export function useWeekNavigation(): WeekNavigation {
  const { accessibility } = useServices()
  const today = useToday()
  const latestWeekOf = useLatestWeekOf()
  // Undefined follows the latest week as it advances.
  const [selection, setSelection] = useState<WeekLinks>()
  const query = useVoicesWeekQuery(selection?.weekOf ?? null)
  const links = query.data ?? selection

  function changeWeek(direction: Direction): void {
    const weekOf = links?.[direction]
    if (!weekOf) return
    // A week that fails to load still links back to the week that led to it.
    const returnLinks = {
      previousWeek: direction === 'nextWeek' ? links.weekOf : null,
      nextWeek: direction === 'previousWeek' ? links.weekOf : null,
    }
    setSelection(weekOf === latestWeekOf ? undefined : { weekOf, ...returnLinks })
    accessibility.announce(formatWeekRange(weekOf, today))
  }

  return { query, links, changeWeek }
}
