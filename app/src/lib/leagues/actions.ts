/** Each action updates the cache itself, so that its result shows even if the refetch fails. */
import type { AxiosResponse } from 'axios'

import type { Runtime } from '@/lib/runtime/types'

import { evictFromList, evictMember, getRankingKey, refreshLeagues, storeLeague } from './cache'
import { cleanInviteCode } from './inviteCode'
import { isLeagueNotFoundError } from './queries'
import type { League } from './types'

function storeResponse({ queryClient }: Runtime, { data: league }: AxiosResponse<League>): League {
  storeLeague(queryClient, league)
  refreshLeagues(queryClient)
  return league
}

export async function createLeague(runtime: Runtime, name: string): Promise<League> {
  return storeResponse(runtime, await runtime.api.post('/leagues', { name }))
}

export async function joinLeague(runtime: Runtime, text: string): Promise<League> {
  const code = cleanInviteCode(text)
  return storeResponse(runtime, await runtime.api.post('/leagues/join', { code }))
}

export async function renameLeague(
  runtime: Runtime,
  leagueId: string,
  name: string,
): Promise<League> {
  return storeResponse(runtime, await runtime.api.patch(`/leagues/${leagueId}`, { name }))
}

export async function resetInviteCode(runtime: Runtime, leagueId: string): Promise<League> {
  return storeResponse(runtime, await runtime.api.post(`/leagues/${leagueId}/code`))
}

export async function removeMember(
  { api, queryClient }: Runtime,
  leagueId: string,
  userId: string,
): Promise<void> {
  await api.delete(`/leagues/${leagueId}/members/${userId}`)
  evictMember(queryClient, leagueId, userId)
  refreshLeagues(queryClient)
}

async function endMembership(
  { api, queryClient }: Runtime,
  leagueId: string,
  deletionUrl: string,
): Promise<void> {
  try {
    await api.delete(deletionUrl)
  } catch (error) {
    // A retry after a lost response finds that the membership has already ended.
    if (!isLeagueNotFoundError(error)) throw error
  }
  evictFromList(queryClient, leagueId)
  queryClient.removeQueries({ queryKey: getRankingKey(leagueId) })
  refreshLeagues(queryClient)
}

export function leaveLeague(runtime: Runtime, leagueId: string, userId: string): Promise<void> {
  return endMembership(runtime, leagueId, `/leagues/${leagueId}/members/${userId}`)
}

export function deleteLeague(runtime: Runtime, leagueId: string): Promise<void> {
  return endMembership(runtime, leagueId, `/leagues/${leagueId}`)
}
