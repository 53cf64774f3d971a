import { router } from 'expo-router'

export function openLeague(leagueId: string): void {
  router.navigate(`/leagues/${leagueId}`)
}

export function openMembers(leagueId: string): void {
  router.navigate(`/leagues/${leagueId}/members`)
}
