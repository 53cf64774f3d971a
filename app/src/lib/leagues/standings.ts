import { strings } from '@/i18n'
import { QUESTION_COUNT } from '@/lib/quiz/rules'

import type { LeagueSummary, Period, Ranking, RankingEntry } from './types'

const MAX_SECONDS_WITHOUT_MINUTES = 299

type Result = { rank: number; score: string; duration?: string; spokenScore: string }

/** One member's row in a ranking, formatted for display. */
export type Standing = {
  userId: string
  nickname: string
  isSelf: boolean
  /** Null for a member who has not played in the period. */
  result: Result | null
}

function formatScore(score: number): string {
  return strings.leagues.row.score(score, QUESTION_COUNT)
}

function getDailyResult(entry: Pick<RankingEntry, 'rank' | 'score' | 'durationMs'>): Result | null {
  const { rank, score, durationMs } = entry
  if (rank === null || score === null || durationMs === null) return null
  const { seconds, minutes, spokenScore } = strings.leagues.row
  const durationSec = Math.round(durationMs / 1000)
  const isLong = durationSec > MAX_SECONDS_WITHOUT_MINUTES
  return {
    rank,
    score: formatScore(score),
    duration: isLong ? minutes(Math.round(durationSec / 60)) : seconds(durationSec),
    spokenScore: spokenScore(score, QUESTION_COUNT, durationSec),
  }
}

function getWeeklyResult({ weeklyRank, weeklyTotal }: RankingEntry): Result | null {
  if (weeklyRank === null) return null
  const { points, spokenPoints } = strings.leagues.row
  return { rank: weeklyRank, score: points(weeklyTotal), spokenScore: spokenPoints(weeklyTotal) }
}

/** `played` is in rank order. `unplayed` starts with the reader, and then keeps join order. */
export function groupStandings(
  ranking: Ranking,
  period: Period,
): { played: Standing[]; unplayed: Standing[] } {
  const standings = ranking.entries.map((entry) => ({
    userId: entry.userId,
    nickname: entry.nickname,
    isSelf: entry.userId === ranking.userId,
    result: period === 'day' ? getDailyResult(entry) : getWeeklyResult(entry),
  }))
  return {
    played: standings
      .filter((standing): standing is Standing & { result: Result } => standing.result !== null)
      .sort((first, second) => first.result.rank - second.result.rank),
    unplayed: standings
      .filter(({ result }) => result === null)
      .sort((first, second) => Number(second.isSelf) - Number(first.isSelf)),
  }
}

export function getSummaryStandings(league: LeagueSummary): Standing[] {
  return league.standings.map((entry) => ({
    userId: entry.userId,
    nickname: entry.nickname,
    isSelf: entry.rank === league.rank,
    result: getDailyResult(entry),
  }))
}

/** "2nd, early_bird (you), 4 out of 5 in 41 seconds" */
export function formatSpokenStanding({ nickname, isSelf, result }: Standing): string {
  const { ordinal, row } = strings.leagues
  const name = isSelf ? row.spokenSelf(nickname) : nickname
  const parts = result ? [ordinal(result.rank), name, result.spokenScore] : [name, row.notPlayed]
  return parts.join(', ')
}

export function formatLeader({ rank, standings: [leader] }: LeagueSummary): string {
  const { summary } = strings.leagues
  if (!leader) return summary.noLeader
  const score = formatScore(leader.score)
  return rank === 1 ? summary.ownLead(score) : summary.leader(leader.nickname, score)
}
