import type { UseQueryResult } from '@tanstack/react-query'
import { useIsFocused } from 'expo-router'
import { useEffect, useState } from 'react'

import { useRuntime } from '@/lib/runtime/useRuntime'

import { getRankingKey } from './cache'
import { createRefetchQueue } from './createRefetchQueue'
import { useRankingQuery } from './queries'
import { watchLeague } from './socket'
import type { Ranking } from './types'

type LiveRanking = { query: UseQueryResult<Ranking | null>; isLive: boolean }

/** A league's ranking, which follows the server's changes while the screen has focus. */
export function useLiveRanking(leagueId: string): LiveRanking {
  const { services, deviceIdentity, queryClient } = useRuntime()
  const query = useRankingQuery(leagueId)
  const [isSocketReady, setIsSocketReady] = useState(false)
  const shouldWatch = useIsFocused() && query.data !== null

  useEffect(() => {
    if (!shouldWatch) return
    const url = `${services.apiBaseUrl.replace(/^http/, 'ws')}/leagues/${leagueId}/live`
    const queueRefetch = createRefetchQueue(queryClient, getRankingKey(leagueId))
    return watchLeague(
      { url, getDeviceId: deviceIdentity.getId },
      { onLiveChange: setIsSocketReady, onStale: () => void queueRefetch() },
    )
  }, [deviceIdentity, leagueId, queryClient, services, shouldWatch])

  return { query, isLive: isSocketReady && !query.isError }
}
