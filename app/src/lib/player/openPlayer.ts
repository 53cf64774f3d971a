import { router } from 'expo-router'

import type { Episode } from '@/lib/episodes/episode'
import type { Runtime } from '@/lib/runtime/types'

import { playEpisode } from './controller'

export function openPlayer(): void {
  router.navigate('/player')
}

export function playAndOpenPlayer(runtime: Runtime, episode: Episode, storyId?: string): void {
  playEpisode(runtime, episode, storyId)
  openPlayer()
}
