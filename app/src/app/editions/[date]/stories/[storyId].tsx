import { useLocalSearchParams } from 'expo-router'
import type { ReactElement } from 'react'

import { NotFoundScreen } from '@/components/shell/NotFoundScreen'
import { StoryScreen } from '@/components/stories/StoryScreen'
import { isIsoDate } from '@/lib/time/ist'

export default function StoryRoute(): ReactElement {
  const { date, storyId } = useLocalSearchParams<{ date: string; storyId: string }>()
  if (!isIsoDate(date)) return <NotFoundScreen />
  return <StoryScreen key={storyId} date={date} storyId={storyId} />
}
