import { strings } from '@/i18n'
import { normaliseName } from '@/lib/account/validation'

import type { Ranking, RankingEntry } from './types'

function getSearchKey(text: string): string {
  return normaliseName(text.replace(/_/g, ' ')).toLowerCase()
}

export function isOwnLeague({ league, userId }: Ranking): boolean {
  return league.ownerId === userId
}

/** Returns the members whose nickname contains `searchText`, in alphabetical order. */
export function searchMembers(entries: RankingEntry[], searchText: string): RankingEntry[] {
  const searchKey = getSearchKey(searchText)
  return entries
    .map((entry) => ({ entry, key: getSearchKey(entry.nickname) }))
    .filter(({ key }) => key.includes(searchKey))
    .sort((first, second) => Number(first.key > second.key) - Number(first.key < second.key))
    .map(({ entry }) => entry)
}

export function getLeaveMessage(ranking: Ranking): string {
  const { asMember, asOwner, asOnlyMember } = strings.leagues.leave
  if (!isOwnLeague(ranking)) return asMember
  const successor = ranking.entries.find(({ userId }) => userId === ranking.successorId)
  return successor ? asOwner(successor.nickname) : asOnlyMember
}
