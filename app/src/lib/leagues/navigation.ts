import { router } from 'expo-router'

export function openLeague(leagueId: string): void {
  router.push(`/leagues/${leagueId}`)
}

export function openMembers(leagueId: string): void {
  router.push(`/leagues/${leagueId}/members`)
}
