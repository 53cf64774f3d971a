/** Screens open with router.navigate, because router.push stacks two on a double tap. */
import { router } from 'expo-router'

import type { Story } from '@/api/types'

/** A screen that a link opened may have nothing beneath it. */
export function goBack(): void {
  if (router.canGoBack()) router.back()
  else router.replace('/')
}

/** Closes any screens above the tabs, then selects a tab. */
export function goToTab(path: '/' | '/voices' | '/quiz' | '/leagues' | '/profile'): void {
  if (router.canDismiss()) router.dismissAll()
  router.navigate(path)
}

export function openStory(story: Pick<Story, 'id' | 'editionId'>): void {
  router.navigate(`/editions/${story.editionId}/stories/${story.id}`)
}

export function openQuiz(quizId: string): void {
  router.navigate(`/quizzes/${quizId}`)
}
