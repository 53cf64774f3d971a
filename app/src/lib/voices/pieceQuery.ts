import { type QueryClient, useQuery, type UseQueryResult } from '@tanstack/react-query'

import { isRefusal } from '@/api/ApiError'
import type { Runtime } from '@/lib/runtime/types'
import { useRuntime } from '@/lib/runtime/useRuntime'

import type { VoicesPiece, VoicesWeek } from './types'
import { WEEK_KEY_PREFIX } from './weekQueries'

const WEEKS_FILTER = { queryKey: [WEEK_KEY_PREFIX] }

type CachedPiece = { piece: VoicesPiece; updatedAt: number | undefined }

function findInCachedWeeks(queryClient: QueryClient, pieceId: string): CachedPiece | undefined {
  for (const [queryKey, week] of queryClient.getQueriesData<VoicesWeek>(WEEKS_FILTER)) {
    const piece = week?.pieces.find(({ id }) => id === pieceId)
    if (piece) return { piece, updatedAt: queryClient.getQueryState(queryKey)?.dataUpdatedAt }
  }
  return undefined
}

function removeFromCachedWeeks(queryClient: QueryClient, pieceId: string): void {
  queryClient.setQueriesData<VoicesWeek>(
    WEEKS_FILTER,
    (week) => week && { ...week, pieces: week.pieces.filter(({ id }) => id !== pieceId) },
  )
}

async function fetchPiece(
  { api, queryClient }: Runtime,
  pieceId: string,
): Promise<VoicesPiece | null> {
  try {
    return (await api.get<VoicesPiece>(`/voices/${encodeURIComponent(pieceId)}`)).data
  } catch (error) {
    // The server refuses an unpublished piece with 404, and a malformed pieceId with 422.
    if (!isRefusal(error)) throw error
    removeFromCachedWeeks(queryClient, pieceId)
    return null
  }
}

/** Starts from the copy in a cached week. The data becomes null if the piece is not published. */
export function useVoicesPieceQuery(pieceId: string): UseQueryResult<VoicesPiece | null> {
  const runtime = useRuntime()
  const cachedPiece = findInCachedWeeks(runtime.queryClient, pieceId)
  return useQuery({
    queryKey: ['voicesPiece', pieceId],
    queryFn: () => fetchPiece(runtime, pieceId),
    initialData: cachedPiece?.piece,
    initialDataUpdatedAt: cachedPiece?.updatedAt,
    staleTime: 0,
    // A second cached copy would outlive the piece's removal from its week.
    gcTime: 0,
  })
}
