export { LeaguesScreen as default } from '@/components/leagues/LeaguesScreen'
